import { buildActivitySummary } from '@test/builders';

import { selectPlateauChange } from './plateauChange';

it.each([
  ['sleep', { avgSleep: 6 }],
  ['fillingMeals', { avgHunger: 4 }],
  ['smallSteps', { adherencePct: 30 }],
  ['walking', { activeDayCount: 3 }],
  ['vegetables', {}],
])('selects the %s focus for %j', (expectedFocusId, overrides) => {
  expect(selectPlateauChange({ ...buildActivitySummary(), activeDayCount: 12, ...overrides }).weeklyFocusId).toBe(
    expectedFocusId,
  );
});
