import { createStore } from 'zustand/vanilla';

import { createDatabase } from '@/db/database';
import { completeOnboarding } from '@/services/profile/completeOnboarding';
import { refreshEntitlement } from '@/services/subscription';
import { loadTodayOverview } from '@/services/today/todayOverview';
import { combineDateAndTime } from '@/utils/localTime';

import { createFakeBilling, INITIAL_FAKE_STORE_STATE } from '../dev/fakes/fakeBilling';
import { createFakeClock } from '../dev/fakes/fakeClock';
import { createMemorySqlDriver } from '../dev/fakes/memorySqlDriver';
import { REPLAY_LOCALE } from '../dev/replay/replayInMemory';
import { replayScenario } from '../dev/replay/replayScenario';
import type { Scenario } from '../dev/replay/scenario';

import { buildProfileAnswers, MONDAY } from './builders';
import { createFakeFileStorage } from './fakes/fakeFileStorage';
import { createFakeReminderScheduler } from './fakes/fakeReminderScheduler';

export const MEAL_SUGGESTION = { suggestion: 'Add a handful of spinach.', reason: 'It makes the plate go further.' };
const RESIZED_PHOTO_URI = 'file:///cache/resized.jpg';
const ACTIVE_SUBSCRIPTION = { subscriptionExpiresAt: '2099-01-01T00:00:00.000Z' };

/** Returns services with an empty database, at 08:00 on MONDAY, and the handles that control their fakes. */
export function createTestServices() {
  const clock = createFakeClock(combineDateAndTime(MONDAY, '08:00'));
  const audioLoop = { release: jest.fn(), setVolume: jest.fn(), getStatus: () => 'playing' };
  const fileStorage = createFakeFileStorage();
  const fakeStore = createStore(() => INITIAL_FAKE_STORE_STATE);
  return {
    clock,
    locale: REPLAY_LOCALE,
    database: createDatabase(createMemorySqlDriver()),
    billing: createFakeBilling(clock, fakeStore),
    reminderScheduler: createFakeReminderScheduler(),
    systemSettings: { openAppSettings: jest.fn(), openExactAlarmSettings: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    audio: { startLoop: jest.fn(async () => audioLoop), playTone: jest.fn().mockResolvedValue() },
    audioLoop,
    fileStorage,
    mealClient: { analyzePhoto: jest.fn(async () => MEAL_SUGGESTION) },
    async resizePhoto() {
      fileStorage.temporaryUris.add(RESIZED_PHOTO_URI);
      return RESIZED_PHOTO_URI;
    },
    DateTimePicker: 'DateTimePicker',
    fakeStore,
    setDateAndTime: (date: string, time = '08:00') => clock.setNow(combineDateAndTime(date, time)),
  };
}

export async function createOnboardedServices({ premium = false, ...answers } = {}) {
  const services = createTestServices();
  if (premium) services.fakeStore.setState(ACTIVE_SUBSCRIPTION);
  await refreshEntitlement(services);
  await completeOnboarding(services, buildProfileAnswers(answers));
  await loadTodayOverview(services);
  return services;
}

/** Returns services in the state at the end of the scenario's last day. */
export async function createServicesWithHistory(scenario: Scenario) {
  const services = createTestServices();
  if (scenario.premium) services.fakeStore.setState(ACTIVE_SUBSCRIPTION);
  await replayScenario(scenario, services);
  services.setDateAndTime(scenario.days.at(-1).date, '09:00');
  return services;
}
