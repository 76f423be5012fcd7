import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/types/preferences';

export function getLocaleSettings(): LocaleSettings {
  const { regionCode, measurementSystem } = getLocales()[0];
  return {
    dateLocale: `en-${regionCode ?? 'GB'}`,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    usesImperialUnits: measurementSystem ? measurementSystem === 'us' : regionCode === 'US',
  };
}
