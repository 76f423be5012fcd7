import type { CSSProperties, ReactElement } from 'react';

import { colors, fonts, radii, spacing } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/interfaces/dateTimePicker';
import { parseLocalDate, toLocalDate } from '@/utils/localDate';
import { toLocalTime, toPickerInstant } from '@/utils/localTime';

const INPUT_STYLE: CSSProperties = {
  margin: spacing.lg,
  marginTop: 0,
  padding: spacing.md,
  border: `1px solid ${colors.borderHighlight}`,
  borderRadius: radii.control,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  font: `18px ${fonts.semiBold}`,
};

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parseInput = mode === 'date' ? parseLocalDate : toPickerInstant;

  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value)}
      min={mode === 'date' ? '1970-01-01' : undefined}
      max={maximumDate && toLocalDate(maximumDate)}
      onChange={({ target }) => target.validity.valid && onChange(parseInput(target.value))}
      style={INPUT_STYLE}
    />
  );
}
