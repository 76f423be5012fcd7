import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { surfaceStyles } from '@/components/ui/surfaceStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { isFollowingBedTime } from '@/domain/reminders/reminderPresets';
import { useNow } from '@/hooks/useNow';
import type { LocalTime } from '@/types/calendar';
import type { SleepSchedule } from '@/types/profile';
import type { ReminderDraft } from '@/types/reminder';
import { formatTime } from '@/utils/dateFormat';
import { toLocalTime, toPickerInstant } from '@/utils/localTime';

import { describeNextFireTime } from './reminderDescriptions';

interface ReminderTimeFieldProps {
  draft: ReminderDraft;
  sleepSchedule: SleepSchedule;
  onChange: (time: LocalTime) => void;
}

export function ReminderTimeField({ draft, sleepSchedule, onChange }: ReminderTimeFieldProps): ReactElement {
  const { DateTimePicker, locale } = useServices();
  const now = useNow(15_000);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = formatTime(draft.time, locale);
  const nextFireText = describeNextFireTime([draft], sleepSchedule, now, locale) ?? 'No day chosen';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={surfaceStyles.card}>
      <Touchable
        aria-label={`Time, ${timeText}. ${nextFireText}`}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={styles.time}
      >
        <AppText variant="display">{timeText}</AppText>
        <AppText variant="caption" color={colors.primary} isCentered>
          {nextFireText}
        </AppText>
        {isFollowingBedTime(draft, sleepSchedule) && (
          <AppText variant="caption" isCentered>
            Follows your bedtime
          </AppText>
        )}
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          label="Reminder time"
          value={toPickerInstant(draft.time)}
          uses24HourClock={locale.uses24HourClock}
          onChange={(instant) => onChange(toLocalTime(instant))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center', padding: spacing.xl },
});
