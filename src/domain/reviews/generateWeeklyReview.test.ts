import { resolveWeightPlaceholders } from '@/utils/units';
import {
  buildActivitySummary,
  buildDailyTrend,
  buildPlan,
  buildProfile,
  buildTrend,
  FREE_ACCESS,
  getDate,
  PREMIUM_ACCESS,
} from '@test/builders';

import { generateWeeklyReview } from './generateWeeklyReview';

const PLATEAU_CHANGE = { weeklyFocusId: 'walking', finding: 'Movement has the most room to grow.' };

function buildLoss(weeklyLossKg) {
  return buildDailyTrend(42, (dayIndex) => 80 - (weeklyLossKg * dayIndex) / 7);
}

function generateReview({ summary = {}, ...overrides } = {}) {
  return generateWeeklyReview({
    weekStart: getDate(35),
    plan: buildPlan({ stage: 'activeLoss', currentDate: getDate(42), weeklyTargetKg: 0.4 }),
    points: buildLoss(0.4),
    summary: buildActivitySummary(summary),
    stageChange: null,
    plateauChange: null,
    previousFocusId: null,
    followsMaintenance: false,
    isApplicable: true,
    profile: buildProfile(),
    access: PREMIUM_ACCESS,
    ...overrides,
  });
}

it.each([
  ['eatMore', { points: buildLoss(1), plateauChange: PLATEAU_CHANGE }],
  ['plateauEnded', { plateauChange: PLATEAU_CHANGE, summary: { avgSleep: 6 } }],
  ['eatMore', { profile: buildProfile({ heightCm: 210 }), summary: { avgSleep: 6 } }],
  ['sleepFocus', { summary: { avgSleep: 6.4, avgHunger: 4 } }],
  ['fillingMeals', { summary: { avgSleep: 6.5, avgHunger: 3.8, avgEnergy: 2 } }],
  ['reducedWeek', { summary: { avgEnergy: 2.4 }, points: buildLoss(0) }],
  ['reducedWeek', { summary: { adherencePct: 43 } }],
  ['behaviourChange', { summary: { avgEnergy: 2.5, adherencePct: 50 }, points: buildLoss(0.15) }],
  ['behaviourChange', { points: buildLoss(-0.2) }],
  ['keepGoing', { points: buildLoss(0), followsMaintenance: true }],
  ['keepGoing', { summary: { avgSleep: null, avgHunger: null, avgEnergy: null } }],
])('selects %s before any later rule (case %#)', (expectedKind, overrides) => {
  expect(generateReview(overrides).review.adjustmentKind).toBe(expectedKind);
});

it('decides on the 28-day change when the week itself shows a gain', () => {
  const points = buildDailyTrend(42, (dayIndex) => 80 - 0.06 * dayIndex + (dayIndex > 36 ? 0.8 : 0));

  const { review } = generateReview({ points });

  expect(review.trendDeltaKg).toBeGreaterThan(0);
  expect(review.adjustmentKind).toBe('keepGoing');
});

it('selects a behaviour change that differs from the last one', () => {
  const previousFocusId = generateReview({ points: buildLoss(0) }).review.weeklyFocusId;

  expect(generateReview({ points: buildLoss(0), previousFocusId }).review.weeklyFocusId).not.toBe(previousFocusId);
});

it.each([
  ['premium', 0.004, PREMIUM_ACCESS],
  ['the free tier', 0.005, FREE_ACCESS],
])('after rapid loss on %s, the rate is %d', (_tier, expectedRate, access) => {
  expect(generateReview({ points: buildLoss(1), access }).weeklyLossRate).toBe(expectedRate);
});

it('explains with the user’s own figures', () => {
  expect(resolveWeightPlaceholders(generateReview().review.explanation, 'kg')).toMatch(/down 1.6 kg.*5 of 6 days/);
});

it('has no trend change for a week without an entry', () => {
  expect(generateReview({ points: buildDailyTrend(35, () => 80) }).review.trendDeltaKg).toBeNull();
});

it('measures a whole week for a user who weighs in on Mondays', () => {
  const points = buildTrend({ 21: 80, 28: 79.5, 35: 79 });

  expect(generateReview({ points }).review.trendDeltaKg).toBeCloseTo(-0.5, 1);
});
