import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/navigation/SheetHost';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useReminderLifecycle } from '@/hooks/useReminderLifecycle';

// A screen that a link or a notification opens gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  useEntitlementRefresh();
  useReminderLifecycle();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SheetHost />
    </>
  );
}
