import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import type { ReminderDestination } from '@/types/reminder';
import { navigateToTab } from '@/utils/navigation';

import { useForegroundEffect } from './useForegroundEffect';
import { useServiceMutation } from './useServiceMutation';

function openDestination(destination: ReminderDestination): void {
  if (destination === 'checkIn' || destination === 'weighIn') openSheet(destination);
  else closeSheet();

  // Returning to the tabs first closes a flow that was left open, such as the previous night's wind-down.
  navigateToTab(destination === 'train' ? '/train' : '/');
  if (destination === 'mealPhoto') router.push('/meals/photo');
  if (destination === 'windDown') router.push('/wind-down/today');
}

/** Reconciles reminders on every foreground, and opens the destination of a tapped notification. */
export function useReminderLifecycle(): void {
  const { reminderScheduler } = useServices();
  const { mutate: requestReconciliation } = useServiceMutation(reconcileReminders);

  useForegroundEffect(requestReconciliation);
  useEffect(() => reminderScheduler.addTapListener(openDestination), [reminderScheduler]);
}
