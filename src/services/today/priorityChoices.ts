import { insertPriorityChoice } from '@/db/priorityChoiceRepository';

import type { CoreServices } from '../interfaces';

import type { PlannedActionKey } from './completions';
import { advancePlanningTime } from './planningTime';

// A choice changes the plan's inputsHash, so the next loadTodayOverview regenerates the plan.

export function replacePriorityAction({ database, clock }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction(async (tx) => {
    await insertPriorityChoice(tx, { ...key, kind: 'declined' });
    await advancePlanningTime(tx, key.date, clock.getNow());
  });
}

export function reducePriorityAction({ database }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction((tx) => insertPriorityChoice(tx, { ...key, kind: 'reduced' }));
}

export function restorePriorityAction({ database }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction((tx) => insertPriorityChoice(tx, { ...key, kind: 'restored' }));
}
