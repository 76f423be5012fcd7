import { LIMITS } from '@/constants/limits';
import type { LocalDate } from '@/types/calendar';
import type { ProfileAnswers, SleepSchedule, WeightUnit } from '@/types/profile';
import { countMinutesBetween } from '@/utils/localTime';
import { convertFromKg, formatHeight } from '@/utils/units';

import { getLowestHealthyWeightKg } from './safety';

// Each get…Error function returns a message for the user, or undefined for a valid value.
// The forms and the use cases call the same functions.

/** Its message is written for the user. */
export class ValidationError extends Error {}

export function assertValid(errorMessage: string | undefined): void {
  if (errorMessage !== undefined) throw new ValidationError(errorMessage);
}

function formatLowerBound(weightKg: number, units: WeightUnit): string {
  return `${Math.ceil(convertFromKg(weightKg, units) * 10) / 10} ${units}`;
}

function formatUpperBound(weightKg: number, units: WeightUnit): string {
  return `${Math.floor(convertFromKg(weightKg, units) * 10) / 10} ${units}`;
}

export function getWeightError(weightKg: number, units: WeightUnit): string | undefined {
  const { min, max } = LIMITS.weightKg;
  if (Number.isNaN(weightKg)) return `Enter a number, like ${units === 'kg' ? '72.5' : '160.5'}.`;
  if (weightKg >= min && weightKg <= max) return undefined;
  return `Enter a weight between ${formatLowerBound(min, units)} and ${formatUpperBound(max, units)}.`;
}

export function getHeightError({
  heightCm,
  heightUnit,
}: Pick<ProfileAnswers, 'heightCm' | 'heightUnit'>): string | undefined {
  const { min, max } = LIMITS.heightCm;
  if (heightCm >= min && heightCm <= max) return undefined;
  return `Enter a height between ${formatHeight(min, heightUnit)} and ${formatHeight(max, heightUnit)}.`;
}

/** What a goal is compared with. `savedGoalWeightKg` stays valid even after the trend has fallen below it. */
export interface GoalBaseline {
  currentWeightKg: number;
  savedGoalWeightKg?: number;
}

export function getGoalError(
  answers: Pick<ProfileAnswers, 'goalWeightKg' | 'units' | 'heightCm' | 'heightUnit'>,
  baseline: GoalBaseline,
): string | undefined {
  const { goalWeightKg, heightCm, units } = answers;
  const lowestGoalKg = getLowestHealthyWeightKg(heightCm);
  if (getHeightError(answers) === undefined && goalWeightKg < lowestGoalKg) {
    return baseline.currentWeightKg < lowestGoalKg
      ? `Your weight is already under ${formatLowerBound(lowestGoalKg, units)}, the lowest goal for your height. A clinician is a better guide than a weight-loss plan.`
      : `To keep you well, the lowest goal for your height is ${formatLowerBound(lowestGoalKg, units)}.`;
  }
  if (goalWeightKg > baseline.currentWeightKg && goalWeightKg !== baseline.savedGoalWeightKg) {
    return `Choose a goal at or below your current weight, ${formatUpperBound(baseline.currentWeightKg, units)}.`;
  }
  return getWeightError(goalWeightKg, units);
}

export function getSleepScheduleError({ bedTime, wakeTime }: SleepSchedule): string | undefined {
  const { min, max } = LIMITS.hoursInBed;
  const sleepHours = countMinutesBetween(bedTime, wakeTime) / 60;
  if (sleepHours >= min && sleepHours <= max) return undefined;
  return `Choose times that leave between ${min} and ${max} hours in bed.`;
}

export function getTrainingWeekdaysError({ trainingWeekdays }: ProfileAnswers): string | undefined {
  const { min, max } = LIMITS.trainingDays;
  if (trainingWeekdays.length >= min && trainingWeekdays.length <= max) return undefined;
  return `Choose between ${min} and ${max} days.`;
}

export function getPastDateError(date: LocalDate, today: LocalDate): string | undefined {
  return date > today ? 'Choose today or an earlier date.' : undefined;
}

export function getProfileError(answers: ProfileAnswers, baseline: GoalBaseline): string | undefined {
  return (
    getHeightError(answers) ??
    getWeightError(answers.startWeightKg, answers.units) ??
    getGoalError(answers, baseline) ??
    getSleepScheduleError(answers) ??
    getTrainingWeekdaysError(answers)
  );
}
