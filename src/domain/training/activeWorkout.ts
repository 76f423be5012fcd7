import type { LocalDate } from '@/types/calendar';
import type { Exercise } from '@/types/exercise';
import type { ActiveExercise, ActiveWorkout, RestPeriod, Session, WorkoutLog } from '@/types/workout';
import { MS_PER_SECOND } from '@/utils/localTime';

import { getExercise, isExerciseAllowed, listAlternatives, type TrainingPreferences } from './exerciseFilter';
import { getRepTarget } from './progression';

export const REST_EXTENSION_SECONDS = 15;

interface WorkoutOrigin {
  date: LocalDate;
  sessionIndex: number;
  isTravel: boolean;
}

export function createActiveWorkout(
  { id, name, restSeconds, exercises }: Session,
  origin: WorkoutOrigin,
): ActiveWorkout {
  return {
    ...origin,
    sessionId: id,
    name,
    restSeconds,
    exercises: exercises.map((exercise) => ({ ...exercise, completedReps: [], swappedFrom: null })),
    exerciseIndex: 0,
    restPeriod: null,
  };
}

export function hasRemainingExercise({ exerciseIndex, exercises }: ActiveWorkout): boolean {
  return exerciseIndex < exercises.length;
}

export function getCurrentExercise({ exerciseIndex, exercises }: ActiveWorkout): ActiveExercise {
  const exercise = exercises[exerciseIndex];
  if (!exercise) throw new Error(`No exercise at exerciseIndex ${exerciseIndex} of ${exercises.length} exercises`);
  return exercise;
}

function replaceCurrentExercise(workout: ActiveWorkout, replacements: ActiveExercise[]): ActiveWorkout {
  const exercises = workout.exercises.flatMap((exercise, index) =>
    index === workout.exerciseIndex ? replacements : exercise,
  );
  return { ...workout, exercises };
}

export function advanceExercise(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, exerciseIndex: workout.exerciseIndex + 1 };
}

/** Sets the reps of the current set and of the exercise's later sets. */
export function setCurrentReps(workout: ActiveWorkout, reps: number): ActiveWorkout {
  return replaceCurrentExercise(workout, [{ ...getCurrentExercise(workout), reps }]);
}

/** Records the current set, by default with its planned reps. */
export function completeSet(workout: ActiveWorkout, nowMs: number, reps?: number): ActiveWorkout {
  const exercise = getCurrentExercise(workout);
  const completedReps = [...exercise.completedReps, reps ?? exercise.reps];
  const recordedWorkout = replaceCurrentExercise(workout, [{ ...exercise, completedReps }]);
  const nextWorkout = completedReps.length < exercise.sets ? recordedWorkout : advanceExercise(recordedWorkout);
  const { restSeconds } = workout;
  return {
    ...nextWorkout,
    restPeriod: { durationSeconds: restSeconds, deadlineMs: nowMs + restSeconds * MS_PER_SECOND },
  };
}

export function getRemainingRestSeconds({ deadlineMs }: RestPeriod, nowMs: number): number {
  return Math.max(0, (deadlineMs - nowMs) / MS_PER_SECOND);
}

export function extendRestPeriod({ durationSeconds, deadlineMs }: RestPeriod): RestPeriod {
  return {
    durationSeconds: durationSeconds + REST_EXTENSION_SECONDS,
    deadlineMs: deadlineMs + REST_EXTENSION_SECONDS * MS_PER_SECOND,
  };
}

/** Sets that are already done stay with the original exercise. The alternative takes the remaining sets. */
export function swapExercise(
  workout: ActiveWorkout,
  alternative: Exercise,
  logs: readonly WorkoutLog[],
): ActiveWorkout {
  const original = getCurrentExercise(workout);
  const completedSetCount = original.completedReps.length;
  const plannedExerciseId = original.swappedFrom ?? original.exerciseId;
  const replacement: ActiveExercise = {
    exerciseId: alternative.id,
    sets: original.sets - completedSetCount,
    ...getRepTarget(alternative, logs, workout.date),
    completedReps: [],
    swappedFrom: plannedExerciseId === alternative.id ? null : plannedExerciseId,
  };
  if (completedSetCount === 0) return replaceCurrentExercise(workout, [replacement]);
  return advanceExercise(replaceCurrentExercise(workout, [{ ...original, sets: completedSetCount }, replacement]));
}

/** Swaps the current exercise when preferences that changed during the session no longer allow it. */
export function enforcePreferences(
  workout: ActiveWorkout,
  preferences: TrainingPreferences,
  logs: readonly WorkoutLog[],
): ActiveWorkout {
  if (!hasRemainingExercise(workout)) return workout;
  const exercise = getCurrentExercise(workout);
  const [alternative] = listAlternatives(exercise, preferences);
  const isAllowed = isExerciseAllowed(getExercise(exercise.exerciseId), preferences);
  return isAllowed || !alternative ? workout : swapExercise(workout, alternative, logs);
}

export function toWorkoutLog(workout: ActiveWorkout): Omit<WorkoutLog, 'id'> {
  const { date, sessionId, sessionIndex, name } = workout;
  const exercises = workout.exercises
    .filter(({ completedReps }) => completedReps.length > 0)
    .map(({ exerciseId, completedReps, swappedFrom }) => ({
      exerciseId,
      sets: completedReps.length,
      reps: completedReps,
      swappedFrom,
    }));
  const completed = workout.exercises.every(({ completedReps, sets }) => completedReps.length >= sets);
  return { date, sessionId, sessionIndex, name, exercises, completed };
}
