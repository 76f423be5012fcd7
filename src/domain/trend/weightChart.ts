import type { DateRange, LocalDate } from '@/types/calendar';
import type { TrendPoint } from '@/types/weight';
import { countDaysBetween, getTrailingRange, listDates } from '@/utils/localDate';
import { clampNumber } from '@/utils/numbers';

import { DIRECTION_WINDOW_DAYS } from './trendDirection';
import { getTrendOnDate } from './weightTrend';

const MAX_DAILY_ROW_COUNT = 92;
const SAMPLED_POINT_COUNT = 52;
const MIN_CHART_DAYS = 7;
const MAX_AXIS_INTERVAL_COUNT = 4;
const AXIS_STEPS = [1, 2, 5, 10, 20, 50, 100];
const LARGEST_AXIS_STEP = 200;
const AXIS_MARGIN = 0.3;
const MIN_AXIS_SPAN = 3;

// Four weeks includes both of the days that the four-week change compares.
const CHART_RANGE_DAYS = { fourWeeks: DIRECTION_WINDOW_DAYS + 1, threeMonths: 91, year: 365, all: Infinity };
export type ChartRangeName = keyof typeof CHART_RANGE_DAYS;

/** A value is null on a day that has none. */
export interface ChartRow {
  date: LocalDate;
  /** The position on the date axis: days since the start of the range. */
  dayIndex: number;
  weightKg: number | null;
  trendKg: number | null;
}

/** Returns the days to plot. They end on today, and start no earlier than needed to include firstEntryDate. */
export function getChartRange(rangeName: ChartRangeName, firstEntryDate: LocalDate, today: LocalDate): DateRange {
  const historyDayCount = countDaysBetween(firstEntryDate, today) + 1;
  return getTrailingRange(today, clampNumber(historyDayCount, MIN_CHART_DAYS, CHART_RANGE_DAYS[rangeName]));
}

/** Returns how many days share one plotted point, which bounds the point count of a long range. */
export function getBucketDays({ startDate, endDate }: DateRange): number {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount <= MAX_DAILY_ROW_COUNT ? 1 : Math.ceil(dayCount / SAMPLED_POINT_COUNT);
}

/** points holds the range's sampled points, preceded by the last point before the range when there is one. */
export function buildChartRows(points: readonly TrendPoint[], range: DateRange): ChartRow[] {
  const lastEntryDate = points.at(-1)?.date;
  if (lastEntryDate === undefined || lastEntryDate < range.startDate) return [];

  const sampledDates = points.map((point) => point.date).filter((date) => date >= range.startDate);
  const dates =
    getBucketDays(range) === 1 ? listDates(range) : new Set([range.startDate, ...sampledDates, range.endDate]);
  return [...dates].map((date) => ({
    date,
    dayIndex: countDaysBetween(range.startDate, date),
    weightKg: points.find((point) => point.date === date)?.weightKg ?? null,
    trendKg: date > lastEntryDate ? null : getTrendOnDate(points, date),
  }));
}

/** Returns round bounds that enclose values with a margin. The minimum span keeps scale noise looking small. */
export function computeAxisBounds(values: readonly number[]): [number, number] {
  const valueSpan = Math.max(...values) - Math.min(...values);
  const margin = Math.max(AXIS_MARGIN, (MIN_AXIS_SPAN - valueSpan) / 2);
  const lowest = Math.min(...values) - margin;
  const highest = Math.max(...values) + margin;
  const countIntervals = (step: number): number => Math.ceil(highest / step) - Math.floor(lowest / step);
  const step =
    AXIS_STEPS.find((candidate) => countIntervals(candidate) <= MAX_AXIS_INTERVAL_COUNT) ?? LARGEST_AXIS_STEP;
  return [Math.floor(lowest / step) * step, Math.ceil(highest / step) * step];
}
