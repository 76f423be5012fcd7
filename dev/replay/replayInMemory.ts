import { createDatabase } from '@/db/database';
import type { LocaleSettings } from '@/types/preferences';

import { createMemorySqlDriver } from '../fakes/memorySqlDriver';

import { replayScenario, type ReplayedDay } from './replayScenario';
import type { Scenario } from './scenario';

export const REPLAY_LOCALE: LocaleSettings = { dateLocale: 'en-GB', uses24HourClock: true, usesImperialUnits: false };

export async function replayInMemory(scenario: Scenario): Promise<ReplayedDay[]> {
  const database = createDatabase(createMemorySqlDriver());
  const replayedDays = await replayScenario(scenario, { database, locale: REPLAY_LOCALE });
  await database.erase();
  return replayedDays;
}
