import type { PrioritySize } from '@/types/dayPlan';

import type { DayContext } from './dayContext';
import { isShortenedForPeriod, type PlanTask } from './planTask';

const BUSY_PRIORITY_MAX_MINUTES = 10;

export function getPrioritySize(task: PlanTask, context: DayContext): PrioritySize {
  if (!task.reducedVariant) return 'single';
  const isTooLong = context.isBusy && (task.type === 'workout' || task.durationMinutes > BUSY_PRIORITY_MAX_MINUTES);
  if (isTooLong || context.usesReducedPriority || isShortenedForPeriod(task, context)) return 'reducedByPlan';

  const isReducedByUser = context.choices.some(
    (choice) => choice.kind === 'reduced' && choice.date === context.date && choice.actionId === task.id,
  );
  return isReducedByUser ? 'reducedByUser' : 'full';
}
