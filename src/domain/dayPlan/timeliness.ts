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
const DAY_END_MINUTES_BEFORE_BED = 30;

function getBreakfastDeadline({ wakeTime }: SleepSchedule): LocalTime {
  return shiftTime(wakeTime, BREAKFAST_END_MINUTES_AFTER_WAKE);
}

/** Returns the latest time at which action can be started, or null when its occasion and title set none. */
function getDeadline({ occasion, type, title }: DailyAction, schedule: SleepSchedule): LocalTime | null {
  if (occasion === 'beforeBed') return null;
  const titleTime = findPlaceholderTime(title, schedule);
  if (titleTime !== null) return titleTime;
  if (occasion === 'waking') return shiftTime(schedule.wakeTime, WAKING_END_MINUTES_AFTER_WAKE);
  if (occasion === 'breakfast') return getBreakfastDeadline(schedule);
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

function isPlannedAfter(time: LocalTime, { planningTime, profile }: DayContext): boolean {
  return toMinuteOfPlanDay(planningTime, profile) > toMinuteOfPlanDay(time, profile);
}

export function isPlannedAfterBreakfast(context: DayContext): boolean {
  return isPlannedAfter(getBreakfastDeadline(context.profile), context);
}

/** Returns true when the plan was made at bedtime, and actionId has not been started. */
export function isTooLateToStart(actionId: string, context: DayContext): boolean {
  if (context.startedActionIds.includes(actionId)) return false;
  return isPlannedAfter(shiftTime(context.profile.bedTime, -DAY_END_MINUTES_BEFORE_BED), context);
}

/** Returns false when the action's part of the day was over at planningTime, and it has not been started. */
export function isActionTimely(action: DailyAction, context: DayContext): boolean {
  if (context.startedActionIds.includes(action.id)) return true;
  const deadline = getDeadline(action, context.profile);
  if (deadline !== null) return !isPlannedAfter(deadline, context);
  const isSnackForHunger = action.occasion === 'snack' && context.situations.includes('hunger');
  return action.type === 'winddown' || isSnackForHunger || !isTooLateToStart(action.id, context);
}
