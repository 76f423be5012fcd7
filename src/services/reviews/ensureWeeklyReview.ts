import type { Transaction } from '@/db/database';
import { findDayPlan, findLastOpenDate } from '@/db/dayPlanRepository';
import { listStageChanges } from '@/db/stageChangeRepository';
import { findWeeklyReview, insertWeeklyReview } from '@/db/weeklyReviewRepository';
import { listLatestWeightEntries } from '@/db/weightEntryRepository';
import {
  generateWeeklyReview,
  MIN_REVIEW_ENTRY_COUNT,
  type WeeklyReviewInputs,
} from '@/domain/reviews/generateWeeklyReview';
import { selectPlateauChange, type PlateauChange } from '@/domain/reviews/plateauChange';
import type { LocalDate } from '@/types/calendar';
import type { StageChange } from '@/types/plan';
import { getNextMonday, getWeekRange, getWeekStart } from '@/utils/localDate';

import { loadActivitySummary, loadPlateauSummary } from './summaries';
import type { PlanContext } from '../plan/planContext';

export async function countMissingReviewEntries(tx: Transaction): Promise<number> {
  return MIN_REVIEW_ENTRY_COUNT - (await listLatestWeightEntries(tx, MIN_REVIEW_ENTRY_COUNT)).length;
}

/** A stage that ends by the calendar ends as a Monday begins, so that change belongs to the week before. */
function isChangeOfWeek({ cause, dueDate }: StageChange, weekStart: LocalDate): boolean {
  const isCalendarChange = cause === 'adaptationCompleted' || cause === 'plateauReviewCompleted';
  if (isCalendarChange) return dueDate > weekStart && dueDate <= getNextMonday(weekStart);
  return getWeekStart(dueDate) === weekStart;
}

async function loadPlateauChange(tx: Transaction, weekChanges: readonly StageChange[]): Promise<PlateauChange | null> {
  const plateauStart = weekChanges.find((change) => change.cause === 'plateauDetected');
  if (!plateauStart || weekChanges.at(-1)?.cause !== 'plateauReviewCompleted') return null;
  return selectPlateauChange(await loadPlateauSummary(tx, plateauStart.dueDate));
}

async function loadReviewInputs(
  tx: Transaction,
  { plan, profile, points, access }: PlanContext,
  lastOpenDate: LocalDate,
): Promise<WeeklyReviewInputs> {
  const week = getWeekRange(lastOpenDate);
  const weekChanges = (await listStageChanges(tx)).filter((change) => isChangeOfWeek(change, week.startDate));
  return {
    weekStart: week.startDate,
    plan,
    points,
    access,
    summary: await loadActivitySummary(tx, week),
    stageChange: weekChanges.at(-1)?.toStage ?? null,
    plateauChange: await loadPlateauChange(tx, weekChanges),
    previousFocusId: (await findDayPlan(tx, lastOpenDate))?.weeklyFocusId ?? null,
    trainingDaysPerWeek: profile.trainingDaysPerWeek,
  };
}

/** Generates the review of the last opened week before the current one, once enough weight entries exist. */
export async function ensureWeeklyReview(tx: Transaction, context: PlanContext): Promise<PlanContext> {
  const lastOpenDate = await findLastOpenDate(tx, getWeekStart(context.plan.currentDate));
  if (lastOpenDate === null) return context;

  const storedReview = await findWeeklyReview(tx, getWeekStart(lastOpenDate));
  if (storedReview) return { ...context, latestReview: storedReview };
  if ((await countMissingReviewEntries(tx)) > 0) return context;

  const { review, weeklyLossRate } = generateWeeklyReview(await loadReviewInputs(tx, context, lastOpenDate));
  await insertWeeklyReview(tx, review);
  const targetWeekStart = weeklyLossRate === context.plan.weeklyLossRate ? context.plan.targetWeekStart : null;
  return { ...context, latestReview: review, plan: { ...context.plan, weeklyLossRate, targetWeekStart } };
}
