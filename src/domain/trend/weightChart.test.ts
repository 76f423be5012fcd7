import { buildTrend, getDate, MONDAY } from '@test/builders';

import { buildChartRows, computeAxisBounds, getChartRange } from './weightChart';

function buildRows(points, todayIndex) {
  return buildChartRows(points, getChartRange('all', MONDAY, getDate(todayIndex)));
}

function listEntryPositions(rows) {
  return rows.filter((row) => row.weightKg !== null).map((row) => row.dayIndex);
}

it('spaces entries on days 1, 2 and 31 by date', () => {
  expect(listEntryPositions(buildRows(buildTrend({ 0: 80, 1: 80, 30: 79 }), 30))).toEqual([0, 1, 30]);
});

it('has no rows without an entry', () => {
  expect(buildRows([], 0)).toEqual([]);
});

it('plots one entry as one point at the end of a week', () => {
  expect(listEntryPositions(buildRows(buildTrend([80]), 0))).toEqual([6]);
});

it('plots three equal entries as a level trend', () => {
  expect(buildRows(buildTrend([80, 80, 80]), 2).flatMap((row) => row.trendKg ?? [])).toEqual([80, 80, 80]);
});

it('plots no value on the 21 days after the last entry', () => {
  const laterValues = buildRows(buildTrend([80]), 21)
    .slice(1)
    .flatMap((row) => [row.weightKg, row.trendKg]);

  expect(new Set(laterValues)).toEqual(new Set([null]));
});

it('gives equal values an axis with a height', () => {
  expect(computeAxisBounds([80, 80, 80])).toEqual([78, 82]);
});
