import type { Transaction } from '@/db/database';
import { upsertProfile } from '@/db/profileRepository';
import { findFirstTrendPoint, findTrendPointBefore } from '@/db/trendPointRepository';
import { deleteWeightEntry, findWeightEntry, listWeightEntries, upsertWeightEntry } from '@/db/weightEntryRepository';
import { WEIGH_IN_ACTION_ID } from '@/domain/dayPlan/planTask';
import { describeWeighIn } from '@/domain/trend/describeWeighIn';
import { findCurrentPoint } from '@/domain/trend/trendDirection';
import { computeWeightTrend, getTrendOnDate, isFarFromTrend } from '@/domain/trend/weightTrend';
import { assertValid, getPastDateError, getWeightError } from '@/domain/validation';
import type { DatedWeight, TrendPoint, WeightEntry } from '@/types/weight';
import { shiftDate, toLocalDate } from '@/utils/localDate';

import type { CoreServices } from '../interfaces';
import { advancePlan, runWithPlan } from '../plan/advancePlan';
import { loadCycleStatus } from '../plan/cycleStatus';
import { completePlannedAction } from '../today/completions';

import { refreshTrend } from './refreshTrend';

export interface WeightSubmission extends DatedWeight {
  /** Set when an existing entry is edited. */
  entryId?: number;
  isConfirmed: boolean;
}

export type RecordWeightResult =
  | { status: 'saved'; message: string }
  /** differenceKg is null after a long gap, when the trend is too old to compare with in words. */
  | { status: 'needsConfirmation'; differenceKg: number | null };

/** Returns the trend around the submission's date, computed without the entry that it edits. */
async function loadSurroundingPoints(tx: Transaction, { date, entryId }: WeightSubmission): Promise<TrendPoint[]> {
  const previousPoint = await findTrendPointBefore(tx, date);
  // The edited entry may be the one before date, so the seed is taken one point earlier.
  const startDate = previousPoint?.date ?? date;
  const seedPoint = await findTrendPointBefore(tx, startDate);
  const nextPoint = await findFirstTrendPoint(tx, shiftDate(date, 1));
  const entries = await listWeightEntries(tx, { startDate, endDate: nextPoint?.date ?? date });
  const otherEntries = entries.filter((entry) => entry.id !== entryId);
  return seedPoint ? [seedPoint, ...computeWeightTrend(otherEntries, seedPoint)] : computeWeightTrend(otherEntries);
}

async function findConfirmation(tx: Transaction, submission: WeightSubmission): Promise<RecordWeightResult | null> {
  const points = await loadSurroundingPoints(tx, submission);
  if (!isFarFromTrend(submission, points)) return null;
  const trendKg = findCurrentPoint(points, submission.date) ? getTrendOnDate(points, submission.date) : null;
  return { status: 'needsConfirmation', differenceKg: trendKg === null ? null : submission.weightKg - trendKg };
}

export function recordWeight(services: CoreServices, submission: WeightSubmission): Promise<RecordWeightResult> {
  const { date, weightKg, entryId, isConfirmed } = submission;
  return runWithPlan(services, async (tx, { now, profile, plan: previousPlan }) => {
    assertValid(getWeightError(weightKg, profile.units) ?? getPastDateError(date, toLocalDate(now)));
    const confirmation = isConfirmed ? null : await findConfirmation(tx, submission);
    if (confirmation) return confirmation;

    const editedEntry = entryId === undefined ? null : await findWeightEntry(tx, entryId);
    await upsertWeightEntry(tx, { createdAt: now.toISOString(), ...editedEntry, date, weightKg });
    await refreshTrend(tx, editedEntry && editedEntry.date < date ? editedEntry.date : date);
    const correctsStartWeight = editedEntry?.createdAt === profile.createdAt && editedEntry.weightKg !== weightKg;
    if (correctsStartWeight) await upsertProfile(tx, { ...profile, startWeightKg: weightKg });

    const { plan, points } = await advancePlan(tx, services, editedEntry ? 'open' : 'weighIn');
    if (editedEntry) return { status: 'saved', message: 'Your entry and your trend are updated.' };

    const isCurrent = date === plan.currentDate || date === toLocalDate(now);
    if (isCurrent) await completePlannedAction(tx, { date: plan.currentDate, actionId: WEIGH_IN_ACTION_ID });
    if (plan.stage === 'maintenance' && previousPlan.stage !== 'maintenance') {
      return { status: 'saved', message: 'Saved, and you’ve reached your range. Maintenance begins today.' };
    }
    const { isWaterRetentionLikely } = await loadCycleStatus(tx, profile, date);
    const { units } = profile;
    const message = describeWeighIn({ entry: submission, points, stage: plan.stage, units, isWaterRetentionLikely });
    return { status: 'saved', message };
  });
}

export function removeWeightEntry({ database }: CoreServices, entry: WeightEntry): Promise<void> {
  return database.runTransaction(async (tx) => {
    await deleteWeightEntry(tx, entry.id);
    await refreshTrend(tx, entry.date);
  });
}

/** Undoes removeWeightEntry. */
export function restoreWeightEntry({ database }: CoreServices, entry: WeightEntry): Promise<void> {
  const { id, date, weightKg, createdAt } = entry;
  return database.runTransaction(async (tx) => {
    await upsertWeightEntry(tx, { id, date, weightKg, createdAt });
    await refreshTrend(tx, date);
  });
}
