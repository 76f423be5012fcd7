import type { LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';
import { countDaysBetween, DAYS_PER_WEEK, shiftDate } from '@/utils/localDate';

import { getTrendOnDate } from './weightTrend';

export const MAX_ENTRY_GAP_DAYS = 14;
export const LEVEL_BAND_KG = 0.2;
const DIRECTION_WINDOW_WEEKS = 4;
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

function classifyDirection(changeKg: number, weeklyLossRate: number): TrendDirection {
  if (weeklyLossRate > RAPID_WEEKLY_LOSS_RATE) return 'fallingFast';
  if (Math.abs(changeKg) < LEVEL_BAND_KG) return 'level';
  return changeKg < 0 ? 'falling' : 'rising';
}

/** Describes the 28 days up to the last weigh-in on or before date. Returns null without 28 days of current trend. */
export function computeFourWeekTrend(points: readonly TrendPoint[], date: LocalDate): FourWeekTrend | null {
  const endPoint = findCurrentPoint(points, date);
  if (!endPoint) return null;
  const startKg = getTrendOnDate(points, shiftDate(endPoint.date, -DIRECTION_WINDOW_WEEKS * DAYS_PER_WEEK));
  if (startKg === null) return null;

  const changeKg = endPoint.trendKg - startKg;
  const weeklyLossKg = -changeKg / DIRECTION_WINDOW_WEEKS;
  return { changeKg, weeklyLossKg, direction: classifyDirection(changeKg, weeklyLossKg / endPoint.trendKg) };
}
