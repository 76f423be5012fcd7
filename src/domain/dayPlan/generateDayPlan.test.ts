import { BODY_PATTERN_LABELS } from '@/constants/labels';
import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import { BODY_PATTERNS } from '@/types/profile';
import { buildCheckIn, buildDayPlanInputs, buildProfile, getDate, MONDAY, PLANNED_SESSION } from '@test/builders';

import { findAction } from './actionSelection';
import { generateDayPlan } from './generateDayPlan';

function generatePlan({ checkIn = {}, ...overrides } = {}) {
  return generateDayPlan(buildDayPlanInputs({ checkIn: buildCheckIn(checkIn), ...overrides }));
}

function buildOpenedDay(dayIndex, overrides = {}) {
  return { date: getDate(dayIndex), priorityId: 'workout', itemIds: [], hasCompletion: true, ...overrides };
}

function listItemTypes(dayPlan) {
  return dayPlan.items.map((item) => item.type);
}

describe('restart rule', () => {
  const restartInputs = { lastOpenDate: getDate(-3), plannedSession: PLANNED_SESSION, lastWeighInDate: getDate(-9) };

  it('takes precedence over hunger, the workout and the weigh-in', () => {
    const dayPlan = generatePlan({ ...restartInputs, checkIn: { hunger: 5 } });

    expect(findAction(dayPlan.priorityId).suits).toEqual(['restart']);
  });

  it('selects a walk or wind-down on a recovery day', () => {
    expect(['walk', 'winddown']).toContain(generatePlan({ ...restartInputs, checkIn: { energy: 1 } }).priorityType);
  });
});

describe('recovery rule', () => {
  it.each([{ sleepHours: 5.5 }, { energy: 2 }])('replaces the workout for %j', (checkIn) => {
    expect(['walk', 'winddown']).toContain(generatePlan({ plannedSession: PLANNED_SESSION, checkIn }).priorityType);
  });

  it('keeps the workout after exactly six hours of sleep', () => {
    expect(generatePlan({ plannedSession: PLANNED_SESSION, checkIn: { sleepHours: 6 } }).priorityType).toBe('workout');
  });

  it('names the hours slept and the session’s new day in the reason', () => {
    const dayPlan = generatePlan({ checkIn: { sleepHours: 5 }, sessionMovedToDate: getDate(3) });

    expect(dayPlan.priorityReason).toMatch(/^You slept five hours, so your session moves to Thursday/);
  });

  it('makes the displaced hunger action the first item', () => {
    const dayPlan = generatePlan({ checkIn: { sleepHours: 5, hunger: 4 } });

    expect(findAction(dayPlan.items[0].id).suits).toContain('hunger');
  });
});

describe('hunger rule', () => {
  const hungerInputs = { plannedSession: PLANNED_SESSION, checkIn: { hunger: 4 } };

  it('selects a protein and fibre action', () => {
    expect(findAction(generatePlan(hungerInputs).priorityId).suits).toContain('hunger');
  });

  it('makes the displaced workout the first item', () => {
    expect(generatePlan(hungerInputs).items[0].type).toBe('workout');
  });
});

describe('weigh-in rule', () => {
  const lastWeighInDate = getDate(-3);

  it('applies after three days without a weight', () => {
    expect(generatePlan({ lastWeighInDate }).priorityType).toBe('weigh');
  });

  it('does not apply on a travel day', () => {
    expect(generatePlan({ lastWeighInDate, checkIn: { schedule: 'travel' } }).priorityType).not.toBe('weigh');
  });

  it('does not apply a third time in seven days', () => {
    const openedDays = [-6, -1].map((dayIndex) => buildOpenedDay(dayIndex, { priorityId: 'weigh-in' }));

    expect(generatePlan({ lastWeighInDate, openedDays }).priorityType).not.toBe('weigh');
  });
});

describe('weekly focus rule', () => {
  it('selects an action of the focus', () => {
    expect(WEEKLY_FOCUSES.fibre.actionIds).toContain(generatePlan({ weeklyFocusId: 'fibre' }).priorityId);
  });

  it('avoids an action that is already completed as a checklist item', () => {
    const { priorityId } = generatePlan();

    expect(generatePlan({ completedItemIds: [priorityId] }).priorityId).not.toBe(priorityId);
  });

  it('makes the habit of the focus the first item', () => {
    expect(generatePlan({ weeklyFocusId: 'fibre' }).items[0].id).toBe(WEEKLY_FOCUSES.fibre.habitActionId);
  });
});

describe('modifiers', () => {
  const premenstrualStatus = { expectedPeriodDate: getDate(2), isPremenstrual: true, isWaterRetentionLikely: true };

  it.each([
    ['travel', { checkIn: { schedule: 'travel' } }],
    ['period', { checkIn: { period: true }, profile: buildProfile({ cycleEnabled: true }) }],
    ['premenstrual', { cycleStatus: premenstrualStatus }],
    ['rapidLoss', { trendDirection: 'fallingFast' }],
    ['levelTrend', { trendDirection: 'level' }],
    ['levelTrend', { trendDirection: 'rising' }],
  ])('prefers an action that suits %s', (situation, overrides) => {
    expect(findAction(generatePlan(overrides).priorityId).suits).toContain(situation);
  });

  it('ignores a level trend in maintenance', () => {
    const inputs = { stage: 'maintenance', weeklyFocusId: 'anchors' };

    expect(generatePlan({ ...inputs, trendDirection: 'level' })).toEqual(generatePlan(inputs));
  });

  it('ignores the period flag when cycle context is off', () => {
    expect(generatePlan({ checkIn: { period: true } })).toEqual(generatePlan());
  });

  it('uses the short session on a busy day', () => {
    const dayPlan = generatePlan({ plannedSession: PLANNED_SESSION, checkIn: { schedule: 'busy' } });

    expect(dayPlan.priorityDetails.durationMinutes).toBe(PLANNED_SESSION.shortDurationMinutes);
  });

  it('makes a wind-down the first item when sleepQuality is 2', () => {
    expect(listItemTypes(generatePlan({ checkIn: { sleepQuality: 2 } }))[0]).toBe('winddown');
  });

  it.each([
    ['one unopened day', { lastOpenDate: getDate(-2) }],
    [
      'three days without a completion',
      { openedDays: [-3, -2, -1].map((index) => buildOpenedDay(index, { hasCompletion: false })) },
    ],
  ])('uses the smaller priority and three items after %s', (_description, overrides) => {
    const dayPlan = generatePlan({ plannedSession: PLANNED_SESSION, ...overrides });

    expect([dayPlan.priorityAction, dayPlan.items.length]).toEqual(['A short strength session', 3]);
  });
});

describe.each(BODY_PATTERNS)('body pattern %s', (bodyPattern) => {
  const inputs = { date: getDate(5), profile: buildProfile({ bodyPatterns: [bodyPattern] }) };

  it('selects an action that suits it', () => {
    expect(findAction(generatePlan(inputs).priorityId).suits).toContain(bodyPattern);
  });

  it('is named in the reason', () => {
    const keyword = BODY_PATTERN_LABELS[bodyPattern].name.split(' ').at(-1).toLowerCase();

    expect(generatePlan(inputs).priorityReason).toContain(keyword);
  });
});

describe('declined actions', () => {
  function declineAction(actionId, date = MONDAY) {
    return { date, actionId, kind: 'declined' };
  }

  it.each([
    [30, false],
    [31, true],
  ])('offers an action that was declined %d days ago: %s', (dayCount, expected) => {
    const { priorityId } = generatePlan();

    const dayPlan = generatePlan({ choices: [declineAction(priorityId, getDate(-dayCount))] });

    expect(dayPlan.priorityId === priorityId).toBe(expected);
  });

  it('passes from a declined workout to the next rule', () => {
    const inputs = { plannedSession: PLANNED_SESSION, lastWeighInDate: null, choices: [declineAction('workout')] };

    expect(generatePlan(inputs).priorityType).toBe('weigh');
  });

  it('offers a workout that was declined on an earlier day', () => {
    const inputs = { plannedSession: PLANNED_SESSION, choices: [declineAction('workout', getDate(-1))] };

    expect(generatePlan(inputs).priorityType).toBe('workout');
  });

  it('returns to the least recently declined action when candidates run out', () => {
    const choices = [];
    const generatePriorityId = () => generatePlan({ checkIn: { hunger: 5 }, choices }).priorityId;

    while (!choices.some((choice) => choice.actionId === generatePriorityId())) {
      choices.push(declineAction(generatePriorityId()));
    }

    expect(generatePriorityId()).toBe(choices[0].actionId);
  });
});

it('plans a wind-down in place of a due workout and weigh-in at bedtime', () => {
  const dayPlan = generatePlan({ planningTime: '23:40', plannedSession: PLANNED_SESSION, lastWeighInDate: null });

  expect(dayPlan.priorityType).toBe('winddown');
});

it('does not mention breakfast in a weigh-in that is planned in the evening', () => {
  const dayPlan = generatePlan({ planningTime: '19:00', lastWeighInDate: null });

  expect(dayPlan).toMatchObject({ priorityType: 'weigh', priorityDetails: { detail: 'Whenever it suits you' } });
});

it.each([
  ['normal', 'full'],
  ['busy', 'reducedForBusyDay'],
])('gives a restored priority in a reduced week on a %s day the size %s', (schedule, expectedSize) => {
  const dayPlan = generatePlan({
    checkIn: { schedule },
    isReducedWeek: true,
    plannedSession: PLANNED_SESSION,
    choices: [{ date: MONDAY, actionId: 'workout', kind: 'restored' }],
  });

  expect(dayPlan.priorityDetails.size).toBe(expectedSize);
});
