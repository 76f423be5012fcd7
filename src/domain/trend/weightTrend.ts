import type { LocalDate } from '@/types/calendar';
import type { DatedWeight, TrendPoint } from '@/types/weight';
import { countDaysBetween } from '@/utils/localDate';

const TREND_ALPHA = 0.25;
const CONFIRMATION_THRESHOLD_KG = 3;

/** Returns the trend on date, smoothing weights that are interpolated linearly from previous to next. */
function advanceTrend(previous: TrendPoint, next: DatedWeight, date: LocalDate): number {
  const dailyChangeKg = (next.weightKg - previous.weightKg) / countDaysBetween(previous.date, next.date);
  const dayCount = countDaysBetween(previous.date, date);
  let trendKg = previous.trendKg;
  for (let day = 1; day <= dayCount; day += 1) {
    trendKg += TREND_ALPHA * (previous.weightKg + dailyChangeKg * day - trendKg);
  }
  return trendKg;
}

/**
 * Returns one point per weigh-in day. entries are ordered by date and then by createdAt, and the last entry of a day
 * counts. seedPoint is the point before the first entry, when one exists.
 */
export function computeWeightTrend(entries: readonly DatedWeight[], seedPoint?: TrendPoint): TrendPoint[] {
  const dailyEntries = entries.filter((entry, index) => entries[index + 1]?.date !== entry.date);
  const points: TrendPoint[] = [];
  for (const entry of dailyEntries) {
    const previous = points.at(-1) ?? seedPoint;
    const trendKg = previous ? advanceTrend(previous, entry, entry.date) : entry.weightKg;
    points.push({ date: entry.date, weightKg: entry.weightKg, trendKg });
  }
  return points;
}

/** Returns null before the first point. After the last point, the trend keeps that point's value. */
export function getTrendOnDate(points: readonly TrendPoint[], date: LocalDate): number | null {
  const index = points.findLastIndex((point) => point.date <= date);
  const previous = points[index];
  const next = points[index + 1];
  if (!previous) return null;
  return next && previous.date !== date ? advanceTrend(previous, next, date) : previous.trendKg;
}

/** otherPoints is the trend without entry. An entry that precedes all of them is compared with the first. */
export function isFarFromTrend(entry: DatedWeight, otherPoints: readonly TrendPoint[]): boolean {
  const trendKg = getTrendOnDate(otherPoints, entry.date) ?? otherPoints[0]?.trendKg;
  if (trendKg === undefined) return false;
  // Rounding to grams keeps a difference of exactly 3 kg from exceeding the threshold by a floating-point error.
  return Number(Math.abs(entry.weightKg - trendKg).toFixed(3)) > CONFIRMATION_THRESHOLD_KG;
}
