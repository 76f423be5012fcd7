import type { WeeklyFocusId } from './action';
import type { LocalDate } from './calendar';
import type { CheckInAverages } from './checkIn';
import type { Stage } from './plan';

export const ADJUSTMENT_KINDS = [
  'eatMore',
  'plateauEnded',
  'sleepFocus',
  'fillingMeals',
  'reducedWeek',
  'behaviourChange',
  'keepGoing',
] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** What the user recorded over a range of days. */
export interface ActivitySummary extends CheckInAverages {
  openedDayCount: number;
  completedPriorityCount: number;
  adherencePct: number;
}

export interface WeeklyReview extends ActivitySummary {
  weekStart: LocalDate;
  /** The Monday of the week that the adjustment applies to. Null when the review came too late to apply. */
  effectiveWeekStart: LocalDate | null;
  /** True when it was generated on the free tier, where it cannot change the rate. */
  wasLocked: boolean;
  /** Null when the week has no weight entry. */
  trendDeltaKg: number | null;
  headline: string;
  adjustmentKind: AdjustmentKind;
  adjustment: string;
  /** Holds weights as placeholders, so that it follows a later change of units. See `resolveWeightPlaceholders`. */
  explanation: string;
  weeklyFocusId: WeeklyFocusId;
  /** The stage that began during the week or at its end. */
  stageChange: Stage | null;
}
