import { desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { WeightEntry, WeightEntryWithTrend } from '@/types/weight';

import type { Transaction } from './database';
import { defineSelect, matchDateRange, selectFirstRow } from './queryHelpers';
import { trendPoints, weightEntries } from './schema';

const ENTRY_ORDER = [weightEntries.date, weightEntries.createdAt, weightEntries.id];

export function findWeightEntry(tx: Transaction, entryId: number): Promise<WeightEntry | null> {
  return selectFirstRow(tx.select().from(weightEntries).where(eq(weightEntries.id, entryId)));
}

const selectFromDate = defineSelect((tx) =>
  tx
    .select()
    .from(weightEntries)
    .where(gte(weightEntries.date, sql.placeholder('startDate')))
    .orderBy(...ENTRY_ORDER),
);

/** Returns the entries on or after startDate, oldest first. */
export function listWeightEntriesFrom(tx: Transaction, startDate: LocalDate): Promise<WeightEntry[]> {
  return selectFromDate(tx, { startDate });
}

const selectInRange = defineSelect((tx) =>
  tx
    .select()
    .from(weightEntries)
    .where(matchDateRange(weightEntries.date))
    .orderBy(...ENTRY_ORDER),
);

/** Returns the entries in range, oldest first. */
export function listWeightEntries(tx: Transaction, range: DateRange): Promise<WeightEntry[]> {
  return selectInRange(tx, range);
}

const selectLatest = defineSelect((tx) =>
  tx
    .select({ ...getTableColumns(weightEntries), trendKg: trendPoints.trendKg })
    .from(weightEntries)
    .innerJoin(trendPoints, eq(trendPoints.date, weightEntries.date))
    .orderBy(...ENTRY_ORDER.map(desc))
    .limit(sql.placeholder('rowCount'))
    .offset(sql.placeholder('rowOffset')),
);

/** Returns at most rowCount entries, newest first. */
export function listLatestWeightEntries(
  tx: Transaction,
  rowCount: number,
  rowOffset: number = 0,
): Promise<WeightEntryWithTrend[]> {
  return selectLatest(tx, { rowCount, rowOffset });
}

/** Inserts entry when it has no id or an unused one. */
export async function upsertWeightEntry(tx: Transaction, entry: typeof weightEntries.$inferInsert): Promise<void> {
  await tx.insert(weightEntries).values(entry).onConflictDoUpdate({ target: weightEntries.id, set: entry });
}

export async function deleteWeightEntry(tx: Transaction, entryId: number): Promise<void> {
  await tx.delete(weightEntries).where(eq(weightEntries.id, entryId));
}
