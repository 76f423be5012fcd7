import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver } from '@/db/sqlDriver';

/** Real SQLite in memory, for Node. Its data outlives a connection, as a file would. */
export function createMemorySqlDriver(): SqlDriver {
  let storedDatabase: Database | null = null;

  return {
    async openConnection() {
      const sqlite = await initSqlJs();
      const database = (storedDatabase ??= new sqlite.Database());
      return {
        executeStatement: async (statement, parameters) => database.exec(statement, parameters)[0]?.values ?? [],
        close: () => Promise.resolve(),
      };
    },
    async deleteDatabase() {
      storedDatabase?.close();
      storedDatabase = null;
    },
  };
}
