import type { ActionVariant } from '@/types/action';
import type { LocalTime } from '@/types/calendar';
import type { SleepSchedule } from '@/types/profile';
import { formatTime } from '@/utils/dateFormat';
import { shiftTime } from '@/utils/localTime';
import { capitalizeFirstLetter } from '@/utils/text';

import type { DayContext } from './dayContext';
import type { PlanTask } from './planTask';

const NIGHT_SHIFT_MEAL_NAMES = { breakfast: 'your first meal', lunch: 'your middle meal', dinner: 'your last meal' };

const TIME_PLACEHOLDER_PATTERN = /\{(wake|bed)([+-]\d+)\}/g;

function resolveTime(anchor: string, offsetMinutes: string, { wakeTime, bedTime }: SleepSchedule): LocalTime {
  return shiftTime(anchor === 'wake' ? wakeTime : bedTime, Number(offsetMinutes));
}

/** Returns the time of the first time placeholder in text, or null when it has none. */
export function findPlaceholderTime(text: string, schedule: SleepSchedule): LocalTime | null {
  const [match] = text.matchAll(TIME_PLACEHOLDER_PATTERN);
  const [, anchor, offsetMinutes] = match ?? [];
  return anchor && offsetMinutes ? resolveTime(anchor, offsetMinutes, schedule) : null;
}

/** Replaces the meal and time placeholders described on `ActionVariant`. */
export function resolvePlaceholders(text: string, { situations, profile, locale }: DayContext): string {
  const resolvedText = text
    .replace(/\{(breakfast|lunch|dinner)\}/g, (_, meal: keyof typeof NIGHT_SHIFT_MEAL_NAMES) =>
      situations.includes('nightShift') ? NIGHT_SHIFT_MEAL_NAMES[meal] : meal,
    )
    .replace(TIME_PLACEHOLDER_PATTERN, (_, anchor: string, offsetMinutes: string) =>
      formatTime(resolveTime(anchor, offsetMinutes, profile), locale),
    );
  return capitalizeFirstLetter(resolvedText);
}

export function resolveVariant(task: PlanTask, isReduced: boolean, context: DayContext): ActionVariant {
  const variant = isReduced && task.reducedVariant ? task.reducedVariant : task;
  return {
    title: resolvePlaceholders(variant.title, context),
    detail: resolvePlaceholders(variant.detail, context),
    durationMinutes: variant.durationMinutes,
  };
}
