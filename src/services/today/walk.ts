import { getActiveSessions, updateActiveSessions } from '@/db/activeSessionRepository';
import { findDayPlan } from '@/db/dayPlanRepository';
import type { ActiveWalk } from '@/types/timer';

import type { CoreServices } from '../interfaces';

import { completePlannedAction, type PlannedActionKey } from './completions';

export interface WalkOverview {
  walk: ActiveWalk;
  title: string;
  detail: string;
  durationMinutes: number;
}

/** Starts the timer, unless one for the same action already exists. */
export function startWalk({ database, clock }: CoreServices, key: PlannedActionKey): Promise<void> {
  return database.runTransaction(async (tx) => {
    const { walk } = await getActiveSessions(tx);
    if (walk?.date === key.date && walk.actionId === key.actionId) return;
    const stopwatch = { accumulatedMs: 0, resumedAtMs: clock.getNow().getTime() };
    await updateActiveSessions(tx, { walk: { ...key, stopwatch } });
  });
}

export function loadWalkOverview({ database }: CoreServices): Promise<WalkOverview | null> {
  return database.runTransaction(async (tx) => {
    const { walk } = await getActiveSessions(tx);
    const dayPlan = walk && (await findDayPlan(tx, walk.date));
    if (!walk || dayPlan?.priorityId !== walk.actionId) return null;
    const { detail, durationMinutes } = dayPlan.priorityDetails;
    return { walk, title: dayPlan.priorityAction, detail, durationMinutes };
  });
}

export function saveWalk({ database }: CoreServices, walk: ActiveWalk): Promise<void> {
  return database.runTransaction((tx) => updateActiveSessions(tx, { walk }));
}

export function finishWalk({ database }: CoreServices, walk: ActiveWalk): Promise<void> {
  return database.runTransaction(async (tx) => {
    await completePlannedAction(tx, walk);
    await updateActiveSessions(tx, { walk: null });
  });
}
