import { buildTrend, getDate } from '@test/builders';

import { computeWeightTrend, getTrendOnDate, isFarFromTrend } from './weightTrend';

it('applies alpha 0.25 to daily entries, seeded with the first', () => {
  expect(buildTrend([80, 79, 79]).map((point) => point.trendKg)).toEqual([80, 79.75, 79.5625]);
});

it('interpolates over days without an entry', () => {
  expect(buildTrend({ 0: 80, 7: 79 })[1].trendKg).toBeCloseTo(79.3714, 4);
});

it('gives the same points from a seed as from the whole history', () => {
  const points = buildTrend({ 0: 80, 2: 81, 9: 79, 10: 78 });

  expect(computeWeightTrend(points.slice(2), points[1])).toEqual(points.slice(2));
});

it('does not extend the trend past the last entry', () => {
  expect(getTrendOnDate(buildTrend([80, 79]), getDate(30))).toBe(79.75);
});

it.each([
  [67.4, false],
  [67.5, true],
  [61.3, true],
])('with a trend of 64.4 kg, isFarFromTrend for %d kg is %s', (weightKg, expected) => {
  expect(isFarFromTrend({ date: getDate(1), weightKg }, buildTrend([64.4]))).toBe(expected);
});
