import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { refreshEntitlement } from '@/services/subscription';

import { useForegroundEffect } from './useForegroundEffect';
import { useServiceMutation } from './useServiceMutation';

/** Refreshes the cached entitlement on foreground and on every change that the store reports. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { mutate: requestRefresh } = useServiceMutation(refreshEntitlement);

  useForegroundEffect(requestRefresh);
  useEffect(() => billing.addChangeListener(() => requestRefresh()), [billing, requestRefresh]);
}
