import { between, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

// Keeps the widest table under SQLite's limit of 32,766 parameters per statement.
const INSERT_BATCH_ROW_COUNT = 500;

interface PreparedSelect<Row> {
  all(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/**
 * Returns a function that runs a select with values for its `sql.placeholder`s. The SQL is built once per connection,
 * because building it takes longer than running it.
 */
export function defineSelect<Row>(
  buildSelect: (tx: Transaction) => { prepare(): PreparedSelect<Row> },
): (tx: Transaction, placeholderValues?: object) => Promise<Row[]> {
  const preparedSelects = new WeakMap<Transaction, PreparedSelect<Row>>();
  return (tx, placeholderValues) => {
    const preparedSelect = preparedSelects.get(tx) ?? buildSelect(tx).prepare();
    preparedSelects.set(tx, preparedSelect);
    return preparedSelect.all({ ...placeholderValues });
  };
}

export async function selectFirstRow<T>(query: PromiseLike<T[]>): Promise<T | null> {
  return (await query)[0] ?? null;
}

/** Its placeholders are the fields of a DateRange. */
export function matchDateRange(column: SQLiteColumn): SQL {
  return between(column, sql.placeholder('startDate'), sql.placeholder('endDate'));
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
