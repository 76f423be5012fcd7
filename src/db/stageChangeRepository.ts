import { eq } from 'drizzle-orm';

import type { StageChange, StageTransition } from '@/types/plan';

import type { Transaction } from './database';
import { defineSelect } from './queryHelpers';
import { stageChanges } from './schema';

export async function insertStageChange(tx: Transaction, transition: StageTransition): Promise<void> {
  await tx.insert(stageChanges).values({ ...transition, isAcknowledged: false });
}

const selectAll = defineSelect((tx) => tx.select().from(stageChanges).orderBy(stageChanges.id));

/** Returns every change, oldest first. */
export function listStageChanges(tx: Transaction): Promise<StageChange[]> {
  return selectAll(tx);
}

export async function markStageChangeAcknowledged(tx: Transaction, stageChangeId: number): Promise<void> {
  await tx.update(stageChanges).set({ isAcknowledged: true }).where(eq(stageChanges.id, stageChangeId));
}
