import { deleteDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/db/database';
import { DATABASE_NAME, openSqliteConnection } from '@/services/device/sqliteDriver';
import type { Services } from '@/services/interfaces';
import type { Clock } from '@/services/interfaces/clock';
import { createHttpMealClient } from '@/services/meals/httpMealClient';

import { getMealServerUrl } from '../devSettings';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStorage, fetchBlob } from './browserFileStorage';
import { createBrowserReminderScheduler } from './browserReminderScheduler';

/** Replaces the services that a browser lacks. */
export function createBrowserServices(clock: Clock): Partial<Services> {
  return {
    database: createDatabase({
      openConnection: () => openSqliteConnection(),
      deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
    }),
    fileStorage: browserFileStorage,
    mealClient: createHttpMealClient({
      getBaseUrl: () => getMealServerUrl(location.hostname),
      createPhotoPart: fetchBlob,
    }),
    DateTimePicker: BrowserDateTimePicker,
    reminderScheduler: createBrowserReminderScheduler(clock),
    // A browser refuses a wake lock when it is headless or its tab is hidden.
    keepAwake: { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() },
    systemSettings: {
      openAppSettings: async () => alert('A phone opens its settings here. In a browser, use the dev panel.'),
      openExactAlarmSettings: null,
    },
  };
}
