import type { IsoWeekday } from '@/types/calendar';
import type { Reminder } from '@/types/reminder';
import { computeSum } from '@/utils/numbers';

import { countTriggers } from './triggers';

// iOS keeps 64 pending notifications and silently drops the rest.
const MAX_TRIGGER_COUNT = 60;
const MAX_LABEL_LENGTH = 120;

export function getTriggerLimitError(reminders: readonly Omit<Reminder, 'notificationIds'>[]): string | undefined {
  const triggerCount = computeSum(reminders.filter((reminder) => reminder.enabled).map(countTriggers));
  if (triggerCount <= MAX_TRIGGER_COUNT) return undefined;
  return 'That’s more reminders than your phone can hold. Switch one off, or set one to every day.';
}

export function getWeekdaysError(weekdays: readonly IsoWeekday[]): string | undefined {
  return weekdays.length === 0 ? 'Choose at least one day.' : undefined;
}

export function getLabelError(label: string): string | undefined {
  return label.trim().length > MAX_LABEL_LENGTH
    ? `Keep it to ${MAX_LABEL_LENGTH} characters, so that it fits.`
    : undefined;
}
