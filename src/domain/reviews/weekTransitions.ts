import type { LocalDate } from '@/types/calendar';
import type { StageTransition } from '@/types/plan';
import { countDaysBetween, getNextMonday, getWeekStart } from '@/utils/localDate';

import { DIRECTION_WINDOW_DAYS } from '../trend/trendDirection';

/** A stage of fixed length that ends as a Monday begins belongs to the week before that Monday. */
export function listWeekTransitions(transitions: readonly StageTransition[], weekStart: LocalDate): StageTransition[] {
  return transitions.filter(({ cause, dueDate }) => {
    const hasFixedLength = cause === 'adaptationCompleted' || cause === 'plateauReviewCompleted';
    return hasFixedLength
      ? dueDate > weekStart && dueDate <= getNextMonday(weekStart)
      : getWeekStart(dueDate) === weekStart;
  });
}

/** Returns the start date of a plateau review that ended with the week of weekTransitions. */
export function findEndedPlateauStart(weekTransitions: readonly StageTransition[]): LocalDate | null {
  if (weekTransitions.at(-1)?.cause !== 'plateauReviewCompleted') return null;
  return weekTransitions.find(({ cause }) => cause === 'plateauDetected')?.dueDate ?? null;
}

export function hasLeftMaintenanceRecently(transitions: readonly StageTransition[], date: LocalDate): boolean {
  return transitions.some(
    ({ fromStage, dueDate }) => fromStage === 'maintenance' && countDaysBetween(dueDate, date) < DIRECTION_WINDOW_DAYS,
  );
}
