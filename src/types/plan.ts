import type { LocalDate } from './calendar';

export const STAGES = ['adaptation', 'activeLoss', 'plateauReview', 'maintenance'] as const;
export type Stage = (typeof STAGES)[number];

export interface Plan {
  id: string;
  /** The plan day of onboarding. */
  startDate: LocalDate;
  /** The plan day of the most recent open. */
  currentDate: LocalDate;
  stage: Stage;
  stageStartedAt: LocalDate;
  /** The fraction of trend weight per week that applies in active loss and plateau review. */
  weeklyLossRate: number;
  weeklyTargetKg: number;
  /** The Monday of the week for which `weeklyTargetKg` was computed. Null when a recomputation is pending. */
  targetWeekStart: LocalDate | null;
  /** Portion wording. It never holds a calorie figure. */
  calorieGuidance: string;
  sessionsPerWeek: number;
}

export const STAGE_CHANGE_CAUSES = [
  'adaptationCompleted',
  'plateauDetected',
  'plateauReviewCompleted',
  'goalReached',
  'goalChanged',
] as const;
export type StageChangeCause = (typeof STAGE_CHANGE_CAUSES)[number];

export interface StageTransition {
  fromStage: Stage;
  toStage: Stage;
  cause: StageChangeCause;
  /** The date on which the change came due. It precedes the open that stored it when the app was not opened then. */
  dueDate: LocalDate;
}

export interface StageChange extends StageTransition {
  id: number;
  isAcknowledged: boolean;
}
