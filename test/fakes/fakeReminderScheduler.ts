import { findNextFireTime } from '@/domain/reminders/triggers';
import type { ReminderScheduler } from '@/services/interfaces/reminderScheduler';
import type {
  NotificationContent,
  NotificationPermission,
  ReminderDestination,
  ReminderTrigger,
} from '@/types/reminder';

type ScheduledNotification = NotificationContent & ReminderTrigger;

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: NotificationPermission;
  /** What the user answers when the permission prompt is shown. */
  promptAnswer: NotificationPermission;
  scheduledNotifications: Map<string, ScheduledNotification>;
  presentedNotifications: NotificationContent[];
  listDueNotifications(startInstant: Date, endInstant: Date): ScheduledNotification[];
  /** Without a listener, the tap is kept for the next one, as on a cold start. */
  tapNotification(destination: ReminderDestination): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  let tapListener: ((destination: ReminderDestination) => void) | null = null;
  const pendingTaps: ReminderDestination[] = [];

  const scheduler: FakeReminderScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduledNotifications: new Map(),
    presentedNotifications: [],
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    async schedule({ triggers, ...content }) {
      for (const trigger of triggers)
        scheduler.scheduledNotifications.set(trigger.notificationId, { ...content, ...trigger });
      return triggers.map((trigger) => trigger.notificationId);
    },
    async cancel(notificationIds) {
      for (const notificationId of notificationIds) scheduler.scheduledNotifications.delete(notificationId);
    },
    listScheduledIds: async () => [...scheduler.scheduledNotifications.keys()],
    async presentNotification(content) {
      scheduler.presentedNotifications.push(content);
    },
    async dismissDeliveredNotifications() {
      scheduler.presentedNotifications = [];
    },
    addTapListener(listener) {
      tapListener = listener;
      for (const destination of pendingTaps.splice(0)) listener(destination);
      return () => {
        tapListener = null;
      };
    },
    listDueNotifications: (startInstant, endInstant) =>
      [...scheduler.scheduledNotifications.values()].filter((notification) => {
        const fireTime = findNextFireTime([notification], startInstant);
        return fireTime !== undefined && fireTime <= endInstant;
      }),
    tapNotification(destination) {
      if (tapListener) tapListener(destination);
      else pendingTaps.push(destination);
    },
  };
  return scheduler;
}
