import type { IsoWeekday } from '@/types/calendar';
import type { SleepSchedule } from '@/types/profile';
import type { ReminderDraft, ReminderTrigger } from '@/types/reminder';
import { findMinimum } from '@/utils/collections';
import { DAYS_PER_WEEK, getIsoWeekday, listDates, shiftDate, toLocalDate } from '@/utils/localDate';
import { combineDateAndTime } from '@/utils/localTime';
import { computeModulo } from '@/utils/numbers';

import { getPlanDayOffset } from '../planDate';

function isEveryDay({ weekdays }: ReminderDraft): boolean {
  return weekdays.length === DAYS_PER_WEEK;
}

/** Notification ids are deterministic, so scheduling a reminder again replaces its triggers. */
export function listTriggers(reminder: ReminderDraft, sleepSchedule: SleepSchedule): ReminderTrigger[] {
  const { id, kind, time, weekdays } = reminder;
  if (isEveryDay(reminder)) return [{ notificationId: `${id}:daily`, time, weekday: null }];

  const planDayOffset = kind === 'bedtime' ? getPlanDayOffset(time, sleepSchedule) : 0;
  return weekdays.map((planWeekday) => {
    const weekday = (computeModulo(planWeekday - 1 - planDayOffset, DAYS_PER_WEEK) + 1) as IsoWeekday;
    return { notificationId: `${id}:${weekday}`, time, weekday };
  });
}

/** Returns the first instant after now at which one of triggers fires. */
export function findNextFireTime(triggers: readonly ReminderTrigger[], now: Date): Date | undefined {
  const today = toLocalDate(now);
  const fireTimes = listDates({ startDate: today, endDate: shiftDate(today, DAYS_PER_WEEK) }).flatMap((date) =>
    triggers
      .filter(({ weekday }) => weekday === null || weekday === getIsoWeekday(date))
      .map(({ time }) => combineDateAndTime(date, time)),
  );
  return findMinimum(
    fireTimes.filter((fireTime) => fireTime > now),
    (fireTime) => fireTime.getTime(),
  );
}

export function countTriggers(reminder: ReminderDraft): number {
  return isEveryDay(reminder) ? 1 : reminder.weekdays.length;
}
