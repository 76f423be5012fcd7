import type { Services } from '@/services/interfaces';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';

/** Replaces the services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return { DateTimePicker: BrowserDateTimePicker };
}
