import type { DateRange, LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';
import { countDaysBetween, listDates, shiftDate } from '@/utils/localDate';

import { hasEntryGap, LEVEL_BAND_KG, selectPointsCovering } from '../trend/trendDirection';
import { getTrendOnDate } from '../trend/weightTrend';

export const PLATEAU_WINDOW_DAYS = 21;
const PLATEAU_PERSISTENCE_DAYS = 7;

/** Returns the trend's loss over the window that ends at endPoint: negative for a gain, null without a full window. */
function computeWindowLossKg(points: readonly TrendPoint[], endPoint: TrendPoint): number | null {
  const startKg = getTrendOnDate(points, shiftDate(endPoint.date, -PLATEAU_WINDOW_DAYS));
  return startKg === null ? null : startKg - endPoint.trendKg;
}

function hasStayedInBand(points: readonly TrendPoint[], window: DateRange): boolean {
  const dailyTrendKg = listDates(window).flatMap((date) => getTrendOnDate(points, date) ?? []);
  return Math.max(...dailyTrendKg) - Math.min(...dailyTrendKg) <= LEVEL_BAND_KG;
}

function hasPersisted(points: readonly TrendPoint[], endDate: LocalDate): boolean {
  return selectPointsCovering(points, shiftDate(endDate, -PLATEAU_PERSISTENCE_DAYS)).every((point) => {
    const lossKg = computeWindowLossKg(points, point);
    return lossKg !== null && lossKg < LEVEL_BAND_KG;
  });
}

/** Returns true when the trend is level at the last of points, and not by a coincidence of two days. */
export function isPlateau(points: readonly TrendPoint[], activeLossStartDate: LocalDate): boolean {
  const endPoint = points.at(-1);
  if (!endPoint || countDaysBetween(activeLossStartDate, endPoint.date) < PLATEAU_WINDOW_DAYS) return false;

  const window = { startDate: shiftDate(endPoint.date, -PLATEAU_WINDOW_DAYS), endDate: endPoint.date };
  const lossKg = computeWindowLossKg(points, endPoint);
  if (lossKg === null || Math.abs(lossKg) >= LEVEL_BAND_KG || hasEntryGap(points, window)) return false;

  return hasStayedInBand(points, window) || hasPersisted(points, endPoint.date);
}
