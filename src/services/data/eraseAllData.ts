import type { Services } from '../interfaces';
import { reconcileReminders } from '../reminders/reconcileReminders';

export async function eraseAllData(services: Services): Promise<void> {
  await services.fileStorage.deleteAllPhotos();
  await services.fileStorage.deleteTemporaryFiles();
  await services.database.erase();
  // With no reminder stored, reconciling cancels every scheduled notification.
  await reconcileReminders(services);
  await services.reminderScheduler.dismissDeliveredNotifications();
}
