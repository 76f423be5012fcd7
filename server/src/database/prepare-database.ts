import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { DataSource } from 'typeorm';
import { createDataSourceOptions, DATABASE_TIMEOUT_MS } from './data-source-options.js';

const MISSING_DATABASE_SQLSTATE = '3D000';

/** Creates the database of databaseUrl if it is missing, then runs the pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) {
    await createDatabase(databaseUrl);
  }
  await runMigrations(databaseUrl);
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE) {
      return false;
    }
    throw error;
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';

  const client = await connectClient(maintenanceUrl.href);
  try {
    await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}

async function connectClient(connectionString: string): Promise<Client> {
  const client = new Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  await client.connect();
  return client;
}
