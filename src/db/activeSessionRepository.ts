import type { ActiveWalk } from '@/types/timer';
import type { ActiveWorkout } from '@/types/workout';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { activeSessions, SINGLETON_ROW_ID } from './schema';

interface ActiveSessions {
  walk: ActiveWalk | null;
  workout: ActiveWorkout | null;
}

const selectActiveSessions = defineSelect((tx) => tx.select().from(activeSessions));

export async function getActiveSessions(tx: Transaction): Promise<ActiveSessions> {
  return (await selectFirstRow(selectActiveSessions(tx))) ?? { walk: null, workout: null };
}

export async function updateActiveSessions(tx: Transaction, changes: Partial<ActiveSessions>): Promise<void> {
  await tx
    .insert(activeSessions)
    .values({ id: SINGLETON_ROW_ID, ...changes })
    .onConflictDoUpdate({ target: activeSessions.id, set: changes });
}
