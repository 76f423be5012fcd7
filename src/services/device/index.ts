import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDatabase } from '@/db/database';

import type { Services } from '../interfaces';
import type { Clock } from '../interfaces/clock';
import { createAudioService } from './audioService';
import { getLocaleSettings } from './localeSettings';
import { createSqliteDriver } from './sqliteDriver';
import { createStoreBilling } from './storeBilling';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { createReminderScheduler } from './reminderScheduler';
import { createSystemSettings } from './systemSettings';

/** Wires every service to the phone. Creating a service does no I/O. */
export function createDeviceServices(): Services {
  const clock: Clock = { getNow: () => new Date() };
  return {
    clock,
    locale: getLocaleSettings(),
    database: createDatabase(createSqliteDriver()),
    billing: createStoreBilling(clock),
    reminderScheduler: createReminderScheduler(),
    systemSettings: createSystemSettings(),
    audio: createAudioService(),
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    DateTimePicker: SystemDateTimePicker,
  };
}
