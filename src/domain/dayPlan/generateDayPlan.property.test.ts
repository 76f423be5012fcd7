import * as fc from 'fast-check';

import { DAILY_ACTIONS } from '@/constants/actions';
import { WEEKLY_FOCUS_IDS } from '@/types/action';
import { STAGES } from '@/types/plan';
import { BODY_PATTERNS } from '@/types/profile';
import { checkInArbitrary, PROPERTY_SEED, timeArbitrary } from '@test/arbitraries';
import { buildDayPlanInputs, getDate, PLANNED_SESSION } from '@test/builders';

import { findAction } from './actionSelection';
import { generateDayPlan } from './generateDayPlan';

const ACTION_IDS = [...DAILY_ACTIONS.map((action) => action.id), 'workout', 'weigh-in'];
const actionIdArbitrary = fc.constantFrom(...ACTION_IDS);
const earlierDateArbitrary = fc.option(fc.integer({ min: -1, max: 2 }).map(getDate));

const inputsArbitrary = fc
  .record({
    date: fc.constantFrom(getDate(3), getDate(4)),
    profile: fc.record({
      wakeTime: timeArbitrary,
      bedTime: timeArbitrary,
      cycleEnabled: fc.boolean(),
      bodyPatterns: fc.subarray([...BODY_PATTERNS]),
    }),
    stage: fc.constantFrom(...STAGES),
    weeklyFocusId: fc.constantFrom(...WEEKLY_FOCUS_IDS),
    isReducedWeek: fc.boolean(),
    checkIn: fc.option(checkInArbitrary),
    cycleStatus: fc.record({
      expectedPeriodDate: fc.option(fc.constant(getDate(7))),
      isPremenstrual: fc.boolean(),
      isWaterRetentionLikely: fc.boolean(),
    }),
    trendDirection: fc.constantFrom(null, 'fallingFast', 'falling', 'level', 'rising'),
    plannedSession: fc.constantFrom(null, PLANNED_SESSION),
    lastOpenDate: earlierDateArbitrary,
    lastWeighInDate: earlierDateArbitrary,
    openedDays: fc
      .array(
        fc.record({ priorityId: actionIdArbitrary, itemIds: fc.array(actionIdArbitrary), hasCompletion: fc.boolean() }),
      )
      .map((days) => days.map((day, index) => ({ ...day, date: getDate(index - days.length) }))),
    choices: fc
      .shuffledSubarray(ACTION_IDS)
      .map((ids) => ids.map((actionId) => ({ date: getDate(3), actionId, kind: 'declined' }))),
  })
  .map(buildDayPlanInputs);

function assertProperty(assertPlan, isApplicable = () => true) {
  const property = fc.property(inputsArbitrary.filter(isApplicable), (inputs) =>
    assertPlan(generateDayPlan(inputs), inputs),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
}

function isBusyDay({ checkIn }) {
  return checkIn?.schedule === 'busy';
}

function listActionIds(dayPlan) {
  return [dayPlan.priorityId, ...dayPlan.items.map((item) => item.id)];
}

it('has one priority, and no action twice', () => {
  assertProperty((dayPlan) => expect(new Set(listActionIds(dayPlan)).size).toBe(1 + dayPlan.items.length));
});

it('has 3 to 5 items unless the day is busy', () => {
  assertProperty(
    (dayPlan) => expect([3, 4, 5]).toContain(dayPlan.items.length),
    (inputs) => !isBusyDay(inputs),
  );
});

it('has one item of at most 5 minutes on a busy day', () => {
  assertProperty(
    (dayPlan) => expect(dayPlan.items.map((item) => item.durationMinutes <= 5)).toEqual([true]),
    isBusyDay,
  );
});

it('has a priority of at most 10 minutes on a busy day', () => {
  assertProperty((dayPlan) => expect(dayPlan.priorityDetails.durationMinutes).toBeLessThanOrEqual(10), isBusyDay);
});

it('has no workout on a recovery day', () => {
  assertProperty(
    (dayPlan) => expect(listActionIds(dayPlan)).not.toContain('workout'),
    ({ checkIn }) => checkIn !== null && (checkIn.sleepHours < 6 || checkIn.energy <= 2),
  );
});

it('has no action about smaller portions while the trend falls fast', () => {
  assertProperty(
    (dayPlan) => expect(listActionIds(dayPlan).flatMap((id) => findAction(id)?.excludedBy)).not.toContain('rapidLoss'),
    ({ trendDirection }) => trendDirection === 'fallingFast',
  );
});

it('adds no action when earlier days were left undone', () => {
  assertProperty((dayPlan, inputs) => {
    const openedDays = inputs.openedDays.map((day) => ({ ...day, hasCompletion: true }));
    const planAfterCompletedDays = generateDayPlan({ ...inputs, openedDays });

    expect(listActionIds(planAfterCompletedDays)).toEqual(expect.arrayContaining(listActionIds(dayPlan)));
  });
});

it('gives the reason in one sentence', () => {
  assertProperty((dayPlan) => expect(dayPlan.priorityReason).toMatch(/^[A-Z][^.{}]+\.$/));
});

it('gives the same plan for the same inputs', () => {
  assertProperty((dayPlan, inputs) => expect(generateDayPlan(structuredClone(inputs))).toEqual(dayPlan));
});
