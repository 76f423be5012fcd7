import type { NotificationContent, ReminderDestination, ReminderDraft } from '@/types/reminder';

// These texts show on a locked screen, so none mentions weight, cycle or absence.
export const DEFAULT_NOTIFICATION_TEXTS: Record<ReminderDestination, string> = {
  today: 'Your plan for today is ready',
  checkIn: 'How are you today?',
  weighIn: 'A quick moment for you',
  mealPhoto: 'A pause before you eat',
  train: 'Your session is ready when you are',
  windDown: 'Time to wind down',
};

export function buildNotificationContent({ label, destination }: ReminderDraft): NotificationContent {
  return { title: 'Evenday', body: label.trim() || DEFAULT_NOTIFICATION_TEXTS[destination], destination };
}
