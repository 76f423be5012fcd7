import { findWeeklyReview, listLatestReviews } from '@/db/weeklyReviewRepository';
import type { LocalDate } from '@/types/calendar';
import type { WeeklyReview } from '@/types/review';

import type { CoreServices } from '../interfaces';
import { PAGE_ROW_COUNT } from '../pagination';

export function loadWeeklyReview({ database }: CoreServices, weekStart: LocalDate): Promise<WeeklyReview | null> {
  return database.runTransaction((tx) => findWeeklyReview(tx, weekStart));
}

export function loadReviewPage({ database }: CoreServices, rowOffset: number): Promise<WeeklyReview[]> {
  return database.runTransaction((tx) => listLatestReviews(tx, PAGE_ROW_COUNT, rowOffset));
}
