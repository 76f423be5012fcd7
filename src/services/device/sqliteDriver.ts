import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlDriver, SqlValue } from '@/db/sqlDriver';

import { ensurePrivateDirectory } from './privateDirectory';

export const DATABASE_NAME = 'evenday.db';
const DATABASE_DIRECTORY_NAME = 'database';

/** Without directoryUri, the database is in expo-sqlite's default directory. */
export async function openSqliteConnection(directoryUri?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, {}, directoryUri);
  // The app has one connection. With a write-ahead log, a commit synchronises one file once.
  await database.execAsync('pragma locking_mode = exclusive; pragma journal_mode = wal');

  // Prepared statements are reused, and closing the database finalises them. One that is running is not in the pool.
  const statementPools = new Map<string, SQLiteStatement[]>();

  async function executeStatement(source: string, parameters: SqlValue[]): Promise<unknown[][]> {
    const statementPool = statementPools.get(source) ?? [];
    statementPools.set(source, statementPool);
    const statement = statementPool.pop() ?? (await database.prepareAsync(source));
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } finally {
      statementPool.push(statement);
    }
  }

  return { executeStatement, close: () => database.closeAsync() };
}

export const sqliteDriver: SqlDriver = {
  openConnection: async () => openSqliteConnection(ensurePrivateDirectory(DATABASE_DIRECTORY_NAME).uri),
  // Deleting the directory also removes the -journal, -wal and -shm files.
  deleteDatabase: async () => ensurePrivateDirectory(DATABASE_DIRECTORY_NAME).delete(),
};
