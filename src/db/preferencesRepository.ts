import { getTableColumns } from 'drizzle-orm';

import type { Preferences } from '@/types/preferences';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { preferences, SINGLETON_ROW_ID } from './schema';

const DEFAULT_PREFERENCES: Preferences = {
  areRemindersPaused: false,
  isBedtimeOfferDismissed: false,
  isToneEnabled: false,
};

const selectPreferences = defineSelect((tx) => {
  const { id, ...columns } = getTableColumns(preferences);
  return tx.select(columns).from(preferences);
});

export async function getPreferences(tx: Transaction): Promise<Preferences> {
  return (await selectFirstRow(selectPreferences(tx))) ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(tx: Transaction, changes: Partial<Preferences>): Promise<void> {
  await tx
    .insert(preferences)
    .values({ id: SINGLETON_ROW_ID, ...DEFAULT_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: preferences.id, set: changes });
}
