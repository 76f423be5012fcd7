import { PROPERTY_SEED } from '@test/arbitraries';
import { buildDailyTrend, buildTrend, getDate, MONDAY } from '@test/builders';

import { simulatePlateauDays } from '../../../dev/simulation/plateauSimulation';

import { isPlateau } from './plateau';

it('finds a plateau after 21 level days of active loss', () => {
  expect(
    isPlateau(
      buildDailyTrend(22, () => 80),
      MONDAY,
    ),
  ).toBe(true);
});

it('finds no plateau 20 days after active loss started', () => {
  expect(
    isPlateau(
      buildDailyTrend(22, () => 80),
      getDate(1),
    ),
  ).toBe(false);
});

it('finds a plateau for a weekly weigher', () => {
  expect(isPlateau(buildTrend({ 0: 80, 7: 80, 14: 80.1, 21: 80 }), MONDAY)).toBe(true);
});

it('finds no plateau across 21 days without an entry', () => {
  expect(isPlateau(buildTrend({ 0: 80, 22: 80 }), MONDAY)).toBe(false);
});

it('finds no plateau when one high reading matches the trend of 21 days before', () => {
  const points = buildDailyTrend(41, (dayIndex) => 80 - 0.03 * dayIndex + (dayIndex === 40 ? 2.4 : 0));

  expect(isPlateau(points, MONDAY)).toBe(false);
});

it('names a plateau for at most 5% of noisy daily weighers who lose 0.4 kg a week', () => {
  expect(simulatePlateauDays(0.4, 300, PROPERTY_SEED).length / 300).toBeLessThanOrEqual(0.05);
});

it('names a plateau for at least 95% of noisy daily weighers whose weight is level', () => {
  expect(simulatePlateauDays(0, 300, PROPERTY_SEED).length / 300).toBeGreaterThanOrEqual(0.95);
});
