import { desc, eq, sql } from 'drizzle-orm';

import type { WorkoutLog } from '@/types/workout';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { workoutLogs } from './schema';

export function findWorkoutLog(tx: Transaction, logId: number): Promise<WorkoutLog | null> {
  return selectFirstRow(tx.select().from(workoutLogs).where(eq(workoutLogs.id, logId)));
}

const selectLatest = defineSelect((tx) =>
  tx
    .select()
    .from(workoutLogs)
    .orderBy(desc(workoutLogs.date), desc(workoutLogs.id))
    .limit(sql.placeholder('rowCount'))
    .offset(sql.placeholder('rowOffset')),
);

/** Returns at most rowCount logs, newest first. */
export function listLatestWorkoutLogs(tx: Transaction, rowCount: number, rowOffset: number = 0): Promise<WorkoutLog[]> {
  return selectLatest(tx, { rowCount, rowOffset });
}

export function insertWorkoutLog(tx: Transaction, log: Omit<WorkoutLog, 'id'>): Promise<WorkoutLog | null> {
  return selectFirstRow(tx.insert(workoutLogs).values(log).returning());
}
