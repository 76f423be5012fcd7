import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PremiumFeature } from '@/types/billing';

import { openPaywall, useAccess } from './useAccess';

/** Returns a function that runs action, or opens the paywall and runs action on return from a purchase. */
export function usePremiumAction(feature: PremiumFeature, action: () => void): () => void {
  const navigation = useNavigation();
  const isAllowed = useAccess()?.[feature];
  const isAwaitingPaywall = useRef(false);

  const resumeAction = useEffectEvent(() => {
    if (isAwaitingPaywall.current && isAllowed) action();
    isAwaitingPaywall.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => resumeAction()), [navigation]);

  return () => {
    if (isAllowed) return action();
    isAwaitingPaywall.current = true;
    openPaywall(feature);
  };
}
