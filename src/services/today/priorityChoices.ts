import { updatePlanningTime } from '@/db/dayPlanRepository';
import { insertPriorityChoice } from '@/db/priorityChoiceRepository';
import { toLocalTime } from '@/utils/localTime';

import type { CoreServices } from '../interfaces';

import type { PlannedActionKey } from './completions';

// A choice changes the plan's inputsHash, so the next loadTodayOverview regenerates the plan.

export function replacePriorityAction({ database, clock }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction(async (tx) => {
    await insertPriorityChoice(tx, { ...key, kind: 'declined' });
    await updatePlanningTime(tx, key.date, toLocalTime(clock.getNow()));
  });
}

export function reducePriorityAction({ database }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction((tx) => insertPriorityChoice(tx, { ...key, kind: 'reduced' }));
}

export function restorePriorityAction({ database }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction((tx) => insertPriorityChoice(tx, { ...key, kind: 'restored' }));
}
