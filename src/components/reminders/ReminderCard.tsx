import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneSurfaceColor } from '@/components/illustrations/Scene';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { HeroScene } from '@/components/ui/HeroScene';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { surfaceStyles } from '@/components/ui/surfaceStyles';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { buildNotificationContent } from '@/domain/reminders/notificationContent';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { setReminderEnabled } from '@/services/reminders/editReminders';
import type { SleepSchedule } from '@/types/profile';
import type { Reminder } from '@/types/reminder';
import { formatTime } from '@/utils/dateFormat';

import { DESTINATION_APPEARANCES } from './reminderAppearance';
import { describeRepetition } from './reminderDescriptions';

interface ReminderCardProps {
  reminder: Reminder;
  sleepSchedule: SleepSchedule;
  isHero: boolean;
  onDelete: () => void;
}

export function ReminderCard({ reminder, sleepSchedule, isHero, onDelete }: ReminderCardProps): ReactElement {
  const { locale } = useServices();
  const { mutate: setEnabled } = useServiceMutation(setReminderEnabled);
  const { id, enabled, destination } = reminder;
  const timeText = formatTime(reminder.time, locale);

  return (
    <View style={[surfaceStyles.card, styles.card, isHero && styles.hero]}>
      <SwipeToDelete onDelete={onDelete}>
        {(isRevealed) => (
          <>
            {isHero && <HeroScene scene="winddown" label={DESTINATION_APPEARANCES[destination].title} />}
            <Row style={styles.row}>
              <Touchable
                onPress={() => !isRevealed && router.navigate(`/reminders/${id}`)}
                style={[styles.details, isHero && styles.heroDetails]}
              >
                {!isHero && <IconTile {...DESTINATION_APPEARANCES[destination]} />}
                <Column isFlexible>
                  <AppText
                    variant={isHero ? 'title' : 'cardTitle'}
                    color={enabled ? colors.text : colors.textSecondary}
                  >
                    {timeText}
                  </AppText>
                  <AppText color={colors.textOnHero}>{buildNotificationContent(reminder).body}</AppText>
                  <AppText variant="caption">{describeRepetition(reminder, sleepSchedule)}</AppText>
                </Column>
              </Touchable>
              <Toggle
                label={`Reminder at ${timeText}`}
                isOn={enabled}
                onChange={(isOn) => setEnabled({ id, enabled: isOn })}
              />
            </Row>
          </>
        )}
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  hero: { borderRadius: radii.hero, backgroundColor: getSceneSurfaceColor('winddown') },
  row: { paddingRight: spacing.lg },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  heroDetails: { paddingTop: 0, paddingLeft: spacing.xl },
});
