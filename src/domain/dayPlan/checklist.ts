import type { DailyAction } from '@/types/action';
import type { PlannedItem } from '@/types/dayPlan';
import { narrowByPreferences } from '@/utils/collections';

import { hasHighEnergy } from '../checkIn';

import {
  createSituationPredicate,
  findLeastRecentlyUsed,
  listAllowedActions,
  listDeclinedIds,
  listRecentDays,
  selectHungerAction,
} from './actionSelection';
import type { DayContext } from './dayContext';
import { resolveVariant } from './placeholders';
import { isShortenedForPeriod, type PlanTask } from './planTask';
import { applyWorkoutRule, type Priority } from './priorityRules';
import { isActionTimely } from './timeliness';

const BUSY_ITEM_COUNT = 1;
const MIN_ITEM_COUNT = 3;
const USUAL_ITEM_COUNT = 4;
const MAX_ITEM_COUNT = 5;
const BUSY_ITEM_MAX_MINUTES = 5;
const MINIMUM_CHECKLIST_ITEM_MAX_MINUTES = 10;
const ITEM_REPEAT_DAYS = 5;

function hasMinimumChecklist({ usesReducedPriority, situations }: DayContext): boolean {
  return usesReducedPriority || situations.includes('restart') || situations.includes('recovery');
}

function getItemCount(context: DayContext): number {
  if (context.isBusy) return BUSY_ITEM_COUNT;
  if (hasMinimumChecklist(context) || context.stage !== 'activeLoss') return MIN_ITEM_COUNT;
  return hasHighEnergy(context.answers) ? MAX_ITEM_COUNT : USUAL_ITEM_COUNT;
}

function getMaxItemMinutes(context: DayContext): number {
  if (context.isBusy) return BUSY_ITEM_MAX_MINUTES;
  return hasMinimumChecklist(context) ? MINIMUM_CHECKLIST_ITEM_MAX_MINUTES : Infinity;
}

function listItemCandidates(context: DayContext, priority: Priority): DailyAction[] {
  const excludedIds = [priority.task.id, ...listDeclinedIds(context)];
  return listAllowedActions(context).filter(({ id, suits }) => !excludedIds.includes(id) && !suits.includes('restart'));
}

/** Among timely actions, prefers variety: a type that the day lacks, then a meal action for an occasion that it lacks. */
function selectNextItem(
  candidates: readonly DailyAction[],
  plannedTasks: readonly PlanTask[],
  context: DayContext,
): DailyAction | undefined {
  const recentIds = listRecentDays(context, ITEM_REPEAT_DAYS).flatMap((day) => [day.priorityId, ...day.itemIds]);
  const unplannedActions = candidates.filter((action) => !plannedTasks.some((task) => task.id === action.id));
  const preferredActions = narrowByPreferences(unplannedActions, [
    (action) => isActionTimely(action, context),
    (action) => !plannedTasks.some((task) => task.type === action.type),
    (action) => action.type === 'meal',
    (action) => !plannedTasks.some((task) => task.type === action.type && task.occasion === action.occasion),
    (action) => !recentIds.includes(action.id),
    createSituationPredicate(context, context.situations),
  ]);
  return findLeastRecentlyUsed(preferredActions, context);
}

function listRequiredTasks(candidates: readonly DailyAction[], priority: Priority, context: DayContext): PlanTask[] {
  const { situations, isBusy, weeklyFocus } = context;
  const habitAction = candidates.find((action) => action.id === weeklyFocus.habitActionId);
  const windDowns = candidates.filter((action) => action.type === 'winddown' && action !== habitAction);
  const isHungerDisplaced = situations.includes('hunger') && priority.rule !== 'hunger';
  const isWorkoutDisplaced = priority.rule === 'hunger' && !isBusy;
  return [
    isHungerDisplaced ? selectHungerAction(context) : undefined,
    isWorkoutDisplaced ? applyWorkoutRule(context)?.task : undefined,
    situations.includes('poorSleep') ? selectNextItem(windDowns, [priority.task], context) : undefined,
    habitAction,
  ].filter((task) => task !== undefined);
}

function toPlannedItem(task: PlanTask, context: DayContext): PlannedItem {
  const isReduced =
    context.isReducedWeek || task.durationMinutes > getMaxItemMinutes(context) || isShortenedForPeriod(task, context);
  const { title, detail, durationMinutes } = resolveVariant(task, isReduced, context);
  const { id, type, icon, sourceTopic } = task;
  return { id, type, text: title, detail, icon, durationMinutes, sourceTopic };
}

export function buildChecklist(context: DayContext, priority: Priority): PlannedItem[] {
  const itemCount = getItemCount(context);
  const candidates = listItemCandidates(context, priority);
  const tasks = listRequiredTasks(candidates, priority, context).slice(0, itemCount);
  while (tasks.length < itemCount) {
    const plannedTasks = [priority.task, ...tasks];
    // Declined actions return only when every other candidate is used.
    const nextTask =
      selectNextItem(candidates, plannedTasks, context) ??
      selectNextItem(listAllowedActions(context), plannedTasks, context);
    if (!nextTask) throw new Error(`Only ${tasks.length} of ${itemCount} checklist items exist for ${context.date}`);
    tasks.push(nextTask);
  }
  return tasks.map((task) => toPlannedItem(task, context));
}
