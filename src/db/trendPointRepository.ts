import { desc, gte, lt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';

import type { Transaction } from './database';
import { insertRows, matchDateRange, selectFirstRow } from './queryHelpers';
import { trendPoints } from './schema';

/** Returns the last pointCount points, oldest first. */
export async function listLatestTrendPoints(tx: Transaction, pointCount: number): Promise<TrendPoint[]> {
  return (await tx.select().from(trendPoints).orderBy(desc(trendPoints.date)).limit(pointCount)).reverse();
}

export function findTrendPointBefore(tx: Transaction, date: LocalDate): Promise<TrendPoint | null> {
  return selectFirstRow(
    tx.select().from(trendPoints).where(lt(trendPoints.date, date)).orderBy(desc(trendPoints.date)).limit(1),
  );
}

/** Returns the first point on or after startDate, or the first of all points without startDate. */
export function findFirstTrendPoint(tx: Transaction, startDate?: LocalDate): Promise<TrendPoint | null> {
  const condition = startDate === undefined ? undefined : gte(trendPoints.date, startDate);
  return selectFirstRow(tx.select().from(trendPoints).where(condition).orderBy(trendPoints.date).limit(1));
}

/** Returns the last point of each run of bucketDays days in range, oldest first. */
export function sampleTrendPoints(tx: Transaction, range: DateRange, bucketDays: number): Promise<TrendPoint[]> {
  const { date, weightKg, trendKg } = trendPoints;
  // With max() in the select list, SQLite takes the other columns from the row that holds the maximum.
  const lastDate = sql<LocalDate>`max(${date})`;
  return tx
    .select({ date: lastDate, weightKg, trendKg })
    .from(trendPoints)
    .where(matchDateRange(date, range))
    .groupBy(sql`cast((julianday(${date}) - julianday(${range.startDate})) / ${bucketDays} as integer)`)
    .orderBy(lastDate);
}

export async function replaceTrendPointsFrom(
  tx: Transaction,
  startDate: LocalDate,
  points: readonly TrendPoint[],
): Promise<void> {
  await tx.delete(trendPoints).where(gte(trendPoints.date, startDate));
  await insertRows(tx, trendPoints, points);
}
