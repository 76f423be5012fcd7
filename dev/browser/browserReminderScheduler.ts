import { create } from 'zustand';

import type { Clock } from '@/services/interfaces/clock';
import type { ReminderScheduler } from '@/services/interfaces/reminderScheduler';
import type { NotificationContent, NotificationPermission } from '@/types/reminder';

import { createFakeReminderScheduler } from '../../test/fakes/fakeReminderScheduler';
import { useDevSettings } from '../devSettings';

const POLL_INTERVAL_MS = 1000;

interface DeliveredNotification extends NotificationContent {
  onTap: () => void;
}

export const useDeliveredNotification = create<{ notification: DeliveredNotification | null }>(() => ({
  notification: null,
}));

export async function dismissDeliveredNotifications(): Promise<void> {
  useDeliveredNotification.setState({ notification: null });
}

async function getPermission(): Promise<NotificationPermission> {
  return useDevSettings.getState().notificationPermission;
}

/** Delivers due reminders to NotificationBanner, by the dev clock. */
export function createBrowserReminderScheduler(clock: Clock): ReminderScheduler {
  const scheduler = createFakeReminderScheduler();
  let lastPollInstant = clock.getNow();

  async function presentNotification(content: NotificationContent): Promise<void> {
    useDeliveredNotification.setState({
      notification: { ...content, onTap: () => scheduler.tapNotification(content.destination) },
    });
  }

  setInterval(() => {
    const now = clock.getNow();
    scheduler.listDueNotifications(lastPollInstant, now).forEach(presentNotification);
    lastPollInstant = now;
  }, POLL_INTERVAL_MS);

  return {
    ...scheduler,
    getPermission,
    requestPermission: getPermission,
    presentNotification,
    dismissDeliveredNotifications,
  };
}
