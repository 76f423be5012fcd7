import { deleteCompletion, upsertCompletion } from '@/db/completionRepository';
import type { Transaction } from '@/db/database';
import { findDayPlan } from '@/db/dayPlanRepository';
import type { LocalDate } from '@/types/calendar';

import type { CoreServices } from '../interfaces';

/** Identifies an action by the plan day on screen, which can differ from the current plan day. */
export interface PlannedActionKey {
  date: LocalDate;
  actionId: string;
}

export interface CompletionChange extends PlannedActionKey {
  isDone: boolean;
}

/** Stores a completion when the plan of date holds the action. Does nothing otherwise. */
export async function completePlannedAction(tx: Transaction, { date, actionId }: PlannedActionKey): Promise<void> {
  const dayPlan = await findDayPlan(tx, date);
  const isPriority = dayPlan?.priorityId === actionId;
  const text = isPriority ? dayPlan.priorityAction : dayPlan?.items.find((item) => item.id === actionId)?.text;
  if (text !== undefined) await upsertCompletion(tx, { date, actionId, text, isPriority });
}

export function setCompletion({ database }: CoreServices, change: CompletionChange): Promise<void> {
  return database.runTransaction((tx) =>
    change.isDone ? completePlannedAction(tx, change) : deleteCompletion(tx, change.date, change.actionId),
  );
}
