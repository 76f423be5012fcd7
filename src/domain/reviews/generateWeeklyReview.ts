import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import type { DateRange, LocalDate } from '@/types/calendar';
import type { Stage } from '@/types/plan';
import type { Profile } from '@/types/profile';
import type { WeeklyReview } from '@/types/review';
import type { TrendPoint } from '@/types/weight';
import { DAYS_PER_WEEK, getWeekRange, getWeekStart, isDateInRange, shiftDate } from '@/utils/localDate';

import type { Access } from '../access';
import { findSafetyConcern } from '../safety';
import { isAboveMaintenanceRange } from '../stages/maintenance';
import { getEffectiveRate, lowerWeeklyLossRate, MIN_WEEKLY_LOSS_RATE } from '../stages/weeklyTarget';
import { computeFourWeekTrend } from '../trend/trendDirection';
import { getTrendOnDate } from '../trend/weightTrend';

import { selectAdjustment, type AdjustmentInputs } from './adjustmentRules';

export const MIN_REVIEW_ENTRY_COUNT = 3;

export interface WeeklyReviewInputs extends Pick<
  AdjustmentInputs,
  'plan' | 'summary' | 'plateauChange' | 'previousFocusId' | 'followsMaintenance'
> {
  weekStart: LocalDate;
  /** False when the adjustment comes too late to change the plan. */
  isApplicable: boolean;
  profile: Profile;
  points: readonly TrendPoint[];
  stageChange: Stage | null;
  access: Access;
}

export interface WeeklyReviewResult {
  review: WeeklyReview;
  weeklyLossRate: number;
}

/** Measures the seven days up to the week's last weigh-in, so that a weekly weigher also gets a whole week. */
function computeTrendDeltaKg(points: readonly TrendPoint[], week: DateRange): number | null {
  const endPoint = points.findLast((point) => isDateInRange(point.date, week));
  const firstPoint = points[0];
  if (!endPoint || !firstPoint) return null;
  const startKg = getTrendOnDate(points, shiftDate(endPoint.date, -DAYS_PER_WEEK)) ?? firstPoint.trendKg;
  return endPoint.trendKg - startKg;
}

export function generateWeeklyReview(inputs: WeeklyReviewInputs): WeeklyReviewResult {
  const { weekStart, isApplicable, profile, points, plan, summary, stageChange, access } = inputs;
  const week = getWeekRange(weekStart);
  const trendKg = getTrendOnDate(points, week.endDate) ?? profile.goalWeightKg;
  const adjustment = selectAdjustment({
    ...inputs,
    fourWeekTrend: computeFourWeekTrend(points, week.endDate),
    trainingDaysPerWeek: profile.trainingDaysPerWeek,
    safetyConcern: findSafetyConcern(points, profile.heightCm, week.endDate),
    isAboveMaintenanceRange: plan.stage === 'maintenance' && isAboveMaintenanceRange(trendKg, profile.goalWeightKg),
    canLowerRate: isApplicable && access.stageAdjustments && getEffectiveRate(plan) > MIN_WEEKLY_LOSS_RATE,
  });
  return {
    review: {
      ...summary,
      weekStart,
      effectiveWeekStart: isApplicable ? getWeekStart(plan.currentDate) : null,
      wasLocked: !access.weeklyReviews,
      trendDeltaKg: computeTrendDeltaKg(points, week),
      headline: adjustment.headline,
      adjustmentKind: adjustment.kind,
      adjustment: WEEKLY_FOCUSES[adjustment.weeklyFocusId].title,
      explanation: adjustment.explanation,
      weeklyFocusId: adjustment.weeklyFocusId,
      stageChange,
    },
    weeklyLossRate: adjustment.lowersRate ? lowerWeeklyLossRate(plan.weeklyLossRate) : plan.weeklyLossRate,
  };
}
