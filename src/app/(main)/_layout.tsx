import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/navigation/SheetHost';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useReminderLifecycle } from '@/hooks/useReminderLifecycle';
import { useToday } from '@/hooks/useToday';

// A screen that a link or a notification opens gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  // Loading Today is what records an open, whichever screen is shown.
  const today = useToday();
  useEntitlementRefresh();
  useReminderLifecycle();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {today && <SheetHost today={today} />}
    </>
  );
}
