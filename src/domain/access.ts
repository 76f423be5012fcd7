import type { Entitlement, PremiumFeature } from '@/types/billing';

import { DEFAULT_WEEKLY_LOSS_RATE } from './stages/weeklyTarget';

const FREE_CHECKLIST_ITEM_COUNT = 1;
export const FREE_DAILY_ANALYSIS_COUNT = 3;

/** What the user's tier allows. Every gate in the app reads this value. */
export interface Access extends Record<PremiumFeature, boolean> {
  isPremium: boolean;
}

export function getAccess(entitlement: Entitlement | null, now: Date): Access {
  const hasExpired = entitlement?.expiresAt != null && now >= new Date(entitlement.expiresAt);
  const isPremium = entitlement !== null && entitlement.premium && !hasExpired;
  return {
    isPremium,
    fullChecklist: isPremium,
    weeklyReviews: isPremium,
    stageAdjustments: isPremium,
    trainingVariety: isPremium,
    unlimitedAnalyses: isPremium,
  };
}

export function selectVisibleItems<T>(items: T[], access: Access): T[] {
  return access.fullChecklist ? items : items.slice(0, FREE_CHECKLIST_ITEM_COUNT);
}

/** A rate above the default stays adjustable after expiry, so that slowing down never needs a purchase. */
export function canChangeRate(weeklyLossRate: number, access: Access): boolean {
  return access.stageAdjustments || weeklyLossRate > DEFAULT_WEEKLY_LOSS_RATE;
}

/** Returns null when meal analyses are unlimited. */
export function countRemainingAnalyses(analysisCount: number, access: Access): number | null {
  return access.unlimitedAnalyses ? null : Math.max(0, FREE_DAILY_ANALYSIS_COUNT - analysisCount);
}
