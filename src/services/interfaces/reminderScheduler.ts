import type {
  NotificationContent,
  NotificationPermission,
  ReminderDestination,
  SchedulableReminder,
} from '@/types/reminder';

export interface ReminderScheduler {
  /** `undetermined` means that requestPermission can still show the system's prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the notification ids. A trigger replaces any scheduled trigger with the same id. */
  schedule(reminder: SchedulableReminder): Promise<string[]>;
  cancel(notificationIds: readonly string[]): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  presentNotification(content: NotificationContent): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Calls listener for each tap on a notification, including the tap that launched the app. Returns its remover. */
  addTapListener(listener: (destination: ReminderDestination) => void): () => void;
}
