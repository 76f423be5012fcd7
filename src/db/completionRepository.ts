import { and, eq } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/types/calendar';
import type { Completion } from '@/types/dayPlan';

import type { Transaction } from './database';
import { defineSelect, matchDateRange } from './queryHelpers';
import { completions } from './schema';

const selectInRange = defineSelect((tx) => tx.select().from(completions).where(matchDateRange(completions.date)));

export function listCompletions(tx: Transaction, range: DateRange): Promise<Completion[]> {
  return selectInRange(tx, range);
}

export async function upsertCompletion(tx: Transaction, completion: Completion): Promise<void> {
  const target = [completions.date, completions.actionId];
  await tx.insert(completions).values(completion).onConflictDoUpdate({ target, set: completion });
}

export async function deleteCompletion(tx: Transaction, date: LocalDate, actionId: string): Promise<void> {
  await tx.delete(completions).where(and(eq(completions.date, date), eq(completions.actionId, actionId)));
}
