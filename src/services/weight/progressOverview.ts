import { listPeriodFlagDates } from '@/db/checkInRepository';
import { getProfile } from '@/db/profileRepository';
import { findFirstTrendPoint, findTrendPointBefore, sampleTrendPoints } from '@/db/trendPointRepository';
import { listLatestWeightEntries } from '@/db/weightEntryRepository';
import type { Access } from '@/domain/access';
import { listPeriods } from '@/domain/cycle';
import { findSafetyConcern, type SafetyConcern } from '@/domain/safety';
import { isAboveMaintenanceRange, isWithinMaintenanceRange } from '@/domain/stages/maintenance';
import { computeFourWeekTrend, findCurrentPoint, type FourWeekTrend } from '@/domain/trend/trendDirection';
import {
  buildChartRows,
  getBucketDays,
  getChartRange,
  type ChartRangeName,
  type ChartRow,
} from '@/domain/trend/weightChart';
import type { DateRange } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import type { WeeklyReview } from '@/types/review';
import type { TrendPoint, WeightEntryWithTrend } from '@/types/weight';
import { EARLIEST_DATE, isDateInRange, toLocalDate } from '@/utils/localDate';

import type { CoreServices } from '../interfaces';
import { PAGE_ROW_COUNT } from '../pagination';
import { runWithPlan } from '../plan/advancePlan';
import { countMissingReviewEntries } from '../reviews/ensureWeeklyReview';

// A band on the chart bridges up to two days without a check-in.
const PERIOD_BAND_GAP_DAYS = 3;

export interface ProgressOverview {
  profile: Profile;
  plan: Plan;
  access: Access;
  latestPoint: TrendPoint | null;
  fourWeekTrend: FourWeekTrend | null;
  safetyConcern: SafetyConcern | null;
  isWithinRange: boolean;
  isAboveRange: boolean;
  latestReview: WeeklyReview | null;
  missingReviewEntryCount: number;
}

export interface WeightChartData {
  range: DateRange;
  /** Empty when the range has no entry. */
  rows: ChartRow[];
  periods: DateRange[];
}

export function loadProgressOverview(services: CoreServices): Promise<ProgressOverview> {
  return runWithPlan(services, async (tx, { now, profile, plan, access, points, trendKg, latestReview }) => ({
    profile,
    plan,
    access,
    latestPoint: points.at(-1) ?? null,
    fourWeekTrend: computeFourWeekTrend(points, toLocalDate(now)),
    safetyConcern: findSafetyConcern(points, profile.heightCm, toLocalDate(now)),
    isWithinRange:
      plan.stage === 'maintenance' && isWithinMaintenanceRange(trendKg, profile.goalWeightKg, profile.heightCm),
    isAboveRange:
      plan.stage === 'maintenance' && points.length > 0 && isAboveMaintenanceRange(trendKg, profile.goalWeightKg),
    latestReview,
    missingReviewEntryCount: await countMissingReviewEntries(tx),
  }));
}

export function loadWeightChart(
  { database, clock }: CoreServices,
  rangeName: ChartRangeName,
): Promise<WeightChartData> {
  return database.runTransaction(async (tx) => {
    const today = toLocalDate(clock.getNow());
    const range = getChartRange(rangeName, (await findFirstTrendPoint(tx, EARLIEST_DATE))?.date ?? today, today);
    const bucketDays = getBucketDays(range);
    const [profile, previousPoint, points, flaggedDates] = await Promise.all([
      getProfile(tx),
      findTrendPointBefore(tx, range.startDate),
      sampleTrendPoints(tx, range, bucketDays),
      // A sampled chart cannot show single days.
      bucketDays === 1 ? listPeriodFlagDates(tx, range) : null,
    ]);
    // An old point is left out, because the line from it would stretch the axis beyond the range's own values.
    const leadingPoint = previousPoint && findCurrentPoint([previousPoint], range.startDate);
    const periods = flaggedDates ? listPeriods(profile, flaggedDates, PERIOD_BAND_GAP_DAYS) : [];
    return {
      range,
      rows: buildChartRows(leadingPoint ? [leadingPoint, ...points] : points, range),
      periods: periods.filter((period) => isDateInRange(period.endDate, range)),
    };
  });
}

export function loadWeightEntryPage({ database }: CoreServices, rowOffset: number): Promise<WeightEntryWithTrend[]> {
  return database.runTransaction((tx) => listLatestWeightEntries(tx, PAGE_ROW_COUNT, rowOffset));
}
