import type { LocalDate } from '@/types/calendar';
import type { Plan, Stage, StageChangeCause, StageTransition } from '@/types/plan';
import type { TrendPoint } from '@/types/weight';
import { getNextMonday, shiftDate } from '@/utils/localDate';

import { hasReachedGoal, isWithinGoalMargin } from './maintenance';
import { isPlateau } from './plateau';

export const ADAPTATION_DAYS = 14;

const STAGE_BY_CAUSE: Record<StageChangeCause, Stage> = {
  adaptationCompleted: 'activeLoss',
  plateauDetected: 'plateauReview',
  plateauReviewCompleted: 'activeLoss',
  goalReached: 'maintenance',
  goalChanged: 'activeLoss',
};

/** What caused the stages to be evaluated. */
export type PlanEvent = 'open' | 'weighIn' | 'goalSaved';

type StageState = Pick<Plan, 'stage' | 'stageStartedAt'>;

export interface StageInputs {
  event: PlanEvent;
  planDate: LocalDate;
  points: readonly TrendPoint[];
  goalWeightKg: number;
}

/** Returns the first date after a stage of fixed length, or null for a stage that the trend ends. */
export function getStageEndDate({ stage, stageStartedAt }: StageState): LocalDate | null {
  if (stage === 'adaptation') return shiftDate(stageStartedAt, ADAPTATION_DAYS);
  if (stage === 'plateauReview') return getNextMonday(stageStartedAt);
  return null;
}

function createTransition(fromStage: Stage, cause: StageChangeCause, dueDate: LocalDate): StageTransition {
  return { fromStage, toStage: STAGE_BY_CAUSE[cause], cause, dueDate };
}

function findNextTransition(state: StageState, inputs: StageInputs): StageTransition | null {
  const { stage, stageStartedAt } = state;
  const { event, planDate, points, goalWeightKg } = inputs;

  if (stage === 'maintenance') {
    const trendKg = points.at(-1)?.trendKg;
    const hasLowerGoal = event === 'goalSaved' && trendKg !== undefined && !isWithinGoalMargin(trendKg, goalWeightKg);
    return hasLowerGoal ? createTransition(stage, 'goalChanged', planDate) : null;
  }
  const endDate = getStageEndDate(state);
  if (endDate !== null && planDate >= endDate) {
    return createTransition(stage, stage === 'adaptation' ? 'adaptationCompleted' : 'plateauReviewCompleted', endDate);
  }
  if (hasReachedGoal(points, goalWeightKg)) return createTransition(stage, 'goalReached', planDate);
  if (stage === 'activeLoss' && event === 'weighIn' && isPlateau(points, stageStartedAt)) {
    return createTransition(stage, 'plateauDetected', planDate);
  }
  return null;
}

/** Returns the transitions that are due, in order. */
export function listDueTransitions(state: StageState, inputs: StageInputs): StageTransition[] {
  const transition = findNextTransition(state, inputs);
  if (!transition) return [];
  return [transition, ...listDueTransitions({ stage: transition.toStage, stageStartedAt: transition.dueDate }, inputs)];
}

export function applyTransition(plan: Plan, transition: StageTransition): Plan {
  return { ...plan, stage: transition.toStage, stageStartedAt: transition.dueDate, targetWeekStart: null };
}
