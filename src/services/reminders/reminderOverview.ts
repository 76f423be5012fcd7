import { getPreferences } from '@/db/preferencesRepository';
import { findProfile } from '@/db/profileRepository';
import { listReminders } from '@/db/reminderRepository';
import type { Profile } from '@/types/profile';
import type { NotificationPermission, Reminder } from '@/types/reminder';

import type { Services } from '../interfaces';

export interface ReminderOverview {
  /** Null after all data has been erased. */
  profile: Profile | null;
  reminders: Reminder[];
  /** The reminders that are meant to fire: enabled, permitted and not paused. */
  activeReminders: Reminder[];
  permission: NotificationPermission;
  isPaused: boolean;
}

export async function loadReminderOverview({ database, reminderScheduler }: Services): Promise<ReminderOverview> {
  const permission = await reminderScheduler.getPermission();
  const [profile, reminders, { areRemindersPaused }] = await database.runTransaction((tx) =>
    Promise.all([findProfile(tx), listReminders(tx), getPreferences(tx)]),
  );
  const canFire = permission === 'granted' && !areRemindersPaused;
  const activeReminders = reminders.filter((reminder) => canFire && reminder.enabled);
  return { profile, reminders, activeReminders, permission, isPaused: areRemindersPaused };
}
