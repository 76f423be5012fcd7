import type { LocalDate } from './calendar';

/** `reps` is a number of seconds for an exercise that is measured in seconds. */
export interface SessionExercise {
  exerciseId: string;
  sets: number;
  reps: number;
  /** The result of each set the last time the exercise was logged. */
  previousReps: number[];
}

export interface Session {
  id: string;
  name: string;
  exercises: SessionExercise[];
  restSeconds: number;
  durationMinutes: number;
}

export interface SessionModifiers {
  isShort: boolean;
  isTravel: boolean;
  reducedIntensity: boolean;
}

export interface LoggedExercise {
  exerciseId: string;
  sets: number;
  /** One result per set. */
  reps: number[];
  swappedFrom: string | null;
}

export interface WorkoutLog {
  id: number;
  date: LocalDate;
  sessionId: string;
  /** The position of the session in its week, from 0. */
  sessionIndex: number;
  name: string;
  exercises: LoggedExercise[];
  /** False when the session ended before its last exercise. */
  completed: boolean;
}

export interface ActiveExercise extends SessionExercise {
  completedReps: number[];
  swappedFrom: string | null;
}

export interface RestPeriod {
  durationSeconds: number;
  deadlineMs: number;
}

/** A session in progress. It is stored after every step, so that it survives the end of the process. */
export interface ActiveWorkout {
  date: LocalDate;
  sessionId: string;
  sessionIndex: number;
  name: string;
  isTravel: boolean;
  restSeconds: number;
  exercises: ActiveExercise[];
  /** Equals `exercises.length` after the last exercise. */
  exerciseIndex: number;
  restPeriod: RestPeriod | null;
}
