import type { Transaction } from '@/db/database';
import { findTrendPointBefore, replaceTrendPointsFrom } from '@/db/trendPointRepository';
import { listWeightEntriesFrom } from '@/db/weightEntryRepository';
import { computeWeightTrend } from '@/domain/trend/weightTrend';
import type { LocalDate } from '@/types/calendar';

/** Recomputes the stored trend from startDate on. Every write to weightEntries is followed by this. */
export async function refreshTrend(tx: Transaction, startDate: LocalDate): Promise<void> {
  const [seedPoint, entries] = await Promise.all([
    findTrendPointBefore(tx, startDate),
    listWeightEntriesFrom(tx, startDate),
  ]);
  await replaceTrendPointsFrom(tx, startDate, computeWeightTrend(entries, seedPoint ?? undefined));
}
