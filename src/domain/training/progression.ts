import type { LocalDate } from '@/types/calendar';
import type { Exercise } from '@/types/exercise';
import type { WorkoutLog } from '@/types/workout';
import { countDaysBetween } from '@/utils/localDate';
import { clampNumber } from '@/utils/numbers';

const PROGRESSION_EXPIRY_DAYS = 21;

export const REP_RANGES: Record<Exercise['measure'], { start: number; step: number; min: number; max: number }> = {
  reps: { start: 8, step: 1, min: 5, max: 15 },
  seconds: { start: 20, step: 5, min: 10, max: 45 },
};

interface RepTarget {
  reps: number;
  previousReps: number[];
}

/** Adds one step when every set of the last result was equal and that result is recent. logs are newest first. */
export function getRepTarget(exercise: Exercise, logs: readonly WorkoutLog[], date: LocalDate): RepTarget {
  const { start, step, min, max } = REP_RANGES[exercise.measure];
  for (const log of logs) {
    const previousReps = log.exercises.find((logged) => logged.exerciseId === exercise.id)?.reps;
    if (!previousReps) continue;

    const bestReps = Math.max(...previousReps);
    const isRecent = countDaysBetween(log.date, date) <= PROGRESSION_EXPIRY_DAYS;
    const increase = isRecent && previousReps.every((reps) => reps === bestReps) ? step : 0;
    return { reps: clampNumber(bestReps + increase, min, max), previousReps };
  }
  return { reps: start, previousReps: [] };
}
