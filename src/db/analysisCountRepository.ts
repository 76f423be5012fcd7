import { eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/types/calendar';

import type { Transaction } from './database';
import { analysisCounts } from './schema';

export async function getAnalysisCount(tx: Transaction, date: LocalDate): Promise<number> {
  const [row] = await tx.select().from(analysisCounts).where(eq(analysisCounts.date, date));
  return row?.analysisCount ?? 0;
}

export async function incrementAnalysisCount(tx: Transaction, date: LocalDate): Promise<void> {
  await tx
    .insert(analysisCounts)
    .values({ date, analysisCount: 1 })
    .onConflictDoUpdate({
      target: analysisCounts.date,
      set: { analysisCount: sql`${analysisCounts.analysisCount} + 1` },
    });
}
