import type { DateRange, IsoWeekday, LocalDate, LocalTime } from '@/types/calendar';
import type { LocaleSettings } from '@/types/preferences';

import { countDaysBetween, DAYS_PER_WEEK, getIsoWeekday, parseLocalDate } from './localDate';
import { splitTime } from './localTime';
import { formatCount } from './text';

export const WEEKDAY_NAMES: Record<IsoWeekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, so instances are reused.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES, { dateLocale }: LocaleSettings): string {
  const cacheKey = `${dateLocale} ${style}`;
  // A cached instance keeps the time zone of its construction. Formatting in UTC keeps it valid after travel.
  const dateFormat =
    dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatCache.set(cacheKey, dateFormat);
  return dateFormat.format(new Date(`${date}T00:00:00Z`));
}

export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getIsoWeekday(date)];
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return parseLocalDate(date).getFullYear() === parseLocalDate(otherDate).getFullYear();
}

/** Formats date with its year only when that differs from the year of today. */
export function formatDateInContext(date: LocalDate, today: LocalDate, locale: LocaleSettings): string {
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear', locale);
}

export function formatRelativeDate(date: LocalDate, today: LocalDate, locale: LocaleSettings): string {
  if (date === today) return 'Today';
  if (countDaysBetween(date, today) === 1) return 'Yesterday';
  if (!isSameYear(date, today)) return formatDate(date, 'dayMonthYear', locale);
  return `${formatWeekday(date)}, ${formatDate(date, 'shortDayMonth', locale)}`;
}

export function formatShortDateInContext(date: LocalDate, today: LocalDate, locale: LocaleSettings): string {
  return formatDate(date, isSameYear(date, today) ? 'shortDayMonth' : 'dayMonthYear', locale);
}

export function formatDateRange({ startDate, endDate }: DateRange, today: LocalDate, locale: LocaleSettings): string {
  const endText = formatShortDateInContext(endDate, today, locale);
  return startDate === endDate ? endText : `${formatDate(startDate, 'shortDayMonth', locale)} to ${endText}`;
}

export function formatTime(time: LocalTime, { uses24HourClock }: LocaleSettings): string {
  if (uses24HourClock) return time;
  const { hour } = splitTime(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats totalSeconds as `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatWeekdays(weekdays: readonly IsoWeekday[]): string {
  const sortedWeekdays = [...weekdays].sort();
  if (sortedWeekdays.length === DAYS_PER_WEEK) return 'Every day';
  if (sortedWeekdays.join() === '1,2,3,4,5') return 'Weekdays';
  if (sortedWeekdays.join() === '6,7') return 'Weekends';
  return sortedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3)).join(', ');
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatCount(minutes, 'minute');
  return minutes === 0 ? formatCount(hours, 'hour') : `${hours} h ${minutes} min`;
}
