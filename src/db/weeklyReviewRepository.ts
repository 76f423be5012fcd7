import { desc, eq } from 'drizzle-orm';

import type { LocalDate } from '@/types/calendar';
import type { WeeklyReview } from '@/types/review';

import type { Transaction } from './database';
import { selectFirstRow } from './queryHelpers';
import { weeklyReviews } from './schema';

export function findWeeklyReview(tx: Transaction, weekStart: LocalDate): Promise<WeeklyReview | null> {
  return selectFirstRow(tx.select().from(weeklyReviews).where(eq(weeklyReviews.weekStart, weekStart)));
}

/** Returns at most rowCount reviews, newest first. */
export function listLatestReviews(tx: Transaction, rowCount: number, rowOffset: number = 0): Promise<WeeklyReview[]> {
  return tx.select().from(weeklyReviews).orderBy(desc(weeklyReviews.weekStart)).limit(rowCount).offset(rowOffset);
}

export async function insertWeeklyReview(tx: Transaction, review: WeeklyReview): Promise<void> {
  await tx.insert(weeklyReviews).values(review);
}
