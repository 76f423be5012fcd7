import type { Entitlement } from '@/types/billing';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { entitlements, SINGLETON_ROW_ID } from './schema';

const selectEntitlements = defineSelect((tx) => tx.select().from(entitlements));

export function findEntitlement(tx: Transaction): Promise<Entitlement | null> {
  return selectFirstRow(selectEntitlements(tx));
}

export async function upsertEntitlement(tx: Transaction, entitlement: Entitlement): Promise<void> {
  await tx
    .insert(entitlements)
    .values({ id: SINGLETON_ROW_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlements.id, set: entitlement });
}
