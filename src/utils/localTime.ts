import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, LocalTime } from '@/types/calendar';

import { computeModulo } from './numbers';

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

export function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toMinuteOfDay(time: LocalTime): number {
  const { hour, minute } = splitTime(time);
  return hour * 60 + minute;
}

function joinTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function toLocalTime(instant: Date): LocalTime {
  return joinTime(instant.getHours(), instant.getMinutes());
}

/** Adds minuteCount to time, wrapping at midnight. */
export function shiftTime(time: LocalTime, minuteCount: number): LocalTime {
  const minuteOfDay = computeModulo(toMinuteOfDay(time) + minuteCount, MINUTES_PER_DAY);
  return joinTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

/** Returns the minutes from startTime to the next occurrence of endTime. */
export function countMinutesBetween(startTime: LocalTime, endTime: LocalTime): number {
  return computeModulo(toMinuteOfDay(endTime) - toMinuteOfDay(startTime), MINUTES_PER_DAY);
}

export function combineDateAndTime(date: LocalDate, time: LocalTime): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns time on a fixed date without a daylight-saving change, so that a time picker can show any time. */
export function toPickerInstant(time: LocalTime): Date {
  return combineDateAndTime('2024-01-15', time);
}
