import type { Transaction } from '@/db/database';
import { findDayPlan, findLastOpenDate } from '@/db/dayPlanRepository';
import { listStageChanges } from '@/db/stageChangeRepository';
import { findWeeklyReview, upsertWeeklyReview } from '@/db/weeklyReviewRepository';
import { listLatestWeightEntries } from '@/db/weightEntryRepository';
import {
  generateWeeklyReview,
  MIN_REVIEW_ENTRY_COUNT,
  type WeeklyReviewInputs,
} from '@/domain/reviews/generateWeeklyReview';
import { selectPlateauChange } from '@/domain/reviews/plateauChange';
import { findActiveReview } from '@/domain/reviews/weeklyFocus';
import {
  findEndedPlateauStart,
  hasLeftMaintenanceRecently,
  listWeekTransitions,
} from '@/domain/reviews/weekTransitions';
import type { LocalDate } from '@/types/calendar';
import { getNextMonday, getWeekRange, getWeekStart } from '@/utils/localDate';

import type { PlanContext } from '../plan/planContext';

import { loadActivitySummary, loadPlateauSummary } from './summaries';

export async function countMissingReviewEntries(tx: Transaction): Promise<number> {
  return MIN_REVIEW_ENTRY_COUNT - (await listLatestWeightEntries(tx, MIN_REVIEW_ENTRY_COUNT)).length;
}

/** reviewedDate is the last opened day of the reviewed week. */
async function loadReviewInputs(
  tx: Transaction,
  context: PlanContext,
  reviewedDate: LocalDate,
): Promise<WeeklyReviewInputs> {
  const { plan, profile, points, access, lastOpenDate } = context;
  const week = getWeekRange(reviewedDate);
  const transitions = await listStageChanges(tx);
  const weekTransitions = listWeekTransitions(transitions, week.startDate);
  const plateauStartDate = findEndedPlateauStart(weekTransitions);
  const isFirstOpenOfNextWeek =
    lastOpenDate === reviewedDate && getNextMonday(reviewedDate) === getWeekStart(plan.currentDate);
  return {
    weekStart: week.startDate,
    isApplicable: isFirstOpenOfNextWeek || plateauStartDate !== null,
    plan,
    profile,
    points,
    access,
    summary: await loadActivitySummary(tx, week),
    stageChange: weekTransitions.at(-1)?.toStage ?? null,
    plateauChange:
      plateauStartDate === null ? null : selectPlateauChange(await loadPlateauSummary(tx, plateauStartDate)),
    previousFocusId: (await findDayPlan(tx, reviewedDate))?.weeklyFocusId ?? null,
    followsMaintenance: hasLeftMaintenanceRecently(transitions, week.endDate),
  };
}

/** Generates the review of the last opened week before the current one, once enough weight entries exist. */
export async function ensureWeeklyReview(tx: Transaction, context: PlanContext): Promise<PlanContext> {
  const { plan, access } = context;
  const reviewedDate = await findLastOpenDate(tx, getWeekStart(plan.currentDate));
  if (reviewedDate === null) return context;

  const storedReview = await findWeeklyReview(tx, getWeekStart(reviewedDate));
  // A purchase, or a renewal that arrives after the week's first open, makes this week's review again in full.
  const isNewlyUnlocked = findActiveReview(storedReview, plan, access)?.wasLocked === true;
  if (storedReview && !isNewlyUnlocked) return { ...context, latestReview: storedReview };
  if (!storedReview && (await countMissingReviewEntries(tx)) > 0) return context;

  const inputs = await loadReviewInputs(tx, context, reviewedDate);
  const { review, weeklyLossRate } = generateWeeklyReview({
    ...inputs,
    isApplicable: inputs.isApplicable || isNewlyUnlocked,
  });
  await upsertWeeklyReview(tx, review);
  const targetWeekStart = weeklyLossRate === plan.weeklyLossRate ? plan.targetWeekStart : null;
  return { ...context, latestReview: review, plan: { ...plan, weeklyLossRate, targetWeekStart } };
}
