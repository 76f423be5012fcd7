import { buildCheckIn, buildDays, buildScenario, getDate, MONDAY } from '@test/builders';
import { createServicesWithHistory } from '@test/testServices';

import { purchaseSubscription } from '../subscription';
import { loadTodayOverview } from '../today/todayOverview';
import { loadWeightEntryPage } from '../weight/progressOverview';
import { recordWeight } from '../weight/recordWeight';

import { loadReviewPage } from './loadReviews';

/** Replays one week and the following Monday. */
function replayFirstWeek(day, options = {}) {
  return createServicesWithHistory(
    buildScenario(
      buildDays(8, () => ({ weightKg: 80, completePriority: true, ...day })),
      options,
    ),
  );
}

it('makes the adjustment the focus of the following week', async () => {
  const services = await replayFirstWeek({ checkIn: buildCheckIn({ sleepHours: 6 }) });

  expect((await loadTodayOverview(services)).dayPlan.weeklyFocusId).toBe('sleep');
});

it('follows the stage’s weekly focuses on the free tier', async () => {
  const services = await replayFirstWeek({ checkIn: buildCheckIn({ sleepHours: 6 }) }, { premium: false });

  expect((await loadTodayOverview(services)).dayPlan.weeklyFocusId).toBe('easyMovement');
});

it('plans one session fewer after a week of low adherence', async () => {
  const services = await replayFirstWeek({ completePriority: false });

  expect((await loadTodayOverview(services)).plan.sessionsPerWeek).toBe(2);
});

it('generates no review with fewer than three entries', async () => {
  expect(await loadReviewPage(await replayFirstWeek({ weightKg: undefined }), 0)).toEqual([]);
});

describe('a partly opened week that two unopened weeks follow', () => {
  const scenario = buildScenario([
    { date: MONDAY, completePriority: true, checkIn: buildCheckIn({ hunger: 5 }) },
    { date: getDate(1), weightKg: 80, completePriority: true },
    { date: getDate(4), weightKg: 80 },
    { date: getDate(22) },
  ]);

  it('is the only week with a review', async () => {
    expect(await loadReviewPage(await createServicesWithHistory(scenario), 0)).toMatchObject([{ weekStart: MONDAY }]);
  });

  it('measures adherence against opened days', async () => {
    const [review] = await loadReviewPage(await createServicesWithHistory(scenario), 0);

    expect(review).toMatchObject({ completedPriorityCount: 2, openedDayCount: 3, adherencePct: 67 });
  });

  it('averages saved check-ins only', async () => {
    const [review] = await loadReviewPage(await createServicesWithHistory(scenario), 0);

    expect(review.avgHunger).toBe(5);
  });
});

it('keeps a past review when one of its entries is edited', async () => {
  const services = await replayFirstWeek({});
  const reviews = await loadReviewPage(services, 0);
  const { id, date } = (await loadWeightEntryPage(services, 0))[1];

  await recordWeight(services, { entryId: id, date, weightKg: 78, isConfirmed: true });

  expect(await loadReviewPage(services, 0)).toEqual(reviews);
});

it.each([
  ['months later', [...buildDays(4, () => ({ weightKg: 80 })), { date: getDate(180) }]],
  ['by a third entry on Friday', buildDays(12, (dayIndex) => ({ weightKg: dayIndex >= 10 ? 80 : undefined }))],
])('leaves the plan unchanged for a review that is generated %s', async (_description, days) => {
  const services = await createServicesWithHistory(buildScenario(days));

  expect(await loadReviewPage(services, 0)).toMatchObject([{ adjustmentKind: 'reducedWeek' }]);
  expect((await loadTodayOverview(services)).plan.sessionsPerWeek).toBe(3);
});

it('lowers the rate after a plateau when premium arrives after the week’s first open', async () => {
  const services = await createServicesWithHistory(
    buildScenario(
      buildDays(43, () => ({ weightKg: 80 })),
      { premium: false },
    ),
  );

  await purchaseSubscription(services, 'fake.monthly');

  expect((await loadTodayOverview(services)).plan.weeklyTargetKg).toBeCloseTo(0.32);
});
