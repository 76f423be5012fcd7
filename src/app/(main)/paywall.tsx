import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { SubscriptionOffer } from '@/components/paywall/SubscriptionOffer';
import { SubscriptionStatus } from '@/components/paywall/SubscriptionStatus';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import { showToast } from '@/stores/toastStore';
import { PREMIUM_FEATURES } from '@/types/billing';
import { navigateBack } from '@/utils/navigation';

export default function PaywallScreen(): ReactElement {
  const params = useLocalSearchParams<{ feature?: string }>();
  const access = useAccess();
  const feature = PREMIUM_FEATURES.find((candidate) => candidate === params.feature);
  const isFeatureUnlocked = useIsFocused() && feature !== undefined && access?.[feature];

  useEffect(() => {
    if (!isFeatureUnlocked) return;
    showToast({ message: 'Premium is on. Thank you.' });
    navigateBack();
  }, [isFeatureUnlocked]);

  if (!access) return <Screen />;
  return access.isPremium ? <SubscriptionStatus /> : <SubscriptionOffer feature={feature} />;
}
