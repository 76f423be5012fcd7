import type { PrioritySize } from '@/types/dayPlan';

import type { DayContext } from './dayContext';
import { isShortenedForPeriod, type PlanTask } from './planTask';

const BUSY_PRIORITY_MAX_MINUTES = 10;

export function getPrioritySize(task: PlanTask, context: DayContext): PrioritySize {
  if (!task.reducedVariant) return 'single';
  const isTooLong = context.isBusy && (task.type === 'workout' || task.durationMinutes > BUSY_PRIORITY_MAX_MINUTES);
  if (isTooLong) return 'reducedForBusyDay';

  const sizeChoice = context.choices.findLast(
    ({ kind, date, actionId }) => kind !== 'declined' && date === context.date && actionId === task.id,
  );
  if (sizeChoice) return sizeChoice.kind === 'reduced' ? 'reduced' : 'full';
  return context.usesReducedPriority || isShortenedForPeriod(task, context) ? 'reduced' : 'full';
}
