import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDatabase } from '@/db/database';

import type { Services } from '../interfaces';
import type { Clock } from '../interfaces/clock';
import { createHttpMealClient } from '../meals/httpMealClient';

import { createAudioService } from './audioService';
import { fileStorage } from './fileStorage';
import { getLocaleSettings } from './localeSettings';
import { createReminderScheduler } from './reminderScheduler';
import { resizePhoto } from './resizePhoto';
import { sqliteDriver } from './sqliteDriver';
import { createStoreBilling } from './storeBilling';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { createSystemSettings } from './systemSettings';

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}"; expected an HTTPS URL`);
  return apiUrl;
}

/** Wires every service to the phone. Creating a service does no I/O. */
export function createDeviceServices(): Services {
  const clock: Clock = { getNow: () => new Date() };
  return {
    clock,
    locale: getLocaleSettings(),
    database: createDatabase(sqliteDriver),
    billing: createStoreBilling(clock),
    reminderScheduler: createReminderScheduler(),
    systemSettings: createSystemSettings(),
    audio: createAudioService(),
    fileStorage,
    mealClient: createHttpMealClient({ getBaseUrl: getApiUrl }),
    resizePhoto,
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    DateTimePicker: SystemDateTimePicker,
  };
}
