import { getExercise } from '@/domain/training/exerciseFilter';
import type { Session, SessionExercise, WorkoutLog } from '@/types/workout';
import { computeSum } from '@/utils/numbers';
import { formatCount } from '@/utils/text';

function describeMeasure(exerciseId: string): string {
  const { measure, isPerSide } = getExercise(exerciseId);
  return isPerSide ? `${measure} each side` : measure;
}

export function describePrescription({ exerciseId, sets, reps }: SessionExercise): string {
  return `${formatCount(sets, 'set')} of ${reps} ${describeMeasure(exerciseId)}`;
}

export function describeResult(exerciseId: string, reps: readonly number[]): string {
  return `${reps.join(', ')} ${describeMeasure(exerciseId)}`;
}

export function describeSession({ durationMinutes, exercises }: Session): string {
  return `${durationMinutes} minutes · ${formatCount(exercises.length, 'exercise')}`;
}

export function countLoggedSets(log: Pick<WorkoutLog, 'exercises'>): number {
  return computeSum(log.exercises.map((exercise) => exercise.sets));
}
