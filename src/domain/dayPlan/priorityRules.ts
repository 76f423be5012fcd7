import type { DailyAction, Situation } from '@/types/action';
import { countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

import {
  createSituationPredicate,
  findAction,
  listRecentDays,
  listRecentPriorityIds,
  PERSISTENT_SITUATIONS,
  selectAction,
  selectHungerAction,
} from './actionSelection';
import type { DayContext } from './dayContext';
import { createWeighInTask, createWorkoutTask, WEIGH_IN_ACTION_ID, WORKOUT_ACTION_ID, type PlanTask } from './planTask';
import {
  explainFocusAction,
  explainHunger,
  explainRecovery,
  explainRestart,
  explainWeighIn,
  explainWorkout,
} from './reasons';
import { isPlannedAfterBreakfast, isTooLateToStart } from './timeliness';

const WEIGH_IN_INTERVAL_DAYS = 3;
const MAX_WEEKLY_WEIGH_IN_PRIORITIES = 2;
const PERSISTENT_SITUATION_INTERVAL_DAYS = 10;

export interface Priority {
  rule: 'restart' | 'recovery' | 'hunger' | 'workout' | 'weighIn' | 'weeklyFocus';
  task: PlanTask;
  reason: string;
}

/** The first rule that applies wins. */
export function selectPriority(context: DayContext): Priority {
  return (
    applyRestartRule(context) ??
    applyRecoveryRule(context) ??
    applyHungerRule(context) ??
    applyWorkoutRule(context) ??
    applyWeighInRule(context) ??
    applyWeeklyFocusRule(context)
  );
}

function applyRestartRule(context: DayContext): Priority | null {
  if (!context.situations.includes('restart')) return null;
  const allowsMeal = !context.situations.includes('recovery');
  const action = selectAction(
    context,
    ({ suits, type }) => suits.includes('restart') && (allowsMeal || type !== 'meal'),
  );
  return { rule: 'restart', task: action, reason: explainRestart(action, context) };
}

function applyRecoveryRule(context: DayContext): Priority | null {
  if (!context.situations.includes('recovery')) return null;
  const action = selectAction(context, ({ suits, type }) => suits.includes('recovery') && type !== 'meal', {
    avoidedIds: context.completedItemIds,
  });
  return { rule: 'recovery', task: action, reason: explainRecovery(action, context) };
}

function applyHungerRule(context: DayContext): Priority | null {
  if (!context.situations.includes('hunger')) return null;
  const action = selectHungerAction(context);
  return { rule: 'hunger', task: action, reason: explainHunger(action, context) };
}

export function applyWorkoutRule(context: DayContext): Priority | null {
  const session = context.plannedSession;
  if (!session || isTooLateToStart(WORKOUT_ACTION_ID, context) || isDeclinedToday(WORKOUT_ACTION_ID, context))
    return null;
  return { rule: 'workout', task: createWorkoutTask(session), reason: explainWorkout(session, context) };
}

function applyWeighInRule(context: DayContext): Priority | null {
  const { date, lastWeighInDate, isWeighInCompleted, situations } = context;
  if (situations.includes('travel') || isTooLateToStart(WEIGH_IN_ACTION_ID, context)) return null;
  if (isDeclinedToday(WEIGH_IN_ACTION_ID, context)) return null;
  const hasRecentWeight = lastWeighInDate !== null && countDaysBetween(lastWeighInDate, date) < WEIGH_IN_INTERVAL_DAYS;
  if (hasRecentWeight && !isWeighInCompleted) return null;

  const weighInDays = listRecentDays(context, DAYS_PER_WEEK - 1).filter((day) => day.priorityId === WEIGH_IN_ACTION_ID);
  if (weighInDays.length >= MAX_WEEKLY_WEIGH_IN_PRIORITIES) return null;
  return {
    rule: 'weighIn',
    task: createWeighInTask(isPlannedAfterBreakfast(context)),
    reason: explainWeighIn(context),
  };
}

function applyWeeklyFocusRule(context: DayContext): Priority {
  const isInFocus = (action: DailyAction): boolean => context.weeklyFocus.actionIds.includes(action.id);
  const suitsOverdueSituation = createSituationPredicate(context, listOverdueSituations(context));
  const action = selectAction(context, () => true, {
    avoidedIds: [...context.completedItemIds, ...listRecentPriorityIds(context)],
    preferences: [suitsOverdueSituation, isInFocus],
  });
  return { rule: 'weeklyFocus', task: action, reason: explainFocusAction(action, context) };
}

function isDeclinedToday(actionId: string, { choices, date }: DayContext): boolean {
  return choices.some((choice) => choice.kind === 'declined' && choice.date === date && choice.actionId === actionId);
}

/** Returns the persistent situations that no recent priority suited. They take one day from the weekly focus. */
function listOverdueSituations(context: DayContext): Situation[] {
  const recentSituations = listRecentDays(context, PERSISTENT_SITUATION_INTERVAL_DAYS).flatMap(
    (day) => findAction(day.priorityId)?.suits ?? [],
  );
  return PERSISTENT_SITUATIONS.filter((situation) => !recentSituations.includes(situation));
}
