import { desc, gte, lt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';

import type { Transaction } from './database';
import { defineSelect, insertRows, matchDateRange, selectFirstRow } from './queryHelpers';
import { trendPoints } from './schema';

const selectLatest = defineSelect((tx) =>
  tx.select().from(trendPoints).orderBy(desc(trendPoints.date)).limit(sql.placeholder('pointCount')),
);

/** Returns the last pointCount points, oldest first. */
export async function listLatestTrendPoints(tx: Transaction, pointCount: number): Promise<TrendPoint[]> {
  return (await selectLatest(tx, { pointCount })).reverse();
}

const selectLastBefore = defineSelect((tx) =>
  tx
    .select()
    .from(trendPoints)
    .where(lt(trendPoints.date, sql.placeholder('date')))
    .orderBy(desc(trendPoints.date))
    .limit(1),
);

export function findTrendPointBefore(tx: Transaction, date: LocalDate): Promise<TrendPoint | null> {
  return selectFirstRow(selectLastBefore(tx, { date }));
}

const selectFirstFrom = defineSelect((tx) =>
  tx
    .select()
    .from(trendPoints)
    .where(gte(trendPoints.date, sql.placeholder('startDate')))
    .orderBy(trendPoints.date)
    .limit(1),
);

/** Returns the first point on or after startDate. */
export function findFirstTrendPoint(tx: Transaction, startDate: LocalDate): Promise<TrendPoint | null> {
  return selectFirstRow(selectFirstFrom(tx, { startDate }));
}

const selectSample = defineSelect((tx) => {
  const { date, weightKg, trendKg } = trendPoints;
  const dayIndex = sql`julianday(${date}) - julianday(${sql.placeholder('startDate')})`;
  // With max() in the select list, SQLite takes the other columns from the row that holds the maximum.
  const lastDate = sql<LocalDate>`max(${date})`;
  return tx
    .select({ date: lastDate, weightKg, trendKg })
    .from(trendPoints)
    .where(matchDateRange(date))
    .groupBy(sql`cast((${dayIndex}) / ${sql.placeholder('bucketDays')} as integer)`)
    .orderBy(lastDate);
});

/** Returns the last point of each run of bucketDays days in range, oldest first. */
export function sampleTrendPoints(tx: Transaction, range: DateRange, bucketDays: number): Promise<TrendPoint[]> {
  return selectSample(tx, { ...range, bucketDays });
}

export async function replaceTrendPointsFrom(
  tx: Transaction,
  startDate: LocalDate,
  points: readonly TrendPoint[],
): Promise<void> {
  await tx.delete(trendPoints).where(gte(trendPoints.date, startDate));
  await insertRows(tx, trendPoints, points);
}
