import { add } from 'date-fns/add';

import type { BillingService } from '@/services/interfaces/billingService';
import type { Clock } from '@/services/interfaces/clock';
import type { Entitlement, Product } from '@/types/billing';
import type { Timestamp } from '@/types/calendar';

export const BILLING_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed', 'unreachable'] as const;

export interface FakeStoreState {
  /** What the next purchase does. With `unreachable`, every call rejects. */
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  subscriptionExpiresAt: Timestamp | null;
}

export const INITIAL_FAKE_STORE_STATE: FakeStoreState = { billingOutcome: 'purchased', subscriptionExpiresAt: null };

interface FakeStore {
  getState(): FakeStoreState;
  setState(changes: Partial<FakeStoreState>): void;
  subscribe(listener: (state: FakeStoreState, previousState: FakeStoreState) => void): () => void;
}

const FAKE_PRODUCTS: Product[] = [
  { id: 'fake.yearly', displayPrice: '£39.99', periodUnit: 'year', periodCount: 1 },
  { id: 'fake.monthly', displayPrice: '£5.99', periodUnit: 'month', periodCount: 1 },
];

export function createFakeBilling(clock: Clock, store: FakeStore): BillingService {
  function readStoreState(): FakeStoreState {
    const state = store.getState();
    if (state.billingOutcome === 'unreachable') throw new Error('The fake store is unreachable');
    return state;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const expiresAt = readStoreState().subscriptionExpiresAt;
    const checkedAt = clock.getNow().toISOString();
    return { premium: expiresAt !== null && expiresAt > checkedAt, expiresAt, checkedAt };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      readStoreState();
      return FAKE_PRODUCTS;
    },
    async purchase(productId) {
      const { billingOutcome } = readStoreState();
      if (billingOutcome === 'cancelled' || billingOutcome === 'pending') return billingOutcome;
      const product = FAKE_PRODUCTS.find(({ id }) => id === productId);
      if (!product || billingOutcome === 'failed') throw new Error(`The fake store refused productId "${productId}"`);

      const expiry = add(clock.getNow(), { [`${product.periodUnit}s`]: product.periodCount });
      store.setState({ subscriptionExpiresAt: expiry.toISOString() });
      return 'purchased';
    },
    // The fake has no management page, so opening it ends the subscription.
    openSubscriptionManagement: async () => store.setState({ subscriptionExpiresAt: null }),
    addChangeListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.subscriptionExpiresAt !== previousState.subscriptionExpiresAt) listener();
      }),
  };
}
