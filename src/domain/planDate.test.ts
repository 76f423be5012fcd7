import { combineDateAndTime } from '@/utils/localTime';

import { getPlanDate, isRestartDay, resolvePlanDate } from './planDate';

const DAY_SCHEDULE = { bedTime: '22:30', wakeTime: '07:00' };
const NIGHT_SCHEDULE = { bedTime: '08:00', wakeTime: '15:00' };
const EARLY_SCHEDULE = { bedTime: '19:00', wakeTime: '03:00' };

it.each([
  ['00:30', '2027-01-04', DAY_SCHEDULE],
  ['02:44', '2027-01-04', DAY_SCHEDULE],
  ['02:45', '2027-01-05', DAY_SCHEDULE],
  ['07:30', '2027-01-04', NIGHT_SCHEDULE],
  ['11:30', '2027-01-05', NIGHT_SCHEDULE],
  ['23:30', '2027-01-06', EARLY_SCHEDULE],
])('assigns %s on 5 January to the plan day %s for %j', (time, expectedDate, sleepSchedule) => {
  expect(getPlanDate(combineDateAndTime('2027-01-05', time), sleepSchedule)).toBe(expectedDate);
});

it('keeps the plan day when travel would move it back by one', () => {
  expect(resolvePlanDate(combineDateAndTime('2027-01-04', '20:00'), DAY_SCHEDULE, '2027-01-05')).toBe('2027-01-05');
});

it('follows a clock that is corrected back by two days', () => {
  expect(resolvePlanDate(combineDateAndTime('2027-01-03', '20:00'), DAY_SCHEDULE, '2027-01-05')).toBe('2027-01-03');
});

it.each([
  ['2027-01-06', false],
  ['2027-01-07', true],
])('after an open on 4 January, isRestartDay for %s is %s', (planDate, expected) => {
  expect(isRestartDay('2027-01-04', planDate)).toBe(expected);
});
