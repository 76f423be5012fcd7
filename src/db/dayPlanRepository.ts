import { desc, eq, lt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate, LocalTime } from '@/types/calendar';
import type { StoredDayPlan } from '@/types/dayPlan';

import type { Transaction } from './database';
import { defineSelect, matchDateRange, selectFirstRow } from './queryHelpers';
import { dayPlans } from './schema';

const selectByDate = defineSelect((tx) =>
  tx
    .select()
    .from(dayPlans)
    .where(eq(dayPlans.date, sql.placeholder('date'))),
);

export function findDayPlan(tx: Transaction, date: LocalDate): Promise<StoredDayPlan | null> {
  return selectFirstRow(selectByDate(tx, { date }));
}

const selectInRange = defineSelect((tx) => {
  const { date, priorityId, items } = dayPlans;
  return tx.select({ date, priorityId, items }).from(dayPlans).where(matchDateRange(date)).orderBy(date);
});

/** Returns the plans in range, oldest first. */
export function listDayPlans(
  tx: Transaction,
  range: DateRange,
): Promise<Pick<StoredDayPlan, 'date' | 'priorityId' | 'items'>[]> {
  return selectInRange(tx, range);
}

const selectLastDate = defineSelect((tx) => {
  const { date } = dayPlans;
  return tx
    .select({ date })
    .from(dayPlans)
    .where(lt(date, sql.placeholder('beforeDate')))
    .orderBy(desc(date))
    .limit(1);
});

export async function findLastOpenDate(tx: Transaction, beforeDate: LocalDate): Promise<LocalDate | null> {
  const [row] = await selectLastDate(tx, { beforeDate });
  return row?.date ?? null;
}

export async function updatePlanningTime(tx: Transaction, date: LocalDate, planningTime: LocalTime): Promise<void> {
  await tx.update(dayPlans).set({ planningTime }).where(eq(dayPlans.date, date));
}

export async function upsertDayPlan(tx: Transaction, dayPlan: StoredDayPlan): Promise<void> {
  await tx.insert(dayPlans).values(dayPlan).onConflictDoUpdate({ target: dayPlans.date, set: dayPlan });
}
