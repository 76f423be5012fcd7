import type { CheckInAnswers } from '@/types/checkIn';

const SHORT_SLEEP_HOURS = 6;
const LOW_RATING = 2;
const HIGH_RATING = 4;

export const DEFAULT_CHECK_IN: CheckInAnswers = {
  hunger: 3,
  energy: 3,
  sleepQuality: 3,
  sleepHours: 7.5,
  schedule: 'normal',
  period: false,
};

export function hasShortSleep(checkIn: CheckInAnswers): boolean {
  return checkIn.sleepHours < SHORT_SLEEP_HOURS;
}

export function hasPoorSleep(checkIn: CheckInAnswers): boolean {
  return checkIn.sleepQuality <= LOW_RATING;
}

export function hasLowEnergy(checkIn: CheckInAnswers): boolean {
  return checkIn.energy <= LOW_RATING;
}

export function hasHighEnergy(checkIn: CheckInAnswers): boolean {
  return checkIn.energy >= HIGH_RATING;
}

export function hasHighHunger(checkIn: CheckInAnswers): boolean {
  return checkIn.hunger >= HIGH_RATING;
}

export function isRecoveryDay(checkIn: CheckInAnswers): boolean {
  return hasShortSleep(checkIn) || hasLowEnergy(checkIn);
}
