import { updateReminder } from '@/db/reminderRepository';
import { buildNotificationContent } from '@/domain/reminders/notificationContent';
import { listTriggers } from '@/domain/reminders/triggers';
import type { SleepSchedule } from '@/types/profile';
import type { Reminder } from '@/types/reminder';
import { createSerialQueue } from '@/utils/serialQueue';

import type { Services } from '../interfaces';
import type { ReminderScheduler } from '../interfaces/reminderScheduler';

import { loadReminderOverview } from './reminderOverview';

const enqueueReconciliation = createSerialQueue();

/** When the system refuses, the stored ids stay. An edit clears them, so an outdated trigger is then cancelled. */
function scheduleReminder(
  scheduler: ReminderScheduler,
  reminder: Reminder,
  sleepSchedule: SleepSchedule,
): Promise<string[]> {
  const triggers = listTriggers(reminder, sleepSchedule);
  return scheduler
    .schedule({ ...buildNotificationContent(reminder), kind: reminder.kind, triggers })
    .catch(() => reminder.notificationIds);
}

/**
 * Makes the system's schedule equal to the database's active reminders. Unchanged reminders are scheduled again too,
 * because Android's alarms are absolute and do not follow a change of time zone.
 */
export function reconcileReminders(services: Services): Promise<void> {
  const { database, reminderScheduler } = services;
  return enqueueReconciliation(async () => {
    const { profile, reminders, activeReminders } = await loadReminderOverview(services);
    const expectedIds: string[] = [];
    for (const reminder of reminders) {
      const isActive = profile !== null && activeReminders.includes(reminder);
      const notificationIds = isActive ? await scheduleReminder(reminderScheduler, reminder, profile) : [];
      expectedIds.push(...notificationIds);
      if (notificationIds.join() !== reminder.notificationIds.join()) {
        await database.runTransaction((tx) => updateReminder(tx, reminder.id, { notificationIds }));
      }
    }
    const scheduledIds = await reminderScheduler.listScheduledIds();
    await reminderScheduler.cancel(scheduledIds.filter((notificationId) => !expectedIds.includes(notificationId)));
  });
}
