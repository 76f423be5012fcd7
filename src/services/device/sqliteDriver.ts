import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/db/database';

const DATABASE_NAME = 'evenday.db';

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

/** Without directoryPath, the database is in expo-sqlite's default directory. */
export function createSqliteDriver(directoryPath?: string): SqlDriver {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(DATABASE_NAME, {}, directoryPath);
      return {
        executeStatement: (source, parameters) => executeStatement(database, source, parameters),
        close: () => database.closeAsync(),
      };
    },
    deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME, directoryPath),
  };
}
