import { upsertCheckIn } from '@/db/checkInRepository';
import type { CheckIn } from '@/types/checkIn';

import type { CoreServices } from '../interfaces';

/** The check-in changes the plan's inputsHash, so the next loadTodayOverview regenerates the plan. */
export function saveCheckIn({ database }: CoreServices, checkIn: CheckIn): Promise<void> {
  return database.runTransaction((tx) => upsertCheckIn(tx, checkIn));
}
