import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createSerialQueue } from '@/utils/serialQueue';

import { MIGRATIONS } from './migrations.generated';
import { addSelectCache } from './selectCache';
import type { SqlConnection, SqlDriver } from './sqlDriver';

export type Transaction = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'>;

export interface Database {
  /** Runs work atomically. The first call opens and migrates the database. Calls must not be nested. */
  runTransaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Deletes the database. The next transaction creates an empty one. */
  erase(): Promise<void>;
}

interface OpenDatabase {
  connection: SqlConnection;
  orm: SqliteRemoteDatabase;
}

async function applyMigrations(tx: Transaction, migrations: typeof MIGRATIONS): Promise<void> {
  const [versionRow] = await tx.values<[number]>(sql`pragma user_version`);
  const schemaVersion = versionRow?.[0] ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(`Unsupported database schema version ${schemaVersion}; expected at most ${migrations.length}`);
  }
  if (schemaVersion === migrations.length) return;

  for (const statement of migrations.slice(schemaVersion).flat()) await tx.run(sql.raw(statement));
  await tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

async function openDatabase(driver: SqlDriver, migrations: typeof MIGRATIONS): Promise<OpenDatabase> {
  const connection = await driver.openConnection();
  const executeStatement = addSelectCache(connection.executeStatement);
  const orm = drizzle(async (statement, parameters) => ({
    rows: await executeStatement(statement, parameters),
  }));
  try {
    await orm.transaction((tx) => applyMigrations(tx, migrations));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return { connection, orm };
}

export function createDatabase(driver: SqlDriver, migrations: typeof MIGRATIONS = MIGRATIONS): Database {
  // SQLite rejects overlapping transactions on one connection.
  const enqueueTask = createSerialQueue();
  let database: OpenDatabase | null = null;

  return {
    runTransaction: (work) =>
      enqueueTask(async () => {
        const { orm } = (database ??= await openDatabase(driver, migrations));
        // Statements on orm join the connection's one open transaction, and prepared selects are cached per orm.
        return orm.transaction(() => work(orm));
      }),
    erase: () =>
      enqueueTask(async () => {
        await database?.connection.close();
        database = null;
        await driver.deleteDatabase();
      }),
  };
}
