import * as fc from 'fast-check';

import { listStageChanges } from '@/db/stageChangeRepository';
import { checkInArbitrary, PROPERTY_SEED } from '@test/arbitraries';
import { getDate } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { saveCheckIn } from '../today/saveCheckIn';
import { loadTodayOverview } from '../today/todayOverview';
import { recordWeight } from '../weight/recordWeight';

const TRANSITIONS_WITHOUT_GOAL_CHANGE = [
  'adaptation>activeLoss',
  'activeLoss>plateauReview',
  'plateauReview>activeLoss',
  'adaptation>maintenance',
  'activeLoss>maintenance',
  'plateauReview>maintenance',
];

const historyArbitrary = fc.record({
  premium: fc.boolean(),
  startWeightKg: fc.constantFrom(63.5, 66, 80, 240),
  dailyChangeKg: fc.constantFrom(0, 0, -0.05, -0.12, 0.02),
  opens: fc.array(
    fc.record({
      dayStep: fc.constantFrom(1, 1, 1, 1, 2, 3, 7, 12),
      noiseKg: fc.constantFrom(null, 0, 0, 0, 0.1, -0.1, 1.2),
      checkIn: checkInArbitrary,
    }),
    { minLength: 20, maxLength: 30 },
  ),
});

/** Returns, for each open, the state before it, at it, at a repeated open, and at the end of its day. */
async function replayHistory({ premium, startWeightKg, dailyChangeKg, opens }) {
  const services = await createOnboardedServices({ premium, startWeightKg });
  const days = [];
  let dayIndex = 0;
  for (const { dayStep, noiseKg, checkIn } of opens) {
    const before = days.at(-1)?.after ?? (await loadTodayOverview(services));
    dayIndex += dayStep;
    const date = getDate(dayIndex);
    services.setDateAndTime(date);
    const firstOpen = await loadTodayOverview(services);
    const secondOpen = await loadTodayOverview(services);
    const weightKg = startWeightKg + dailyChangeKg * dayIndex + noiseKg;
    if (noiseKg !== null) await recordWeight(services, { date, weightKg, isConfirmed: true });
    await saveCheckIn(services, { ...checkIn, date });
    days.push({ before, firstOpen, secondOpen, after: await loadTodayOverview(services) });
  }
  return { days, stageChanges: await services.database.runTransaction(listStageChanges) };
}

const days = [];
const stageChanges = [];

beforeAll(async () => {
  for (const history of fc.sample(historyArbitrary, { seed: PROPERTY_SEED, numRuns: 40 })) {
    const result = await replayHistory(history);
    days.push(...result.days);
    stageChanges.push(...result.stageChanges);
  }
});

it('covers all four stages with its sample', () => {
  expect(new Set(days.map((day) => day.after.plan.stage)).size).toBe(4);
});

it('makes only the allowed transitions', () => {
  for (const { fromStage, toStage } of stageChanges)
    expect(TRANSITIONS_WITHOUT_GOAL_CHANGE).toContain(`${fromStage}>${toStage}`);
});

it('computes every loss target between 0.25% and 0.75% of the trend, and at most 1 kg', () => {
  const recomputedStates = days
    .filter(({ before, firstOpen }) => firstOpen.plan.weeklyTargetKg !== before.plan.weeklyTargetKg)
    .map((day) => day.firstOpen);

  for (const { plan, trendKg } of recomputedStates) {
    expect(plan.weeklyTargetKg).toBeGreaterThanOrEqual(0.0025 * trendKg);
    expect(plan.weeklyTargetKg).toBeLessThanOrEqual(Math.min(0.0075 * trendKg, 1));
  }
});

it('never raises the rate', () => {
  for (const { before, after } of days)
    expect(after.plan.weeklyLossRate).toBeLessThanOrEqual(before.plan.weeklyLossRate);
});

it('keeps the target on a restart day, unless maintenance starts', () => {
  for (const { before, after } of days.filter((day) => day.after.dayPlan.isRestart)) {
    expect(after.plan.weeklyTargetKg).toBe(after.plan.stage === 'maintenance' ? 0 : before.plan.weeklyTargetKg);
  }
});

it('stays in maintenance while no goal is saved', () => {
  for (const { after } of days.filter((day) => day.before.plan.stage === 'maintenance')) {
    expect(after.plan.stage).toBe('maintenance');
  }
});

it('changes nothing on a second open', () => {
  for (const { firstOpen, secondOpen } of days) expect(secondOpen).toEqual(firstOpen);
});
