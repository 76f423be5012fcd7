import type { DailyAction } from '@/types/action';
import type { LocalTime } from '@/types/calendar';
import type { SleepSchedule } from '@/types/profile';
import { MINUTES_PER_DAY, shiftTime, toMinuteOfDay } from '@/utils/localTime';

import { getPlanDayOffset } from '../planDate';

import type { DayContext } from './dayContext';
import { findPlaceholderTime } from './placeholders';

const WAKING_END_MINUTES_AFTER_WAKE = 150;
const BREAKFAST_END_MINUTES_AFTER_WAKE = 240;
const LUNCH_END_MINUTES_AFTER_WAKE = 450;
const EVENING_END_MINUTES_BEFORE_BED = 90;

/** Returns the latest time at which action can be started, or null when it has none. */
function getDeadline({ occasion, type, title }: DailyAction, schedule: SleepSchedule): LocalTime | null {
  if (occasion === 'beforeBed') return null;
  const titleTime = findPlaceholderTime(title, schedule);
  if (titleTime !== null) return titleTime;
  if (occasion === 'waking') return shiftTime(schedule.wakeTime, WAKING_END_MINUTES_AFTER_WAKE);
  if (occasion === 'breakfast') return shiftTime(schedule.wakeTime, BREAKFAST_END_MINUTES_AFTER_WAKE);
  if (occasion === 'lunch') return shiftTime(schedule.wakeTime, LUNCH_END_MINUTES_AFTER_WAKE);
  if (occasion === 'dinner' || occasion === 'anyMeal' || type === 'walk') {
    return shiftTime(schedule.bedTime, -EVENING_END_MINUTES_BEFORE_BED);
  }
  return null;
}

/** Orders the times of one plan day, which can span midnight. */
function toMinuteOfPlanDay(time: LocalTime, schedule: SleepSchedule): number {
  return toMinuteOfDay(time) - getPlanDayOffset(time, schedule) * MINUTES_PER_DAY;
}

/** Returns false when the action's part of the day was over at planningTime. */
export function isActionTimely(action: DailyAction, { planningTime, profile }: DayContext): boolean {
  const deadline = getDeadline(action, profile);
  return deadline === null || toMinuteOfPlanDay(planningTime, profile) <= toMinuteOfPlanDay(deadline, profile);
}
