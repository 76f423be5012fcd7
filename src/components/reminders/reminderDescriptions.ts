import { findNextFireTime, listTriggers } from '@/domain/reminders/triggers';
import type { IsoWeekday } from '@/types/calendar';
import type { LocaleSettings } from '@/types/preferences';
import type { SleepSchedule } from '@/types/profile';
import type { ReminderDraft, ReminderKind } from '@/types/reminder';
import { formatDuration, formatTime, formatWeekday, formatWeekdays } from '@/utils/dateFormat';
import { countDaysBetween, toLocalDate } from '@/utils/localDate';
import { countMinutesBetween, MS_PER_MINUTE, toLocalTime } from '@/utils/localTime';

const MAX_DESCRIBED_LEAD_MINUTES = 180;

export const WEEKDAY_PRESETS: Record<ReminderKind, { label: string; value: IsoWeekday[] }[]> = {
  daily: [
    { label: 'Every day', value: [1, 2, 3, 4, 5, 6, 7] },
    { label: 'Weekdays', value: [1, 2, 3, 4, 5] },
    { label: 'Weekends', value: [6, 7] },
  ],
  bedtime: [
    { label: 'Every night', value: [1, 2, 3, 4, 5, 6, 7] },
    { label: 'Weeknights', value: [1, 2, 3, 4, 7] },
    { label: 'Fri and Sat', value: [5, 6] },
  ],
};

export function findWeekdayPreset({
  kind,
  weekdays,
}: ReminderDraft): (typeof WEEKDAY_PRESETS.daily)[number] | undefined {
  return WEEKDAY_PRESETS[kind].find((preset) => preset.value.join() === weekdays.join());
}

export function describeRepetition(reminder: ReminderDraft, { bedTime }: SleepSchedule): string {
  const days = findWeekdayPreset(reminder)?.label ?? formatWeekdays(reminder.weekdays);
  const leadMinutes = countMinutesBetween(reminder.time, bedTime);
  const isBeforeBed = reminder.kind === 'bedtime' && leadMinutes > 0 && leadMinutes <= MAX_DESCRIBED_LEAD_MINUTES;
  return isBeforeBed ? `${days}, ${formatDuration(leadMinutes)} before bed` : days;
}

/** Describes when the first of reminders fires next. Returns undefined when none does. */
export function describeNextFireTime(
  reminders: readonly ReminderDraft[],
  sleepSchedule: SleepSchedule,
  now: Date,
  locale: LocaleSettings,
): string | undefined {
  const fireTime = findNextFireTime(
    reminders.flatMap((reminder) => listTriggers(reminder, sleepSchedule)),
    now,
  );
  if (!fireTime) return undefined;

  const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(fireTime));
  if (dayCount === 0)
    return `Next: in ${formatDuration(Math.ceil((fireTime.getTime() - now.getTime()) / MS_PER_MINUTE))}`;
  const day = dayCount === 1 ? 'tomorrow' : formatWeekday(toLocalDate(fireTime));
  return `Next: ${day} at ${formatTime(toLocalTime(fireTime), locale)}`;
}
