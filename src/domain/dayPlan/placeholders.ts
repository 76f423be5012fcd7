import type { ActionVariant } from '@/types/action';
import { formatTime } from '@/utils/dateFormat';
import { shiftTime } from '@/utils/localTime';
import { capitalizeFirstLetter } from '@/utils/text';

import type { DayContext } from './dayContext';
import type { PlanTask } from './planTask';

const NIGHT_SHIFT_MEAL_NAMES = { breakfast: 'your first meal', lunch: 'your middle meal', dinner: 'your last meal' };

/** Replaces the meal and time placeholders described on `ActionVariant`. */
export function resolvePlaceholders(text: string, { situations, profile, locale }: DayContext): string {
  const resolvedText = text
    .replace(/\{(breakfast|lunch|dinner)\}/g, (_, meal: keyof typeof NIGHT_SHIFT_MEAL_NAMES) =>
      situations.includes('nightShift') ? NIGHT_SHIFT_MEAL_NAMES[meal] : meal,
    )
    .replace(/\{(wake|bed)([+-]\d+)\}/g, (_, anchor: string, offsetMinutes: string) =>
      formatTime(shiftTime(anchor === 'wake' ? profile.wakeTime : profile.bedTime, Number(offsetMinutes)), locale),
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
