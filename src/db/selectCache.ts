import type { SqlConnection } from './sqlDriver';

const MAX_ENTRY_COUNT = 200;
const MAX_CACHED_ROW_COUNT = 200;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) ("\w+")/;

type ExecuteStatement = SqlConnection['executeStatement'];

/**
 * Wraps executeStatement so that a repeated select is answered from memory until one of its tables is written.
 * Every write reloads every screen, and each select costs three asynchronous calls into native code.
 * It relies on the database having one connection, and no triggers, views or cascading deletes.
 */
export function addSelectCache(executeStatement: ExecuteStatement): ExecuteStatement {
  const rowsByKey = new Map<string, Promise<unknown[][]>>();

  /** A statement that names no written table, such as a rollback or a migration, clears the cache. */
  function invalidateEntries(statement: string): void {
    const [, quotedTableName] = WRITTEN_TABLE_PATTERN.exec(statement) ?? [];
    for (const key of rowsByKey.keys()) {
      if (quotedTableName === undefined || key.includes(quotedTableName)) rowsByKey.delete(key);
    }
  }

  return async (statement, parameters) => {
    if (!statement.startsWith('select')) {
      if (statement !== 'begin' && statement !== 'commit') invalidateEntries(statement);
      return executeStatement(statement, parameters);
    }
    const key = statement + JSON.stringify(parameters);
    if (rowsByKey.size >= MAX_ENTRY_COUNT) rowsByKey.clear();
    // The promise is stored at once, so that a write also invalidates a select that is still running.
    const pendingRows = rowsByKey.get(key) ?? executeStatement(statement, parameters);
    rowsByKey.set(key, pendingRows);
    const rows = await pendingRows;
    if (rows.length > MAX_CACHED_ROW_COUNT) rowsByKey.delete(key);
    return rows;
  };
}
