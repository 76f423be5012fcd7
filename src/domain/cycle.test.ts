import { getCycleStatus, listPeriods } from './cycle';

const SETTINGS = { cycleEnabled: true, lastPeriodStart: '2026-10-01', cycleLengthDays: 28 };
const SETTINGS_WITHOUT_START = { ...SETTINGS, lastPeriodStart: null };

it('groups flags on 13, 14 and 17 October into one period from 13 October', () => {
  expect(listPeriods(SETTINGS_WITHOUT_START, ['2026-10-13', '2026-10-14', '2026-10-17'])).toEqual([
    { startDate: '2026-10-13', endDate: '2026-10-17' },
  ]);
});

it.each([
  [1, '2026-10-15'],
  [2, '2026-10-16'],
])('finds %d period(s) for flags on 1 October and %s', (expectedCount, flaggedDate) => {
  expect(listPeriods(SETTINGS, [flaggedDate])).toHaveLength(expectedCount);
});

it.each([
  ['2026-10-23', false],
  ['2026-10-24', true],
  ['2026-10-28', true],
  ['2026-10-29', false],
])('with a period expected on 29 October, isPremenstrual on %s is %s', (date, expected) => {
  expect(getCycleStatus(SETTINGS, [], date).isPremenstrual).toBe(expected);
});

it('predicts from a flagged period instead of the earlier prediction', () => {
  expect(getCycleStatus(SETTINGS, ['2026-10-22'], '2026-10-26').expectedPeriodDate).toBe('2026-11-19');
});

it('stops predicting once the expected date is a week past', () => {
  expect(getCycleStatus(SETTINGS, [], '2026-11-05').expectedPeriodDate).toBeNull();
});

it('predicts nothing when the length varies', () => {
  expect(getCycleStatus({ ...SETTINGS, cycleLengthDays: null }, [], '2026-10-26').expectedPeriodDate).toBeNull();
});

it('ignores flags when cycle context is off', () => {
  expect(listPeriods({ ...SETTINGS, cycleEnabled: false }, ['2026-10-22'])).toEqual([]);
});
