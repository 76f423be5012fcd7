import { getActiveSessions, updateActiveSessions } from '@/db/activeSessionRepository';
import type { Transaction } from '@/db/database';
import { getProfile } from '@/db/profileRepository';
import { insertWorkoutLog, listLatestWorkoutLogs } from '@/db/workoutLogRepository';
import { WORKOUT_ACTION_ID } from '@/domain/dayPlan/planTask';
import { toWorkoutLog } from '@/domain/training/activeWorkout';
import { getTrainingPreferences, type TrainingPreferences } from '@/domain/training/exerciseFilter';
import type { LocalDate } from '@/types/calendar';
import type { ActiveWorkout, WorkoutLog } from '@/types/workout';
import { shiftDate } from '@/utils/localDate';

import type { CoreServices } from '../interfaces';
import { completePlannedAction } from '../today/completions';

import { RECENT_LOG_COUNT } from './trainingContext';

export interface WorkoutPlayerInputs {
  storedWorkout: ActiveWorkout;
  preferences: TrainingPreferences;
  recentLogs: WorkoutLog[];
}

/** Ends the stored workout. Returns null when there is none or it has no completed set, which leaves no log. */
async function logStoredWorkout(tx: Transaction): Promise<WorkoutLog | null> {
  const { workout } = await getActiveSessions(tx);
  await updateActiveSessions(tx, { workout: null });
  const log = workout && toWorkoutLog(workout);
  if (!log || log.exercises.length === 0) return null;

  await completePlannedAction(tx, { date: log.date, actionId: WORKOUT_ACTION_ID });
  return insertWorkoutLog(tx, log);
}

/** Ends a workout from before the previous plan day. */
export async function logExpiredWorkout(tx: Transaction, planDate: LocalDate): Promise<void> {
  const { workout } = await getActiveSessions(tx);
  if (workout && workout.date < shiftDate(planDate, -1)) await logStoredWorkout(tx);
}

/** An unfinished earlier workout is logged first, so that its sets are kept. */
export function startWorkout({ database }: CoreServices, workout: ActiveWorkout): Promise<void> {
  return database.runTransaction(async (tx) => {
    await logStoredWorkout(tx);
    await updateActiveSessions(tx, { workout });
  });
}

export function loadWorkoutPlayerInputs({ database }: CoreServices): Promise<WorkoutPlayerInputs | null> {
  return database.runTransaction(async (tx) => {
    const [{ workout }, profile, recentLogs] = await Promise.all([
      getActiveSessions(tx),
      getProfile(tx),
      listLatestWorkoutLogs(tx, RECENT_LOG_COUNT),
    ]);
    return (
      workout && { storedWorkout: workout, preferences: getTrainingPreferences(profile, workout.isTravel), recentLogs }
    );
  });
}

/** Does nothing once the stored workout has been logged, so that it is not logged twice. */
async function updateStoredWorkout(tx: Transaction, workout: ActiveWorkout): Promise<void> {
  if ((await getActiveSessions(tx)).workout) await updateActiveSessions(tx, { workout });
}

export function saveWorkout({ database }: CoreServices, workout: ActiveWorkout): Promise<void> {
  return database.runTransaction((tx) => updateStoredWorkout(tx, workout));
}

/** Does nothing when no workout is stored, so finishing twice logs once. */
export function finishWorkout({ database }: CoreServices, workout: ActiveWorkout): Promise<WorkoutLog | null> {
  return database.runTransaction(async (tx) => {
    await updateStoredWorkout(tx, workout);
    return logStoredWorkout(tx);
  });
}
