import type { IsoWeekday, LocalTime } from './calendar';

export const REMINDER_KINDS = ['daily', 'bedtime'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_DESTINATIONS = ['today', 'checkIn', 'weighIn', 'mealPhoto', 'train', 'windDown'] as const;
export type ReminderDestination = (typeof REMINDER_DESTINATIONS)[number];

export interface ReminderDraft {
  id: string;
  kind: ReminderKind;
  time: LocalTime;
  /** Calendar weekdays for a daily reminder, and plan days for a bedtime reminder. */
  weekdays: IsoWeekday[];
  /** Empty when the default text applies. */
  label: string;
  destination: ReminderDestination;
}

export interface Reminder extends ReminderDraft {
  enabled: boolean;
  notificationIds: string[];
}

export interface ReminderTrigger {
  notificationId: string;
  time: LocalTime;
  /** The calendar weekday on which it fires. Null for every day. */
  weekday: IsoWeekday | null;
}

export interface NotificationContent {
  title: string;
  body: string;
  destination: ReminderDestination;
}

/** A reminder resolved against the user's sleep schedule. */
export interface SchedulableReminder extends NotificationContent {
  kind: ReminderKind;
  triggers: ReminderTrigger[];
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
