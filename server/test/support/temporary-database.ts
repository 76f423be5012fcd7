import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { parseEnvironment } from '../../src/config/environment.js';
import { prepareDatabase } from '../../src/database/prepare-database.js';

const { DATABASE_URL } = parseEnvironment(process.env);

export interface TemporaryDatabase {
  url: string;
  /** Terminates the open connections and refuses new ones. */
  startOutage(): Promise<void>;
  endOutage(): Promise<void>;
  drop(): Promise<void>;
}

/** Creates a migrated database for tests that would disturb the other users of the test database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `evenday_temporary_${randomBytes(4).toString('hex')}`;
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  await prepareDatabase(url.href);

  return {
    url: url.href,
    startOutage: async () => {
      await executeStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await executeStatement(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    },
    endOutage: () => executeStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => executeStatement(`DROP DATABASE ${name}`),
  };
}

async function executeStatement(statement: string): Promise<void> {
  const client = new Client(DATABASE_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
