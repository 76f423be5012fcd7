import { sql } from 'drizzle-orm';

import { createMemorySqlDriver } from '../../dev/fakes/memorySqlDriver';

import { createDatabase } from './database';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('first')"];

function listNotes(database) {
  return database.runTransaction((tx) => tx.values(sql`select * from notes`));
}

async function createMigratedDriver(migrations) {
  const driver = createMemorySqlDriver();
  await listNotes(createDatabase(driver, migrations));
  return driver;
}

it('applies only the migrations that follow the stored version', async () => {
  const driver = await createMigratedDriver([FIRST_MIGRATION]);

  const database = createDatabase(driver, [FIRST_MIGRATION, ['alter table notes add rank integer default 7']]);

  expect(await listNotes(database)).toEqual([['first', 7]]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const driver = await createMigratedDriver([FIRST_MIGRATION]);
  const database = createDatabase(driver, [FIRST_MIGRATION, ['delete from notes', 'invalid statement']]);

  await expect(listNotes(database)).rejects.toThrow('invalid statement');

  expect(await listNotes(createDatabase(driver, [FIRST_MIGRATION]))).toEqual([['first']]);
});

it('rejects a database that a newer version has migrated', async () => {
  const driver = await createMigratedDriver([FIRST_MIGRATION, []]);

  await expect(listNotes(createDatabase(driver, [FIRST_MIGRATION]))).rejects.toThrow('schema version 2');
});

it('rolls back a transaction that throws', async () => {
  const database = createDatabase(createMemorySqlDriver(), [FIRST_MIGRATION]);

  const result = database.runTransaction(async (tx) => {
    await tx.run(sql`delete from notes`);
    throw new Error('interrupted');
  });

  await expect(result).rejects.toThrow('interrupted');
  expect(await listNotes(database)).toEqual([['first']]);
});

it('serialises overlapping transactions', async () => {
  const database = createDatabase(createMemorySqlDriver(), [FIRST_MIGRATION]);
  const insertNote = () => database.runTransaction((tx) => tx.run(sql`insert into notes values ('later')`));

  await Promise.all([insertNote(), insertNote()]);

  expect(await listNotes(database)).toHaveLength(3);
});
