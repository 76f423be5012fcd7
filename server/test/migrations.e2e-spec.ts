import { DataSource } from 'typeorm';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDataSourceOptions } from '../src/database/data-source-options.js';
import { prepareDatabase } from '../src/database/prepare-database.js';
import { createTemporaryDatabase, type TemporaryDatabase } from './support/temporary-database.js';

describe('prepareDatabase on a missing database', () => {
  let database: TemporaryDatabase;
  let dataSource: DataSource;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    dataSource = await new DataSource(createDataSourceOptions(database.url)).initialize();
  });

  afterEach(async () => {
    await dataSource.destroy();
    await database.drop();
  });

  it('creates a schema that matches the entities', async () => {
    const pendingChanges = await dataSource.driver.createSchemaBuilder().log();

    expect(pendingChanges.upQueries).toEqual([]);
  });

  it('applies each migration once when it runs twice', async () => {
    await prepareDatabase(database.url);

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
