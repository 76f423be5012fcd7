import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  REMINDER_DESTINATIONS,
  REMINDER_KINDS,
  type NotificationContent,
  type NotificationPermission,
  type ReminderDestination,
  type ReminderKind,
  type ReminderTrigger,
} from '@/types/reminder';
import { splitTime } from '@/utils/localTime';

import type { ReminderScheduler } from '../interfaces/reminderScheduler';

const CHANNEL_NAMES: Record<ReminderKind, string> = { daily: 'Daily reminders', bedtime: 'Bedtime reminders' };

/** Android 13 shows its permission prompt only once a channel exists. A channel's id is its ReminderKind. */
async function ensureChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of REMINDER_KINDS) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(kind, { name: CHANNEL_NAMES[kind], importance });
  }
}

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toContentInput({ title, body, destination }: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { destination } };
}

function toTriggerInput(
  { time, weekday }: ReminderTrigger,
  channelId: ReminderKind,
): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (weekday === null) return { type: DAILY, ...splitTime(time), channelId };
  // expo-notifications numbers weekdays from 1 for Sunday.
  return { type: WEEKLY, weekday: (weekday % 7) + 1, ...splitTime(time), channelId };
}

function addTapListener(listener: (destination: ReminderDestination) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // A stored response would otherwise be delivered again to the next listener.
    Notifications.clearLastNotificationResponse();
    const requestedDestination = response.notification.request.content.data?.destination;
    listener(REMINDER_DESTINATIONS.find((destination) => destination === requestedDestination) ?? 'today');
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    addTapListener,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannels();
      return toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    async schedule(reminder) {
      await ensureChannels();
      const notificationIds: string[] = [];
      for (const trigger of reminder.triggers) {
        const request = {
          identifier: trigger.notificationId,
          content: toContentInput(reminder),
          trigger: toTriggerInput(trigger, reminder.kind),
        };
        notificationIds.push(await Notifications.scheduleNotificationAsync(request));
      }
      return notificationIds;
    },
    async cancel(notificationIds) {
      for (const notificationId of notificationIds)
        await Notifications.cancelScheduledNotificationAsync(notificationId);
    },
    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);
    },
    async presentNotification(content) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        content: toContentInput(content),
        trigger: { channelId: 'daily' },
      });
    },
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
