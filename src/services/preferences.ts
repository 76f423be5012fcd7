import { getPreferences, updatePreferences } from '@/db/preferencesRepository';
import type { Preferences } from '@/types/preferences';

import type { CoreServices } from './interfaces';

export function loadPreferences({ database }: CoreServices): Promise<Preferences> {
  return database.runTransaction(getPreferences);
}

export function savePreferences({ database }: CoreServices, changes: Partial<Preferences>): Promise<void> {
  return database.runTransaction((tx) => updatePreferences(tx, changes));
}
