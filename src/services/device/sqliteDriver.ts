import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlDriver, SqlValue } from '@/db/database';

import { ensurePrivateDirectory } from './privateDirectory';

export const DATABASE_NAME = 'evenday.db';
const DATABASE_DIRECTORY_NAME = 'database';

async function executeStatement(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

/** Without directoryUri, the database is in expo-sqlite's default directory. */
export async function openSqliteConnection(directoryUri?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, {}, directoryUri);
  return {
    executeStatement: (source, parameters) => executeStatement(database, source, parameters),
    close: () => database.closeAsync(),
  };
}

export const sqliteDriver: SqlDriver = {
  openConnection: async () => openSqliteConnection(ensurePrivateDirectory(DATABASE_DIRECTORY_NAME).uri),
  // Deleting the directory also removes the -journal, -wal and -shm files.
  deleteDatabase: async () => ensurePrivateDirectory(DATABASE_DIRECTORY_NAME).delete(),
};
