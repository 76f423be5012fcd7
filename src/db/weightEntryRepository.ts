import { desc, eq, getTableColumns, gte } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { WeightEntry, WeightEntryWithTrend } from '@/types/weight';

import type { Transaction } from './database';
import { matchDateRange, selectFirstRow } from './queryHelpers';
import { trendPoints, weightEntries } from './schema';

const ENTRY_ORDER = [weightEntries.date, weightEntries.createdAt, weightEntries.id];

export function findWeightEntry(tx: Transaction, entryId: number): Promise<WeightEntry | null> {
  return selectFirstRow(tx.select().from(weightEntries).where(eq(weightEntries.id, entryId)));
}

/** Returns the entries on or after startDate, oldest first. */
export function listWeightEntriesFrom(tx: Transaction, startDate: LocalDate): Promise<WeightEntry[]> {
  return tx
    .select()
    .from(weightEntries)
    .where(gte(weightEntries.date, startDate))
    .orderBy(...ENTRY_ORDER);
}

/** Returns the entries in range, oldest first. */
export function listWeightEntries(tx: Transaction, range: DateRange): Promise<WeightEntry[]> {
  return tx
    .select()
    .from(weightEntries)
    .where(matchDateRange(weightEntries.date, range))
    .orderBy(...ENTRY_ORDER);
}

/** Returns at most rowCount entries, newest first. */
export function listLatestWeightEntries(
  tx: Transaction,
  rowCount: number,
  rowOffset: number = 0,
): Promise<WeightEntryWithTrend[]> {
  return tx
    .select({ ...getTableColumns(weightEntries), trendKg: trendPoints.trendKg })
    .from(weightEntries)
    .innerJoin(trendPoints, eq(trendPoints.date, weightEntries.date))
    .orderBy(...ENTRY_ORDER.map(desc))
    .limit(rowCount)
    .offset(rowOffset);
}

/** Inserts entry when it has no id or an unused one. */
export async function upsertWeightEntry(tx: Transaction, entry: typeof weightEntries.$inferInsert): Promise<void> {
  await tx.insert(weightEntries).values(entry).onConflictDoUpdate({ target: weightEntries.id, set: entry });
}

export async function deleteWeightEntry(tx: Transaction, entryId: number): Promise<void> {
  await tx.delete(weightEntries).where(eq(weightEntries.id, entryId));
}
