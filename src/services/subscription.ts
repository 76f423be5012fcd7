import { findEntitlement, upsertEntitlement } from '@/db/entitlementRepository';
import { getAccess, type Access } from '@/domain/access';
import type { Entitlement, PurchaseOutcome } from '@/types/billing';

import type { CoreServices, Services } from './interfaces';

type BillingServices = Pick<Services, 'billing' | 'clock' | 'database'>;

export type SubscriptionOutcome = PurchaseOutcome | 'restored' | 'nothingToRestore' | 'failed';

export async function loadAccess({ database, clock }: CoreServices): Promise<Access> {
  return getAccess(await database.runTransaction(findEntitlement), clock.getNow());
}

/** Caches entitlement and returns true when it grants premium. */
async function cacheEntitlement({ database, clock }: BillingServices, entitlement: Entitlement): Promise<boolean> {
  await database.runTransaction((tx) => upsertEntitlement(tx, entitlement));
  return getAccess(entitlement, clock.getNow()).isPremium;
}

/** Leaves the cache unchanged when the store cannot be reached, so that it is honoured until expiresAt. */
export async function refreshEntitlement(services: BillingServices): Promise<boolean> {
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  return entitlement !== null && cacheEntitlement(services, entitlement);
}

export async function purchaseSubscription(services: BillingServices, productId: string): Promise<SubscriptionOutcome> {
  const outcome = await services.billing.purchase(productId).catch(() => 'failed' as const);
  if (outcome !== 'purchased') return outcome;
  // Only the store's entitlement grants premium. Until it confirms the purchase, the purchase is pending.
  return (await refreshEntitlement(services)) ? 'purchased' : 'pending';
}

export async function restoreSubscription(services: BillingServices): Promise<SubscriptionOutcome> {
  const entitlement = await services.billing.restore().catch(() => null);
  if (!entitlement) return 'failed';
  return (await cacheEntitlement(services, entitlement)) ? 'restored' : 'nothingToRestore';
}
