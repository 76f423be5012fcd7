import { STAGE_FOCUS_IDS } from '@/constants/weeklyFocuses';
import type { WeeklyFocusId } from '@/types/action';
import type { LocalDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { WeeklyReview } from '@/types/review';
import { getCyclicElement } from '@/utils/collections';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, shiftDate } from '@/utils/localDate';

import type { Access } from '../access';
import { ADAPTATION_DAYS } from '../stages/transitions';
import type { TrendDirection } from '../trend/trendDirection';

/** Counts Mondays after startDate, ignoring one within three days of it, so that no focus lasts under four days. */
function countFocusWeeks(startDate: LocalDate, date: LocalDate): number {
  const firstWeekStart = getWeekStart(shiftDate(startDate, 3));
  return Math.max(0, countDaysBetween(firstWeekStart, getWeekStart(date)) / DAYS_PER_WEEK);
}

export function getStageFocusId({ stage, startDate, stageStartedAt, currentDate }: Plan): WeeklyFocusId {
  const focusIds = STAGE_FOCUS_IDS[stage];
  // Active loss counts from its first start, so the rotation continues after a plateau review.
  const rotationStart = stage === 'activeLoss' ? shiftDate(startDate, ADAPTATION_DAYS) : stageStartedAt;
  const weekIndex = countFocusWeeks(rotationStart, currentDate);
  return getCyclicElement(focusIds, stage === 'adaptation' ? Math.min(weekIndex, focusIds.length - 1) : weekIndex);
}

/** Returns latestReview when its adjustment applies to the plan's current week. */
export function findActiveReview(latestReview: WeeklyReview | null, plan: Plan, access: Access): WeeklyReview | null {
  const isCurrent = latestReview?.effectiveWeekStart === getWeekStart(plan.currentDate);
  return access.weeklyReviews && isCurrent ? latestReview : null;
}

export function selectWeeklyFocusId(
  plan: Plan,
  activeReview: WeeklyReview | null,
  trendDirection: TrendDirection | null,
): WeeklyFocusId {
  const isFirstMaintenanceWeek = plan.stage === 'maintenance' && plan.stageStartedAt >= getWeekStart(plan.currentDate);
  if (plan.stage === 'plateauReview' || isFirstMaintenanceWeek) return getStageFocusId(plan);

  const hasAdjustment = activeReview !== null && activeReview.adjustmentKind !== 'keepGoing';
  const focusId = hasAdjustment ? activeReview.weeklyFocusId : getStageFocusId(plan);
  return focusId === 'portions' && trendDirection === 'fallingFast' ? 'eatingEnough' : focusId;
}

export function isReducedWeek(activeReview: WeeklyReview | null): boolean {
  return activeReview?.adjustmentKind === 'reducedWeek';
}

export function countWeeklySessions(trainingDaysPerWeek: number, activeReview: WeeklyReview | null): number {
  return isReducedWeek(activeReview) ? Math.max(1, trainingDaysPerWeek - 1) : trainingDaysPerWeek;
}

/** Returns false for a review that came too late, or was locked, and so did not change the plan. */
export function wasReviewApplied({ effectiveWeekStart, wasLocked }: WeeklyReview): boolean {
  return effectiveWeekStart !== null && !wasLocked;
}
