import { router } from 'expo-router';

import type { Access } from '@/domain/access';
import { loadAccess } from '@/services/subscription';
import type { PremiumFeature } from '@/types/billing';

import { useServiceQuery } from './useServiceQuery';

export function useAccess(): Access | undefined {
  return useServiceQuery(['access'], loadAccess);
}

/** Opens the paywall, led by feature. After a purchase it goes back, or on to nextPath when that is given. */
export function openPaywall(feature: PremiumFeature, nextPath?: string): void {
  router.push({ pathname: '/paywall', params: { feature, nextPath } });
}
