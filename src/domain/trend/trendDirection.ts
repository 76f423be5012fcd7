import type { DateRange, LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';
import { countDaysBetween, DAYS_PER_WEEK, shiftDate } from '@/utils/localDate';

import { getTrendOnDate } from './weightTrend';

const MAX_ENTRY_GAP_DAYS = 14;
export const LEVEL_BAND_KG = 0.2;
export const DIRECTION_WINDOW_WEEKS = 4;
export const DIRECTION_WINDOW_DAYS = DIRECTION_WINDOW_WEEKS * DAYS_PER_WEEK;
const RAPID_WEEKLY_LOSS_RATE = 0.01;

export type TrendDirection = 'fallingFast' | 'falling' | 'level' | 'rising';

export interface FourWeekTrend {
  /** Negative for a loss. */
  changeKg: number;
  /** Negative for a gain. */
  weeklyLossKg: number;
  direction: TrendDirection;
}

/** Returns the last point on or before date, unless it is too old to describe date. */
export function findCurrentPoint(points: readonly TrendPoint[], date: LocalDate): TrendPoint | undefined {
  const point = points.findLast((candidate) => candidate.date <= date);
  return point && countDaysBetween(point.date, date) <= MAX_ENTRY_GAP_DAYS ? point : undefined;
}

/** Returns the last point on or before date and all later points. Returns none when no point is that old. */
export function selectPointsCovering(points: readonly TrendPoint[], date: LocalDate): TrendPoint[] {
  const startIndex = points.findLastIndex((point) => point.date <= date);
  return startIndex === -1 ? [] : points.slice(startIndex);
}

/** Returns true when range overlaps a gap of more than MAX_ENTRY_GAP_DAYS between two points. */
export function hasEntryGap(points: readonly TrendPoint[], range: DateRange): boolean {
  const coveringPoints = selectPointsCovering(points, range.startDate).filter((point) => point.date <= range.endDate);
  return coveringPoints.some((point, index) => {
    const nextPoint = coveringPoints[index + 1];
    return nextPoint !== undefined && countDaysBetween(point.date, nextPoint.date) > MAX_ENTRY_GAP_DAYS;
  });
}

function classifyDirection(changeKg: number, weeklyLossRate: number): TrendDirection {
  if (weeklyLossRate > RAPID_WEEKLY_LOSS_RATE) return 'fallingFast';
  if (Math.abs(changeKg) < LEVEL_BAND_KG) return 'level';
  return changeKg < 0 ? 'falling' : 'rising';
}

/** Describes the 28 days up to the last weigh-in on or before date. Returns null without 28 days of current trend. */
export function computeFourWeekTrend(points: readonly TrendPoint[], date: LocalDate): FourWeekTrend | null {
  const endPoint = findCurrentPoint(points, date);
  if (!endPoint) return null;
  const range = { startDate: shiftDate(endPoint.date, -DIRECTION_WINDOW_DAYS), endDate: endPoint.date };
  const startKg = getTrendOnDate(points, range.startDate);
  if (startKg === null) return null;

  const changeKg = endPoint.trendKg - startKg;
  // A line that is interpolated over missing data is no evidence that loss has stopped.
  if (changeKg > -LEVEL_BAND_KG && hasEntryGap(points, range)) return null;

  const weeklyLossKg = -changeKg / DIRECTION_WINDOW_WEEKS;
  return { changeKg, weeklyLossKg, direction: classifyDirection(changeKg, weeklyLossKg / endPoint.trendKg) };
}
