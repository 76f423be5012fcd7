import { getDate, MONDAY } from '@test/builders';

import { findNextSession, findPendingSession, scheduleWeekSessions } from './weekSchedule';

function scheduleWeek(overrides) {
  return scheduleWeekSessions({
    weekStart: MONDAY,
    trainingWeekdays: [1, 3, 5],
    sessionCount: 3,
    recoveryDates: [],
    logs: [],
    completionDates: [],
    ...overrides,
  });
}

it('moves a session past further recovery days and scheduled days', () => {
  const sessions = scheduleWeek({ recoveryDates: [getDate(0), getDate(1)] });

  expect(sessions.map((session) => session.date)).toEqual([getDate(2), getDate(3), getDate(4)]);
});

it('drops a displaced session when the week has no later free day', () => {
  const sessions = scheduleWeek({ trainingWeekdays: [7], recoveryDates: [getDate(6)] });

  expect(findNextSession(sessions, getDate(6))).toBeUndefined();
});

it('does not plan a session that was done early', () => {
  const sessions = scheduleWeek({ logs: [{ sessionIndex: 1, date: getDate(1) }] });

  expect(findPendingSession(sessions, getDate(2))).toBeUndefined();
});

it('does not move a session that was marked done before a recovery check-in', () => {
  const [session] = scheduleWeek({ recoveryDates: [MONDAY], completionDates: [MONDAY] });

  expect(session).toMatchObject({ date: MONDAY, completedDate: MONDAY });
});

it('keeps Wednesday’s session done after Monday is removed from the training days', () => {
  const sessions = scheduleWeek({ trainingWeekdays: [3, 5], logs: [{ sessionIndex: 1, date: getDate(2) }] });

  expect(sessions.map((session) => session.completedDate)).toEqual([getDate(2), null]);
});
