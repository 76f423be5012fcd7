export interface Preferences {
  areRemindersPaused: boolean;
  isBedtimeOfferDismissed: boolean;
  isToneEnabled: boolean;
}

export interface LocaleSettings {
  /** An English locale with the device's region, such as `en-US`. It orders day and month. */
  dateLocale: string;
  uses24HourClock: boolean;
  usesImperialUnits: boolean;
}
