import { loadEnvironment } from '../src/config/environment.js';
import { prepareDatabase } from '../src/database/prepare-database.js';

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

try {
  await prepareDatabase(loadEnvironment().DATABASE_URL);
} catch (error) {
  console.error(
    `Cannot prepare the database (${describeError(error)}). ` +
      'Check that PostgreSQL is running and that DATABASE_URL, in the environment or server/.env, points to it.',
  );
  process.exitCode = 1;
}
