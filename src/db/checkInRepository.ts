import { and, eq } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { CheckIn } from '@/types/checkIn';

import type { Transaction } from './database';
import { defineSelect, matchDateRange } from './queryHelpers';
import { checkIns } from './schema';

const selectInRange = defineSelect((tx) => tx.select().from(checkIns).where(matchDateRange(checkIns.date)));

export function listCheckIns(tx: Transaction, range: DateRange): Promise<CheckIn[]> {
  return selectInRange(tx, range);
}

const selectPeriodFlags = defineSelect((tx) =>
  tx
    .select({ date: checkIns.date })
    .from(checkIns)
    .where(and(matchDateRange(checkIns.date), eq(checkIns.period, true))),
);

export async function listPeriodFlagDates(tx: Transaction, range: DateRange): Promise<LocalDate[]> {
  return (await selectPeriodFlags(tx, range)).map((row) => row.date);
}

export async function upsertCheckIn(tx: Transaction, checkIn: CheckIn): Promise<void> {
  await tx.insert(checkIns).values(checkIn).onConflictDoUpdate({ target: checkIns.date, set: checkIn });
}
