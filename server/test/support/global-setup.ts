import type { TestProject } from 'vitest/node';
import { parseEnvironment } from '../../src/config/environment.js';
import { prepareDatabase } from '../../src/database/prepare-database.js';

export default async function prepareTestDatabase(project: TestProject): Promise<void> {
  await prepareDatabase(parseEnvironment(project.config.env).DATABASE_URL);
}
