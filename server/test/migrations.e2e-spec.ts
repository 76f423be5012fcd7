import { randomBytes } from 'node:crypto';
import { DataSource } from 'typeorm';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { parseEnvironment } from '../src/config/environment.js';
import { createDataSourceOptions } from '../src/database/data-source-options.js';
import { prepareDatabase } from '../src/database/prepare-database.js';

const { DATABASE_URL } = parseEnvironment(process.env);

function openDataSource(databaseUrl: string): Promise<DataSource> {
  return new DataSource(createDataSourceOptions(databaseUrl)).initialize();
}

describe('prepareDatabase on a missing database', () => {
  const databaseName = `evenday_migrations_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = databaseName;
  let dataSource: DataSource;

  beforeEach(async () => {
    await prepareDatabase(databaseUrl.href);
    dataSource = await openDataSource(databaseUrl.href);
  });

  afterEach(async () => {
    await dataSource.destroy();
    const testDataSource = await new DataSource({ type: 'postgres', url: DATABASE_URL }).initialize();
    await testDataSource.query(`DROP DATABASE ${databaseName}`);
    await testDataSource.destroy();
  });

  it('creates a schema that matches the entities', async () => {
    const pendingChanges = await dataSource.driver.createSchemaBuilder().log();

    expect(pendingChanges.upQueries).toEqual([]);
  });

  it('applies each migration once when it runs twice', async () => {
    await prepareDatabase(databaseUrl.href);

    expect(await dataSource.query('SELECT name FROM migrations')).toHaveLength(dataSource.migrations.length);
  });

  it('applies migrations that can be reverted and reapplied', async () => {
    const migrationCount = dataSource.migrations.length;
    for (let index = 0; index < migrationCount; index++) {
      await dataSource.undoLastMigration();
    }

    expect(await dataSource.runMigrations()).toHaveLength(migrationCount);
  });
});
