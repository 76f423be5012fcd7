import { addDays } from 'date-fns/addDays';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Entitlement, Product } from '@/types/billing';

import { storeBillingModule, type StoreProduct, type StoreSubscription } from '../../../modules/store-billing';
import type { BillingService } from '../interfaces/billingService';
import type { Clock } from '../interfaces/clock';

const PRODUCT_IDS = ['evenday.premium.yearly', 'evenday.premium.monthly'];
const GRACE_PERIOD_DAYS = 7;
const PERIOD_UNITS: Record<string, Product['periodUnit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function getStore(): NonNullable<typeof storeBillingModule> {
  if (!storeBillingModule) throw new Error('The StoreBilling native module is not linked into this build');
  return storeBillingModule;
}

function toProduct({ id, displayPrice, period }: StoreProduct): Product {
  const [, periodCount, unitCode = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const periodUnit = PERIOD_UNITS[unitCode];
  if (!periodUnit) throw new Error(`Unsupported period "${period}" for product ${id}`);
  return { id, displayPrice, periodUnit, periodCount: Number(periodCount) };
}

/** The grace period applies when the store gives no expiry, or still grants a subscription whose expiry has passed. */
function getExpiryMs({ expiresAtMs }: StoreSubscription, now: Date): number {
  return expiresAtMs != null && expiresAtMs > now.getTime() ? expiresAtMs : addDays(now, GRACE_PERIOD_DAYS).getTime();
}

export function createStoreBilling(clock: Clock): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    const subscriptions = await getStore().getActiveSubscriptions();
    const now = clock.getNow();
    const expiriesMs = subscriptions
      .filter((subscription) => PRODUCT_IDS.includes(subscription.productId))
      .map((subscription) => getExpiryMs(subscription, now));
    const premium = expiriesMs.length > 0;
    const expiresAt = premium ? new Date(Math.max(...expiriesMs)).toISOString() : null;
    return { premium, expiresAt, checkedAt: now.toISOString() };
  }

  return {
    getEntitlement,
    async getProducts() {
      const products = (await getStore().getProducts(PRODUCT_IDS)).map(toProduct);
      return products.sort((first, second) => PRODUCT_IDS.indexOf(first.id) - PRODUCT_IDS.indexOf(second.id));
    },
    purchase: async (productId) => getStore().purchase(productId),
    async restore() {
      await getStore().syncPurchases();
      return getEntitlement();
    },
    async openSubscriptionManagement() {
      await openURL(MANAGEMENT_URL);
    },
    addChangeListener(listener) {
      const subscription = storeBillingModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
