import type { DateRange, LocalDate } from '@/types/calendar';
import type { Profile } from '@/types/profile';
import { countDaysBetween, shiftDate } from '@/utils/localDate';

const NEW_CYCLE_GAP_DAYS = 14;
const PREMENSTRUAL_DAYS = 5;
const PREDICTION_EXPIRY_DAYS = 7;
const TYPICAL_PERIOD_DAYS = 5;

/** Covers the longest cycle, its overdue week and the period that started it. */
export const CYCLE_HISTORY_DAYS = 120;

type CycleSettings = Pick<Profile, 'cycleEnabled' | 'lastPeriodStart' | 'cycleLengthDays'>;

export interface CycleStatus {
  expectedPeriodDate: LocalDate | null;
  isPremenstrual: boolean;
  /** True shortly before and during a period, when a higher weight is likely to be water. */
  isWaterRetentionLikely: boolean;
}

/** Groups flaggedDates and lastPeriodStart into periods, oldest first. gapDays without a flag separate two periods. */
export function listPeriods(
  settings: CycleSettings,
  flaggedDates: readonly LocalDate[],
  gapDays: number = NEW_CYCLE_GAP_DAYS,
): DateRange[] {
  if (!settings.cycleEnabled) return [];
  const dates = settings.lastPeriodStart === null ? [...flaggedDates] : [...flaggedDates, settings.lastPeriodStart];
  const periods: DateRange[] = [];
  for (const date of dates.sort()) {
    const latestPeriod = periods.at(-1);
    if (latestPeriod && countDaysBetween(latestPeriod.endDate, date) - 1 < gapDays) {
      latestPeriod.endDate = date;
    } else {
      periods.push({ startDate: date, endDate: date });
    }
  }
  return periods;
}

function predictPeriodDate(cycleStart: LocalDate, cycleLengthDays: number | null, date: LocalDate): LocalDate | null {
  if (cycleLengthDays === null) return null;
  const expectedDate = shiftDate(cycleStart, cycleLengthDays);
  return countDaysBetween(expectedDate, date) < PREDICTION_EXPIRY_DAYS ? expectedDate : null;
}

export function getCycleStatus(
  settings: CycleSettings,
  flaggedDates: readonly LocalDate[],
  date: LocalDate,
): CycleStatus {
  const latestPeriod = listPeriods(settings, flaggedDates).findLast((period) => period.startDate <= date);
  if (!latestPeriod) return { expectedPeriodDate: null, isPremenstrual: false, isWaterRetentionLikely: false };

  const expectedPeriodDate = predictPeriodDate(latestPeriod.startDate, settings.cycleLengthDays, date);
  const daysUntilPeriod = expectedPeriodDate === null ? Infinity : countDaysBetween(date, expectedPeriodDate);
  const isDuringPeriod =
    date <= latestPeriod.endDate || countDaysBetween(latestPeriod.startDate, date) < TYPICAL_PERIOD_DAYS;
  const isPeriodNear = daysUntilPeriod <= PREMENSTRUAL_DAYS;
  return {
    expectedPeriodDate,
    isPremenstrual: isPeriodNear && daysUntilPeriod > 0 && !isDuringPeriod,
    isWaterRetentionLikely: isPeriodNear || isDuringPeriod,
  };
}
