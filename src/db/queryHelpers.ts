import { between, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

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

/** Binds all rows as one JSON parameter, which is much faster than one parameter per value and has no count limit. */
export async function insertRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const rowValues = rows.map((row: Record<string, unknown>) =>
    columns.map(([name, column]) => (row[name] == null ? null : column.mapToDriverValue(row[name]))),
  );
  const selection = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));
  await tx.insert(table).select(sql`select ${selection} from json_each(${JSON.stringify(rowValues)})`);
}
