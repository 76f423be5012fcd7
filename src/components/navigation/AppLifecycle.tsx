import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useToday } from '@/hooks/useToday';

/** Runs the work that follows the app's lifecycle once a profile exists, whichever screen is open. */
export function AppLifecycle(): null {
  // Loading Today is what records an open.
  useToday();
  useEntitlementRefresh();
  return null;
}
