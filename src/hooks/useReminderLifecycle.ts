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

  if (destination === 'mealPhoto') router.navigate('/meals/photo');
  else if (destination === 'windDown') router.navigate('/wind-down/today');
  else navigateToTab(destination === 'train' ? '/train' : '/');
}

/** Reconciles reminders on every foreground, and opens the destination of a tapped notification. */
export function useReminderLifecycle(): void {
  const { reminderScheduler } = useServices();
  const { mutate: reconcile } = useServiceMutation(reconcileReminders);

  useForegroundEffect(reconcile);
  useEffect(() => reminderScheduler.addTapListener(openDestination), [reminderScheduler]);
}
