import { desc, eq } from 'drizzle-orm';

import type { WorkoutLog } from '@/types/workout';

import type { Transaction } from './database';
import { selectFirstRow } from './queryHelpers';
import { workoutLogs } from './schema';

export function findWorkoutLog(tx: Transaction, logId: number): Promise<WorkoutLog | null> {
  return selectFirstRow(tx.select().from(workoutLogs).where(eq(workoutLogs.id, logId)));
}

/** Returns at most rowCount logs, newest first. */
export function listLatestWorkoutLogs(tx: Transaction, rowCount: number, rowOffset: number = 0): Promise<WorkoutLog[]> {
  const { date, id } = workoutLogs;
  return tx.select().from(workoutLogs).orderBy(desc(date), desc(id)).limit(rowCount).offset(rowOffset);
}

export function insertWorkoutLog(tx: Transaction, log: Omit<WorkoutLog, 'id'>): Promise<WorkoutLog | null> {
  return selectFirstRow(tx.insert(workoutLogs).values(log).returning());
}
