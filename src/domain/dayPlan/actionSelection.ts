import { DAILY_ACTIONS } from '@/constants/actions';
import type { DailyAction, Situation } from '@/types/action';
import type { OpenedDay } from '@/types/dayPlan';
import { BODY_PATTERNS } from '@/types/profile';
import { findMinimum, narrowByPreferences } from '@/utils/collections';
import { hashText } from '@/utils/hash';
import { shiftDate } from '@/utils/localDate';

import type { DayContext } from './dayContext';
import { isActionTimely } from './timeliness';

export const DECLINE_COOLDOWN_DAYS = 30;
const PRIORITY_REPEAT_DAYS = 14;

/** Situations that last days. Their actions take precedence over the weekly focus. */
export const TEMPORARY_SITUATIONS: readonly Situation[] = ['travel', 'rapidLoss', 'period', 'premenstrual'];

/** Situations that last months. Their actions share the week with the weekly focus. */
export const PERSISTENT_SITUATIONS: readonly Situation[] = [...BODY_PATTERNS, 'levelTrend', 'nightShift'];

export type ActionPredicate = (action: DailyAction) => boolean;

const ACTIONS_BY_ID = new Map(DAILY_ACTIONS.map((action) => [action.id, action]));

export function findAction(actionId: string): DailyAction | undefined {
  return ACTIONS_BY_ID.get(actionId);
}

/** Returns the first of situations that holds on the plan day and that action suits. */
export function findSuitedSituation(
  action: DailyAction,
  context: DayContext,
  situations: readonly Situation[],
): Situation | undefined {
  return situations.find((situation) => context.situations.includes(situation) && action.suits.includes(situation));
}

export function createSituationPredicate(context: DayContext, situations: readonly Situation[]): ActionPredicate {
  return (action) => findSuitedSituation(action, context, situations) !== undefined;
}

export function listAllowedActions({ stage, situations }: DayContext): DailyAction[] {
  const isActive = (situation: Situation): boolean => situations.includes(situation);
  return DAILY_ACTIONS.filter(
    (action) =>
      action.stages.includes(stage) &&
      !action.excludedBy?.some(isActive) &&
      (!action.isSituational || action.suits.some(isActive)),
  );
}

/** Returns the ids of the actions in cooldown, least recently declined first. */
export function listDeclinedIds({ choices, date }: DayContext): string[] {
  const cooldownStart = shiftDate(date, -DECLINE_COOLDOWN_DAYS);
  return choices
    .filter((choice) => choice.kind === 'declined' && choice.date >= cooldownStart)
    .map((choice) => choice.actionId);
}

export function listRecentDays({ openedDays, date }: DayContext, dayCount: number): OpenedDay[] {
  const startDate = shiftDate(date, -dayCount);
  return openedDays.filter((day) => day.date >= startDate);
}

export function listRecentPriorityIds(context: DayContext): string[] {
  return listRecentDays(context, PRIORITY_REPEAT_DAYS).map((day) => day.priorityId);
}

/** Breaks ties with a hash of the date, so that the order varies by day and is still deterministic. */
export function findLeastRecentlyUsed(actions: readonly DailyAction[], context: DayContext): DailyAction | undefined {
  const getLastUseIndex = ({ id }: DailyAction): number =>
    context.openedDays.findLastIndex((day) => day.priorityId === id || day.itemIds.includes(id));
  const oldestUseIndex = Math.min(...actions.map(getLastUseIndex));
  const oldestActions = actions.filter((action) => getLastUseIndex(action) === oldestUseIndex);
  return findMinimum(oldestActions, (action) => hashText(context.date + action.id));
}

interface SelectionOptions {
  /** Selected only when no other candidate exists. */
  avoidedIds?: readonly string[];
  /** In descending order of importance. */
  preferences?: readonly ActionPredicate[];
}

/** Selects among the allowed actions that satisfy isCandidate. */
export function selectAction(
  context: DayContext,
  isCandidate: ActionPredicate,
  { avoidedIds = [], preferences = [] }: SelectionOptions = {},
): DailyAction {
  const candidates = listAllowedActions(context).filter(
    (action) => isCandidate(action) && action.id !== context.weeklyFocus.habitActionId,
  );
  const declinedIds = listDeclinedIds(context);
  const recentPriorityIds = listRecentPriorityIds(context);
  const preferredActions = narrowByPreferences(
    candidates.filter((action) => !declinedIds.includes(action.id)),
    [
      (action) => !avoidedIds.includes(action.id),
      (action) => isActionTimely(action, context),
      (action) => !recentPriorityIds.includes(action.id),
      createSituationPredicate(context, TEMPORARY_SITUATIONS),
      ...preferences,
      createSituationPredicate(context, PERSISTENT_SITUATIONS),
    ],
  );
  const selectedAction =
    findLeastRecentlyUsed(preferredActions, context) ??
    findMinimum(candidates, (action) => declinedIds.lastIndexOf(action.id));
  if (!selectedAction) {
    throw new Error(`No candidate action for stage ${context.stage} and situations [${context.situations.join(', ')}]`);
  }
  return selectedAction;
}

export function selectHungerAction(context: DayContext): DailyAction {
  return selectAction(context, (action) => action.type === 'meal' && action.suits.includes('hunger'));
}
