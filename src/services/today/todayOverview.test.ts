import * as fc from 'fast-check';

import { readUserData } from '@/db/userDataRepository';
import { checkInArbitrary, PROPERTY_SEED } from '@test/arbitraries';
import { buildCheckIn, buildDays, buildScenario, getDate, MONDAY } from '@test/builders';
import { createOnboardedServices, createServicesWithHistory } from '@test/testServices';

import { replayInMemory } from '../../../dev/replay/replayInMemory';
import { recordWeight } from '../weight/recordWeight';

import { setCompletion } from './completions';
import { saveCheckIn } from './saveCheckIn';
import { loadTodayOverview } from './todayOverview';

function listCompletedIds({ dayPlan, unplannedCompletions }) {
  return [
    ...(dayPlan.isPriorityDone ? [dayPlan.priorityId] : []),
    ...dayPlan.items.filter((item) => item.done).map((item) => item.id),
    ...unplannedCompletions.map((completion) => completion.actionId),
  ];
}

it('names the plan day Friday at 18:00 on Friday in America/Los_Angeles', async () => {
  const services = await createOnboardedServices();

  services.clock.setNow(new Date('2027-01-08T18:00:00-08:00'));

  expect((await loadTodayOverview(services)).dayPlan.date).toBe('2027-01-08');
});

it('leaves the stored plan unchanged while its inputs are equal', async () => {
  const services = await createOnboardedServices();
  const { dayPlan } = await loadTodayOverview(services);

  services.setDateAndTime(MONDAY, '20:00');

  expect((await loadTodayOverview(services)).dayPlan).toEqual(dayPlan);
});

it('writes a completion to the date on screen after the plan day has turned', async () => {
  const services = await createOnboardedServices();
  const [habitItem] = (await loadTodayOverview(services)).dayPlan.items;
  services.setDateAndTime(getDate(1), '07:00');

  await setCompletion(services, { date: MONDAY, actionId: habitItem.id, isDone: true });

  const { completions } = await services.database.runTransaction(readUserData);
  expect(completions).toMatchObject([{ date: MONDAY, actionId: habitItem.id }]);
});

it('shows one item on the free tier and counts the others', async () => {
  const today = await loadTodayOverview(await createOnboardedServices({ premium: false }));

  expect([today.dayPlan.items.length, today.lockedItemCount]).toEqual([1, 2]);
});

it('completes a weigh-in priority when a weight is recorded', async () => {
  const services = await createServicesWithHistory(buildScenario(buildDays(4)));

  await recordWeight(services, { date: getDate(3), weightKg: 79.8, isConfirmed: false });

  expect((await loadTodayOverview(services)).dayPlan).toMatchObject({ priorityType: 'weigh', isPriorityDone: true });
});

it.each([60, null])('generates a plan for a cycle length of %s', async (cycleLengthDays) => {
  const services = await createOnboardedServices({
    cycleEnabled: true,
    lastPeriodStart: getDate(-57),
    cycleLengthDays,
  });

  expect((await loadTodayOverview(services)).dayPlan.priorityType).toBe('workout');
});

it('moves a session that a recovery day displaced to the next free day', async () => {
  const days = [{ date: MONDAY, checkIn: buildCheckIn({ sleepHours: 5 }) }, { date: getDate(1) }];

  expect((await replayInMemory(buildScenario(days)))[1].priorityType).toBe('workout');
});

it('drops a session that the user did not do', async () => {
  const [, tuesday] = await replayInMemory(buildScenario(buildDays(2)));

  expect([tuesday.priorityType, ...tuesday.items.map((item) => item.type)]).not.toContain('workout');
});

it('loses no completion through any sequence of check-ins', async () => {
  const stepArbitrary = fc.record({ checkIn: checkInArbitrary, actionIndex: fc.nat(1) });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }), async (steps) => {
    const services = await createOnboardedServices({ premium: true });
    const expectedIds = new Set();
    for (const { checkIn, actionIndex } of steps) {
      const { dayPlan } = await loadTodayOverview(services);
      const actionId = [dayPlan.priorityId, dayPlan.items.at(-1).id][actionIndex];
      expectedIds.add(actionId);
      await setCompletion(services, { date: MONDAY, actionId, isDone: true });
      await saveCheckIn(services, { ...checkIn, date: MONDAY });
    }

    expect(new Set(listCompletedIds(await loadTodayOverview(services)))).toEqual(expectedIds);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 30 });
});

it.each([
  { premium: false, trainingDaysPerWeek: 1, completePriority: true },
  { premium: true, trainingDaysPerWeek: 3, completePriority: true },
  { premium: true, trainingDaysPerWeek: 1, completePriority: false },
])('repeats no meal, walk or wind-down priority within 14 days over 12 weeks, for %j', async (options) => {
  const { completePriority, ...scenarioOptions } = options;
  const days = buildDays(84, (dayIndex) => ({
    checkIn: buildCheckIn(),
    weightKg: 80 - 0.05 * dayIndex,
    completePriority,
  }));

  const replayedDays = await replayInMemory(buildScenario(days, scenarioOptions));

  const repeatedDays = replayedDays.filter(
    (day, index) =>
      day.priorityType !== 'workout' &&
      replayedDays.slice(index + 1, index + 15).some((laterDay) => laterDay.priorityAction === day.priorityAction),
  );
  expect(repeatedDays).toEqual([]);
});
