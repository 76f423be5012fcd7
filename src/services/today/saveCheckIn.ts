import { upsertCheckIn } from '@/db/checkInRepository';
import { listCompletions } from '@/db/completionRepository';
import { updatePlanningTime } from '@/db/dayPlanRepository';
import type { CheckIn } from '@/types/checkIn';
import { toLocalTime } from '@/utils/localTime';

import type { CoreServices } from '../interfaces';

/** The check-in changes the plan's inputsHash, so the next loadTodayOverview regenerates the plan. */
export function saveCheckIn({ database, clock }: CoreServices, checkIn: CheckIn): Promise<void> {
  const { date } = checkIn;
  return database.runTransaction(async (tx) => {
    await upsertCheckIn(tx, checkIn);

    // A later planningTime could replace a completed priority only because its part of the day is over.
    const completions = await listCompletions(tx, { startDate: date, endDate: date });
    const hasCompletedPriority = completions.some((completion) => completion.isPriority);
    if (!hasCompletedPriority) await updatePlanningTime(tx, date, toLocalTime(clock.getNow()));
  });
}
