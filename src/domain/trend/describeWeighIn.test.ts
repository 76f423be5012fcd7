import { buildDailyTrend, buildTrend } from '@test/builders';

import { describeWeighIn } from './describeWeighIn';

const FALLING_POINTS = buildDailyTrend(40, (dayIndex) => 80 - 0.05 * dayIndex);

function describeLastEntry(points, overrides = {}) {
  return describeWeighIn({
    entry: points.at(-1),
    points,
    stage: 'activeLoss',
    units: 'kg',
    isWaterRetentionLikely: false,
    ...overrides,
  });
}

it('calls a small rise an ordinary fluctuation', () => {
  expect(describeLastEntry(buildTrend([80, 80.6]))).toMatch(/ordinary fluctuation/);
});

it('explains a rise around a period as likely water', () => {
  expect(describeLastEntry(buildTrend([80, 80.6]), { isWaterRetentionLikely: true })).toMatch(/likely water/);
});

it('states the four-week loss', () => {
  expect(describeLastEntry(FALLING_POINTS)).toMatch(/down 1.4 kg over four weeks/);
});

it('states no loss in maintenance', () => {
  expect(describeLastEntry(FALLING_POINTS, { stage: 'maintenance' })).not.toMatch(/down/);
});

it('makes no comparison after a long gap', () => {
  expect(describeLastEntry(buildTrend({ 0: 80, 60: 86 }))).toMatch(/fresh starting point/);
});
