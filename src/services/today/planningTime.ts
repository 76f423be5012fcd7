import type { Transaction } from '@/db/database';
import { updatePlanningTime } from '@/db/dayPlanRepository';
import { getProfile } from '@/db/profileRepository';
import { getPlanDate } from '@/domain/planDate';
import type { LocalDate } from '@/types/calendar';
import { toLocalTime } from '@/utils/localTime';

/** Sets the planningTime of date to now, unless now is in another plan day, as after westward travel. */
export async function advancePlanningTime(tx: Transaction, date: LocalDate, now: Date): Promise<void> {
  if (getPlanDate(now, await getProfile(tx)) === date) await updatePlanningTime(tx, date, toLocalTime(now));
}
