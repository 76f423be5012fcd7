import { DAILY_ACTIONS } from '@/constants/actions';
import { buildDayPlanInputs, buildProfile } from '@test/builders';

import { buildDayContext } from './dayContext';
import { isActionTimely } from './timeliness';

function isTimelyAt(title, planningTime, schedule = { wakeTime: '07:00', bedTime: '22:30' }) {
  const action = DAILY_ACTIONS.find((candidate) => candidate.title === title);
  return isActionTimely(action, buildDayContext(buildDayPlanInputs({ planningTime, profile: buildProfile(schedule) })));
}

it.each([
  ['Stretch gently after waking', '09:30', '09:31'],
  ['Add seeds to {breakfast}', '11:00', '11:01'],
  ['Walk after {lunch}', '14:30', '14:31'],
  ['Pack a snack for {wake+480}', '15:00', '15:01'],
  ['Add frozen veg to {dinner}', '21:00', '21:01'],
  ['Take a podcast for a walk', '21:00', '21:01'],
])('"%s" is timely until %s', (title, deadline, nextMinute) => {
  expect([isTimelyAt(title, deadline), isTimelyAt(title, nextMinute)]).toEqual([true, false]);
});

it('treats a breakfast action as timely before wakeTime', () => {
  expect(isTimelyAt('Add seeds to {breakfast}', '05:00')).toBe(true);
});

it('treats a breakfast action as past after midnight of the same plan day', () => {
  expect(isTimelyAt('Add seeds to {breakfast}', '00:30')).toBe(false);
});

it('treats a bedtime action as timely after the time in its title', () => {
  expect(isTimelyAt('Plan to be up by {wake+30}', '22:00')).toBe(true);
});

it('treats the last meal of a night shift as timely after midnight', () => {
  expect(isTimelyAt('Add frozen veg to {dinner}', '03:00', { wakeTime: '16:00', bedTime: '08:00' })).toBe(true);
});
