import type { ComponentType } from 'react';

import type { Database } from '@/db/database';
import type { LocaleSettings } from '@/types/preferences';

import type { AudioService } from './audioService';
import type { BillingService } from './billingService';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileStorage } from './fileStorage';
import type { KeepAwake } from './keepAwake';
import type { MealClient } from './mealClient';
import type { ReminderScheduler } from './reminderScheduler';
import type { SystemSettings } from './systemSettings';

/** What the plan's use cases need. None of it requires a phone, so they also run in Node. */
export interface CoreServices {
  clock: Clock;
  database: Database;
  locale: LocaleSettings;
}

export interface Services extends CoreServices {
  billing: BillingService;
  reminderScheduler: ReminderScheduler;
  systemSettings: SystemSettings;
  keepAwake: KeepAwake;
  audio: AudioService;
  fileStorage: FileStorage;
  mealClient: MealClient;
  /** Returns the URI of a temporary JPEG of at most 1024 px a side, without metadata. */
  resizePhoto: (sourceUri: string) => Promise<string>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
