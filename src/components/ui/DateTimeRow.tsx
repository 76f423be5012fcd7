import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { formatRelativeDate, formatTime } from '@/utils/dateFormat';
import { parseLocalDate, toLocalDate } from '@/utils/localDate';
import { toLocalTime, toPickerInstant } from '@/utils/localTime';

import { AppText } from './AppText';
import { ListRow, type ListRowContent } from './ListRow';

interface DateTimeRowProps extends ListRowContent {
  /** In date mode, future dates are unavailable. */
  mode: 'date' | 'time';
  /** A LocalDate or a LocalTime, according to mode. */
  value: string;
  onChange: (value: string) => void;
}

/** A row that shows a date or a time, and opens the system's picker for it. */
export function DateTimeRow({ mode, value, onChange, ...content }: DateTimeRowProps): ReactElement {
  const { DateTimePicker, clock, locale } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = clock.getNow();
  const isDate = mode === 'date';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <ListRow
        {...content}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        trailing={
          <AppText variant={isDate ? 'row' : 'heading'} color={colors.primaryLight}>
            {isDate ? formatRelativeDate(value, toLocalDate(now), locale) : formatTime(value, locale)}
          </AppText>
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          label={content.title}
          value={isDate ? parseLocalDate(value) : toPickerInstant(value)}
          maximumDate={isDate ? now : undefined}
          uses24HourClock={locale.uses24HourClock}
          onChange={(instant) => onChange(isDate ? toLocalDate(instant) : toLocalTime(instant))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
