import type { DateRange } from '@/types/calendar';
import type { PriorityChoice } from '@/types/dayPlan';

import type { Transaction } from './database';
import { defineSelect, matchDateRange } from './queryHelpers';
import { priorityChoices } from './schema';

const selectInRange = defineSelect((tx) =>
  tx
    .select()
    .from(priorityChoices)
    .where(matchDateRange(priorityChoices.date))
    .orderBy(priorityChoices.date, priorityChoices.id),
);

/** Returns the choices in range, in the order in which they were made. */
export function listPriorityChoices(tx: Transaction, range: DateRange): Promise<PriorityChoice[]> {
  return selectInRange(tx, range);
}

export async function insertPriorityChoice(tx: Transaction, choice: PriorityChoice): Promise<void> {
  await tx.insert(priorityChoices).values(choice);
}
