import { execFileSync } from 'node:child_process';

import { DEFAULT_NOTIFICATION_TEXTS } from './notificationContent';
import { createReminderDraft } from './reminderPresets';
import { listTriggers } from './triggers';

const SLEEP_SCHEDULE = { wakeTime: '07:00', bedTime: '22:30' };
const LATE_SLEEP_SCHEDULE = { wakeTime: '09:00', bedTime: '01:00' };

it('uses one daily trigger, 30 minutes before bedTime, for a default bedtime reminder', () => {
  expect(listTriggers(createReminderDraft('id', 'bedtime', SLEEP_SCHEDULE), SLEEP_SCHEDULE)).toMatchObject([
    { time: '22:00', weekday: null },
  ]);
});

it.each([
  [1, 2],
  [7, 1],
])(
  'fires a bedtime reminder for plan weekday %d on weekday %d at 00:30 when bedTime is 01:00',
  (planWeekday, weekday) => {
    const draft = { ...createReminderDraft('id', 'bedtime', LATE_SLEEP_SCHEDULE), weekdays: [planWeekday] };

    expect(listTriggers(draft, LATE_SLEEP_SCHEDULE)).toMatchObject([{ time: '00:30', weekday }]);
  },
);

it('keeps the calendar weekday of a daily reminder after midnight', () => {
  const draft = { ...createReminderDraft('id', 'daily', LATE_SLEEP_SCHEDULE), time: '00:30', weekdays: [1] };

  expect(listTriggers(draft, LATE_SLEEP_SCHEDULE)).toMatchObject([{ weekday: 1 }]);
});

it('fires at 07:00 local time on 27 and 28 March 2027 in Europe/Berlin', () => {
  // Jest cannot change the time zone of a running test, so this runs in a child process.
  const script = `
    import { findNextFireTime } from './src/domain/reminders/triggers';
    const triggers = [{ time: '07:00', weekday: null }];
    const firstFireTime = findNextFireTime(triggers, new Date('2027-03-26T12:00:00Z'));
    console.log(JSON.stringify([firstFireTime, findNextFireTime(triggers, firstFireTime)]));`;

  const output = execFileSync(process.execPath, [require.resolve('tsx/cli'), '--eval', script], {
    env: { ...process.env, TZ: 'Europe/Berlin' },
  });

  expect(JSON.parse(output)).toEqual(['2027-03-27T06:00:00.000Z', '2027-03-28T05:00:00.000Z']);
});

it('mentions no weight, cycle or absence in a default text', () => {
  expect(Object.values(DEFAULT_NOTIFICATION_TEXTS).join()).not.toMatch(/weigh|scale|trend|cycle|period|miss|away/i);
});
