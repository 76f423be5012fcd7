import { desc, eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/types/calendar';
import type { WeeklyReview } from '@/types/review';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { weeklyReviews } from './schema';

const selectByWeek = defineSelect((tx) =>
  tx
    .select()
    .from(weeklyReviews)
    .where(eq(weeklyReviews.weekStart, sql.placeholder('weekStart'))),
);

export function findWeeklyReview(tx: Transaction, weekStart: LocalDate): Promise<WeeklyReview | null> {
  return selectFirstRow(selectByWeek(tx, { weekStart }));
}

/** Returns at most rowCount reviews, newest first. */
export function listLatestReviews(tx: Transaction, rowCount: number, rowOffset: number = 0): Promise<WeeklyReview[]> {
  return tx.select().from(weeklyReviews).orderBy(desc(weeklyReviews.weekStart)).limit(rowCount).offset(rowOffset);
}

export async function upsertWeeklyReview(tx: Transaction, review: WeeklyReview): Promise<void> {
  await tx.insert(weeklyReviews).values(review).onConflictDoUpdate({ target: weeklyReviews.weekStart, set: review });
}
