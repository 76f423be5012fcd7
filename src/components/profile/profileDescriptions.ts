import { BODY_PATTERN_LABELS, EQUIPMENT_LABELS } from '@/constants/labels';
import type { LocaleSettings } from '@/types/preferences';
import type { ProfileAnswers, SleepSchedule } from '@/types/profile';
import { formatTime } from '@/utils/dateFormat';
import { capitalizeFirstLetter, joinPhrases } from '@/utils/text';

export function describeEquipment({ equipment, floorWork }: ProfileAnswers): string {
  const names = joinPhrases(equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase()));
  return capitalizeFirstLetter(names || 'no equipment') + (floorWork ? '' : ', no floor work');
}

export function describeSleepSchedule({ wakeTime, bedTime }: SleepSchedule, locale: LocaleSettings): string {
  return `Up at ${formatTime(wakeTime, locale)}, in bed at ${formatTime(bedTime, locale)}`;
}

export function describeCycle({ cycleEnabled, cycleLengthDays }: ProfileAnswers): string {
  if (!cycleEnabled) return 'Off';
  return cycleLengthDays === null ? 'On, length varies' : `On, about ${cycleLengthDays} days`;
}

export function describeBodyPatterns({ bodyPatterns }: ProfileAnswers): string {
  const names = joinPhrases(bodyPatterns.map((bodyPattern) => BODY_PATTERN_LABELS[bodyPattern].name.toLowerCase()));
  return capitalizeFirstLetter(names || 'none chosen');
}
