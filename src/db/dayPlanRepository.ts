import { desc, eq, lt } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { StoredDayPlan } from '@/types/dayPlan';

import type { Transaction } from './database';
import { matchDateRange, selectFirstRow } from './queryHelpers';
import { dayPlans } from './schema';

export function findDayPlan(tx: Transaction, date: LocalDate): Promise<StoredDayPlan | null> {
  return selectFirstRow(tx.select().from(dayPlans).where(eq(dayPlans.date, date)));
}

/** Returns the plans in range, oldest first. */
export function listDayPlans(
  tx: Transaction,
  range: DateRange,
): Promise<Pick<StoredDayPlan, 'date' | 'priorityId' | 'items'>[]> {
  const { date, priorityId, items } = dayPlans;
  return tx.select({ date, priorityId, items }).from(dayPlans).where(matchDateRange(date, range)).orderBy(date);
}

export async function findLastOpenDate(tx: Transaction, beforeDate: LocalDate): Promise<LocalDate | null> {
  const { date } = dayPlans;
  const [row] = await tx.select({ date }).from(dayPlans).where(lt(date, beforeDate)).orderBy(desc(date)).limit(1);
  return row?.date ?? null;
}

export async function upsertDayPlan(tx: Transaction, dayPlan: StoredDayPlan): Promise<void> {
  await tx.insert(dayPlans).values(dayPlan).onConflictDoUpdate({ target: dayPlans.date, set: dayPlan });
}
