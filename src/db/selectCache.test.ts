import { addSelectCache } from './selectCache';

const SELECT = 'select "date" from "checkIns" where "date" = ?';

async function countSelects(runBetweenSelects) {
  const executeStatement = jest.fn(async () => []);
  const executeCached = addSelectCache(executeStatement);
  await Promise.all([executeCached(SELECT, ['2027-01-04']), runBetweenSelects(executeCached)]);
  await executeCached(SELECT, ['2027-01-04']);
  return executeStatement.mock.calls.filter(([statement]) => statement === SELECT).length;
}

it.each(['commit', 'begin', 'update "plans" set "stage" = ?'])(
  'answers a repeated select from memory after %s',
  async (statement) => {
    expect(await countSelects((executeCached) => executeCached(statement, []))).toBe(1);
  },
);

it.each([
  'insert into "checkIns" values (?)',
  'update "checkIns" set "hunger" = ?',
  'delete from "checkIns"',
  'rollback',
])('runs a repeated select again after %s', async (statement) => {
  expect(await countSelects((executeCached) => executeCached(statement, []))).toBe(2);
});

it('runs a select with other parameters', async () => {
  expect(await countSelects((executeCached) => executeCached(SELECT, ['2027-01-05']))).toBe(2);
});
