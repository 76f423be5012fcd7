import type { Services } from '../interfaces';
import { reconcileReminders } from '../reminders/reconcileReminders';

/** The database is erased after the notifications and files, so that a failed erase leaves Settings open for a retry. */
export async function eraseAllData(services: Services): Promise<void> {
  const { reminderScheduler } = services;
  await reminderScheduler.cancel(await reminderScheduler.listScheduledIds());
  await services.fileStorage.deleteAllPhotos();
  await services.fileStorage.deleteTemporaryFiles();
  await services.database.erase();
  // A reconciliation that was already running can have scheduled notifications again.
  await reconcileReminders(services);
  await reminderScheduler.dismissDeliveredNotifications();
}
