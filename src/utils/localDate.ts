import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange, IsoWeekday, LocalDate } from '@/types/calendar';

export const DAYS_PER_WEEK = 7;

/** Precedes every date that the app stores. */
export const EARLIEST_DATE: LocalDate = '0000-01-01';

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight at the start of date. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns a negative count when endDate precedes startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getIsoWeekday(date: LocalDate): IsoWeekday {
  return getISODay(parseLocalDate(date)) as IsoWeekday;
}

/** Returns the Monday on or before date. */
export function getWeekStart(date: LocalDate): LocalDate {
  return shiftDate(date, 1 - getIsoWeekday(date));
}

/** Returns the first Monday after date. */
export function getNextMonday(date: LocalDate): LocalDate {
  return shiftDate(getWeekStart(date), DAYS_PER_WEEK);
}

export function getWeekRange(date: LocalDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: shiftDate(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the dayCount days that end on endDate. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => shiftDate(startDate, index));
}
