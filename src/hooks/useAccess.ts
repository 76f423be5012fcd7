import { router } from 'expo-router';

import type { Access } from '@/domain/access';
import { loadAccess } from '@/services/subscription';
import { dismissToast } from '@/stores/toastStore';
import type { PremiumFeature } from '@/types/billing';

import { useServiceQuery } from './useServiceQuery';

export function useAccess(): Access | undefined {
  return useServiceQuery(['access'], loadAccess);
}

/** Opens the paywall, led by feature. It closes itself after a purchase. */
export function openPaywall(feature: PremiumFeature): void {
  // A toast would cover the paywall's button.
  dismissToast();
  router.navigate({ pathname: '/paywall', params: { feature } });
}
