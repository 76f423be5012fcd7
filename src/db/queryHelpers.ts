import { between, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '@/types/calendar';

import type { Transaction } from './database';

// Keeps the widest table under SQLite's limit of 32,766 parameters per statement.
const INSERT_BATCH_ROW_COUNT = 500;

export async function selectFirstRow<T>(query: PromiseLike<T[]>): Promise<T | null> {
  return (await query)[0] ?? null;
}

export function matchDateRange(column: SQLiteColumn, { startDate, endDate }: DateRange): SQL {
  return between(column, startDate, endDate);
}

export async function insertRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_ROW_COUNT) {
    await tx.insert(table).values(rows.slice(startIndex, startIndex + INSERT_BATCH_ROW_COUNT));
  }
}
