import { buildDailyTrend, buildTrend, getDate } from '@test/builders';

import { computeFourWeekTrend } from './trendDirection';

it.each([
  [-0.15, 'fallingFast'],
  [-0.05, 'falling'],
  [0, 'level'],
  [0.05, 'rising'],
])('classifies a daily change of %d kg as %s', (dailyChangeKg, expectedDirection) => {
  const points = buildDailyTrend(29, (dayIndex) => 80 + dailyChangeKg * dayIndex);

  expect(computeFourWeekTrend(points, getDate(28)).direction).toBe(expectedDirection);
});

it('returns null with less than 28 days of trend', () => {
  expect(
    computeFourWeekTrend(
      buildDailyTrend(28, () => 80),
      getDate(27),
    ),
  ).toBeNull();
});

it('returns null when the last weigh-in is over 14 days old', () => {
  expect(
    computeFourWeekTrend(
      buildDailyTrend(29, () => 80),
      getDate(43),
    ),
  ).toBeNull();
});

it('does not call a trend level across 90 days without an entry', () => {
  expect(computeFourWeekTrend(buildTrend({ 0: 80, 90: 80.1 }), getDate(90))).toBeNull();
});
