import { upsertCheckIn } from '@/db/checkInRepository';
import type { CheckIn } from '@/types/checkIn';

import type { CoreServices } from '../interfaces';

import { advancePlanningTime } from './planningTime';

/** The check-in changes the plan's inputsHash, so the next loadTodayOverview regenerates the plan. */
export function saveCheckIn({ database, clock }: CoreServices, checkIn: CheckIn): Promise<void> {
  return database.runTransaction(async (tx) => {
    await upsertCheckIn(tx, checkIn);
    await advancePlanningTime(tx, checkIn.date, clock.getNow());
  });
}
