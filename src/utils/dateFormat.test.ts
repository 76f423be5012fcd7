import { formatDate, formatRelativeDate, formatTime } from './dateFormat';

const US_LOCALE = { dateLocale: 'en-US', uses24HourClock: false, usesImperialUnits: true };

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['22:30', '10:30 pm'],
])('formats %s as "%s" on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, US_LOCALE)).toBe(expected);
});

it('orders day and month by the locale', () => {
  expect(formatDate('2027-02-23', 'dayMonth', US_LOCALE)).toBe('February 23');
});

it('adds the year to a date in another year', () => {
  expect(formatRelativeDate('2026-02-23', '2027-02-23', US_LOCALE)).toBe('Feb 23, 2026');
});
