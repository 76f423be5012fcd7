import { EXERCISES } from '@/constants/exercises';
import { buildProfile, FREE_ACCESS, getDate, MONDAY, PREMIUM_ACCESS } from '@test/builders';

import { buildSession, USUAL_SESSION_MODIFIERS } from './buildSession';
import { getExercise, listAlternatives } from './exerciseFilter';

const EQUIPMENT_SETS = [[], ['dumbbells'], ['bands'], ['dumbbells', 'bands']].flatMap((set) => [set, [...set, 'gym']]);
const PREFERENCE_COMBINATIONS = EQUIPMENT_SETS.flatMap((equipment) =>
  [true, false].flatMap((floorWork) =>
    [[], ['sensitiveKnees']].map((bodyPatterns) => ({ equipment, floorWork, bodyPatterns })),
  ),
);

function buildLog(reps, dayIndex = -2) {
  return { date: getDate(dayIndex), exercises: EXERCISES.map(({ id }) => ({ exerciseId: id, reps })) };
}

const EXPERIENCED_LOGS = Array(30).fill(buildLog([60, 60]));

function createSession({ sessionIndex = 0, profile = {}, modifiers = {}, ...overrides } = {}) {
  const inputs = {
    date: MONDAY,
    profile: buildProfile(profile),
    stage: 'activeLoss',
    access: PREMIUM_ACCESS,
    logs: [],
    ...overrides,
  };
  return buildSession(sessionIndex, inputs, { ...USUAL_SESSION_MODIFIERS, ...modifiers });
}

function listAllSessions(preferences, modifiers = {}) {
  return [[], EXPERIENCED_LOGS].flatMap((logs) =>
    [1, 2, 3, 4, 5].flatMap((trainingDaysPerWeek) =>
      Array.from({ length: trainingDaysPerWeek }, (_, sessionIndex) =>
        createSession({ sessionIndex, logs, modifiers, profile: { ...preferences, trainingDaysPerWeek } }),
      ),
    ),
  );
}

function listExercises(session) {
  return session.exercises.map(({ exerciseId }) => getExercise(exerciseId));
}

describe.each(PREFERENCE_COMBINATIONS)('preferences %j', (preferences) => {
  const sessions = listAllSessions(preferences);

  function isDisallowed({ equipment, floor, loadsKnees }) {
    const lacksEquipment =
      !preferences.equipment.includes('gym') && equipment.some((item) => !preferences.equipment.includes(item));
    return lacksEquipment || (floor && !preferences.floorWork) || (loadsKnees && preferences.bodyPatterns.length > 0);
  }

  it('give five different exercises in every session', () => {
    expect(new Set(sessions.map((session) => new Set(listExercises(session)).size))).toEqual(new Set([5]));
  });

  it('give no disallowed exercise', () => {
    expect(sessions.flatMap(listExercises).filter(isDisallowed)).toEqual([]);
  });

  it('give no disallowed swap', () => {
    const alternatives = EXERCISES.flatMap(({ id }) =>
      listAlternatives({ exerciseId: id, swappedFrom: null }, preferences),
    );

    expect(alternatives.filter(isDisallowed)).toEqual([]);
  });

  it('give short sessions of at most 10 minutes', () => {
    const shortSessions = [true, false].flatMap((reducedIntensity) =>
      listAllSessions(preferences, { isShort: true, reducedIntensity }),
    );

    expect(Math.max(...shortSessions.map((session) => session.durationMinutes))).toBeLessThanOrEqual(10);
  });
});

it.each([
  [3, PREMIUM_ACCESS],
  [1, FREE_ACCESS],
])('gives %d different session(s) in a three-day week (case %#)', (expectedCount, access) => {
  const sessions = [0, 1, 2].map((sessionIndex) => JSON.stringify(createSession({ sessionIndex, access }).exercises));

  expect(new Set(sessions).size).toBe(expectedCount);
});

it('uses two sets in adaptation', () => {
  expect(createSession({ stage: 'adaptation' }).exercises[0].sets).toBe(2);
});

it('uses one set fewer and longer rests at reduced intensity', () => {
  const session = createSession({ modifiers: { reducedIntensity: true } });

  expect([session.exercises[0].sets, session.restSeconds]).toEqual([2, 90]);
});

it('uses no equipment on a travel day', () => {
  const session = createSession({ profile: { equipment: ['gym'] }, modifiers: { isTravel: true } });

  expect(listExercises(session).flatMap((exercise) => exercise.equipment)).toEqual([]);
});

it.each([
  ['adds a rep after equal sets', buildLog([9, 9, 9]), 10],
  ['holds the target after a weaker last set', buildLog([9, 9, 8]), 9],
  ['holds the target after a month without the exercise', buildLog([9, 9, 9], -30), 9],
  ['stops at 15 reps', buildLog([15, 15, 15]), 15],
])('%s', (_description, log, expectedReps) => {
  expect(createSession({ logs: [log] }).exercises[0].reps).toBe(expectedReps);
});
