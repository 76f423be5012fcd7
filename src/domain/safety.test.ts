import { buildDailyTrend, buildTrend, getDate } from '@test/builders';

import { findSafetyConcern } from './safety';

it('reports a trend under BMI 18.5', () => {
  expect(findSafetyConcern(buildTrend([50]), 165, getDate(0))).toBe('lowWeight');
});

it('reports a loss above 1.5% a week for three weeks', () => {
  const points = buildDailyTrend(28, (dayIndex) => 80 - 0.2 * dayIndex);

  expect(findSafetyConcern(points, 165, getDate(27))).toBe('rapidLoss');
});

it('reports nothing after two fast weeks', () => {
  const points = buildDailyTrend(28, (dayIndex) => 80 - 0.3 * Math.max(0, dayIndex - 13));

  expect(findSafetyConcern(points, 165, getDate(27))).toBeNull();
});
