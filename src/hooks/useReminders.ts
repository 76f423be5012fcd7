import { useIsMutating } from '@tanstack/react-query';

import { removeReminder, restoreReminder } from '@/services/reminders/editReminders';
import { loadReminderOverview, type ReminderOverview } from '@/services/reminders/reminderOverview';
import { showToast } from '@/stores/toastStore';
import type { Reminder } from '@/types/reminder';

import { useServiceMutation, type ServiceMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';

export function useReminders(): ReminderOverview | undefined {
  return useServiceQuery(['reminders'], loadReminderOverview);
}

/** Returns the active reminders that the system refused. During a save, reminders are briefly unscheduled. */
export function useUnscheduledReminders({ activeReminders }: ReminderOverview): Reminder[] {
  const isSaving = useIsMutating() > 0;
  return activeReminders.filter((reminder) => !isSaving && reminder.notificationIds.length === 0);
}

/** Deletes a reminder and offers to undo that. */
export function useRemoveReminder(): ServiceMutation<void, Reminder> {
  const { mutate: undoRemoval } = useServiceMutation(restoreReminder);
  return useServiceMutation(removeReminder, {
    onSuccess: (_result, reminder) => showToast({ message: 'Reminder deleted', onUndo: () => undoRemoval(reminder) }),
  });
}
