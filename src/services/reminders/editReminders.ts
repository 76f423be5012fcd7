import type { Transaction } from '@/db/database';
import { updatePreferences } from '@/db/preferencesRepository';
import { deleteReminder, listReminders, updateReminder, upsertReminder } from '@/db/reminderRepository';
import { getLabelError, getTriggerLimitError, getWeekdaysError } from '@/domain/reminders/reminderValidation';
import { assertValid, ValidationError } from '@/domain/validation';
import type { Reminder, ReminderDraft } from '@/types/reminder';

import type { Services } from '../interfaces';

import { reconcileReminders } from './reconcileReminders';

/** Rolls the edit back when it would exceed the trigger limit. */
function storeEdit({ database }: Services, applyEdit: (tx: Transaction) => Promise<void>): Promise<void> {
  return database.runTransaction(async (tx) => {
    await applyEdit(tx);
    assertValid(getTriggerLimitError(await listReminders(tx)));
  });
}

export async function requestReminderPermission(services: Services): Promise<void> {
  await services.reminderScheduler.requestPermission();
  await reconcileReminders(services);
}

/** Adds or replaces a reminder and switches it on. It is stored before the permission prompt, whatever the answer. */
export async function saveReminder(services: Services, draft: ReminderDraft): Promise<void> {
  assertValid(getWeekdaysError(draft.weekdays) ?? getLabelError(draft.label));
  await storeEdit(services, async (tx) => {
    await upsertReminder(tx, { ...draft, label: draft.label.trim(), enabled: true, notificationIds: [] });
    if (draft.kind === 'bedtime') await updatePreferences(tx, { isBedtimeOfferDismissed: true });
  });
  await requestReminderPermission(services);
}

export async function setReminderEnabled(
  services: Services,
  { id, enabled }: Pick<Reminder, 'id' | 'enabled'>,
): Promise<void> {
  await storeEdit(services, (tx) => updateReminder(tx, id, { enabled }));
  await reconcileReminders(services);
}

export async function removeReminder(services: Services, reminder: Reminder): Promise<void> {
  await storeEdit(services, (tx) => deleteReminder(tx, reminder.id));
  await reconcileReminders(services);
}

/** Undoes removeReminder. */
export async function restoreReminder(services: Services, reminder: Reminder): Promise<void> {
  await storeEdit(services, (tx) => upsertReminder(tx, reminder));
  await reconcileReminders(services);
}

export async function setRemindersPaused(services: Services, areRemindersPaused: boolean): Promise<void> {
  await storeEdit(services, (tx) => updatePreferences(tx, { areRemindersPaused }));
  await reconcileReminders(services);
}

export async function sendTestNotification({ reminderScheduler }: Services): Promise<void> {
  if ((await reminderScheduler.requestPermission()) !== 'granted') {
    throw new ValidationError('Notifications are off for Evenday in your phone’s settings.');
  }
  await reminderScheduler.presentNotification({
    title: 'Evenday',
    body: 'Your reminders will look like this',
    destination: 'today',
  });
}
