import type { Timestamp } from './calendar';

export interface Entitlement {
  premium: boolean;
  expiresAt: Timestamp | null;
  checkedAt: Timestamp;
}

export interface Product {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export const PREMIUM_FEATURES = [
  'fullChecklist',
  'weeklyReviews',
  'stageAdjustments',
  'trainingVariety',
  'unlimitedAnalyses',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
