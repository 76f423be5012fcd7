import type { LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';
import { DAYS_PER_WEEK, shiftDate } from '@/utils/localDate';

import { findCurrentPoint } from './trend/trendDirection';
import { getTrendOnDate } from './trend/weightTrend';

const MIN_HEALTHY_BMI = 18.5;
const UNSAFE_WEEKLY_LOSS_RATE = 0.015;
const UNSAFE_LOSS_WEEK_COUNT = 3;

export type SafetyConcern = 'lowWeight' | 'rapidLoss';

export function getLowestHealthyWeightKg(heightCm: number): number {
  return MIN_HEALTHY_BMI * (heightCm / 100) ** 2;
}

function isUnsafeWeek(points: readonly TrendPoint[], endDate: LocalDate): boolean {
  const startKg = getTrendOnDate(points, shiftDate(endDate, -DAYS_PER_WEEK));
  const endKg = getTrendOnDate(points, endDate);
  return startKg !== null && endKg !== null && (startKg - endKg) / startKg > UNSAFE_WEEKLY_LOSS_RATE;
}

export function findSafetyConcern(
  points: readonly TrendPoint[],
  heightCm: number,
  date: LocalDate,
): SafetyConcern | null {
  const latestPoint = points.at(-1);
  if (latestPoint && latestPoint.trendKg < getLowestHealthyWeightKg(heightCm)) return 'lowWeight';

  const currentPoint = findCurrentPoint(points, date);
  if (!currentPoint) return null;
  const weekEndDates = Array.from({ length: UNSAFE_LOSS_WEEK_COUNT }, (_, weekIndex) =>
    shiftDate(currentPoint.date, -weekIndex * DAYS_PER_WEEK),
  );
  return weekEndDates.every((endDate) => isUnsafeWeek(points, endDate)) ? 'rapidLoss' : null;
}
