import { and, eq } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { CheckIn } from '@/types/checkIn';

import type { Transaction } from './database';
import { matchDateRange } from './queryHelpers';
import { checkIns } from './schema';

export function listCheckIns(tx: Transaction, range: DateRange): Promise<CheckIn[]> {
  return tx.select().from(checkIns).where(matchDateRange(checkIns.date, range));
}

export async function listPeriodFlagDates(tx: Transaction, range: DateRange): Promise<LocalDate[]> {
  const rows = await tx
    .select({ date: checkIns.date })
    .from(checkIns)
    .where(and(matchDateRange(checkIns.date, range), eq(checkIns.period, true)));
  return rows.map((row) => row.date);
}

export async function upsertCheckIn(tx: Transaction, checkIn: CheckIn): Promise<void> {
  await tx.insert(checkIns).values(checkIn).onConflictDoUpdate({ target: checkIns.date, set: checkIn });
}
