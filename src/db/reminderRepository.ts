import { eq } from 'drizzle-orm';

import type { Reminder } from '@/types/reminder';

import type { Transaction } from './database';
import { defineSelect } from './queryHelpers';
import { reminders } from './schema';

const selectReminders = defineSelect((tx) => tx.select().from(reminders).orderBy(reminders.time, reminders.id));

export function listReminders(tx: Transaction): Promise<Reminder[]> {
  return selectReminders(tx);
}

export async function upsertReminder(tx: Transaction, reminder: Reminder): Promise<void> {
  await tx.insert(reminders).values(reminder).onConflictDoUpdate({ target: reminders.id, set: reminder });
}

export async function updateReminder(tx: Transaction, reminderId: string, changes: Partial<Reminder>): Promise<void> {
  await tx.update(reminders).set(changes).where(eq(reminders.id, reminderId));
}

export async function deleteReminder(tx: Transaction, reminderId: string): Promise<void> {
  await tx.delete(reminders).where(eq(reminders.id, reminderId));
}
