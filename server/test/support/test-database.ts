import { loadEnvironment } from '../../src/config/environment.js';

/** Returns DATABASE_URL with `_test` appended to its database name. */
export function getTestDatabaseUrl(): string {
  const databaseUrl = new URL(loadEnvironment().DATABASE_URL);
  databaseUrl.pathname += '_test';
  return databaseUrl.href;
}
