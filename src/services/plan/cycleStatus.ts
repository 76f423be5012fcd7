import { listPeriodFlagDates } from '@/db/checkInRepository';
import type { Transaction } from '@/db/database';
import { CYCLE_HISTORY_DAYS, getCycleStatus, type CycleStatus } from '@/domain/cycle';
import type { LocalDate } from '@/types/calendar';
import type { Profile } from '@/types/profile';
import { getTrailingRange } from '@/utils/localDate';

export async function loadCycleStatus(tx: Transaction, profile: Profile, date: LocalDate): Promise<CycleStatus> {
  return getCycleStatus(profile, await listPeriodFlagDates(tx, getTrailingRange(date, CYCLE_HISTORY_DAYS)), date);
}
