import { buildCheckIn, buildDays, buildScenario, getDate, MONDAY } from '@test/builders';

import { parseScenarios } from './scenario';

it.each([
  ['[0].days[0].weightKg', buildScenario([{ date: MONDAY, weightKg: 350 }])],
  ['[0].days[0].date', buildScenario([{ date: '2027-02-30' }])],
  ['[0].days[0].checkIn.energy', buildScenario([{ date: MONDAY, checkIn: buildCheckIn({ energy: 6 }) }])],
  ['[0].days', buildScenario([{ date: getDate(1) }, { date: MONDAY }])],
  ['[0].profile.goalWeightKg', buildScenario(buildDays(1), { goalWeightKg: 45 })],
])('names the invalid field %s', (fieldPath, scenario) => {
  expect(() => parseScenarios(JSON.stringify([scenario]))).toThrow(fieldPath);
});

it('ignores keys that are not part of a scenario', () => {
  const [scenario] = parseScenarios(JSON.stringify([{ ...buildScenario(buildDays(1)), name: 'level weight' }]));

  expect(Object.keys(scenario)).toEqual(['premium', 'profile', 'days']);
});
