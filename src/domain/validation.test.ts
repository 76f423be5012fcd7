import { convertToKg } from '@/utils/units';
import { buildProfileAnswers } from '@test/builders';

import { getGoalError, getSleepScheduleError, getWeightError } from './validation';

it.each([29.9, 300.1, 350])('rejects a weight of %d kg and names the range', (weightKg) => {
  expect(getWeightError(weightKg, 'kg')).toBe('Enter a weight between 30 kg and 300 kg.');
});

it.each([66.2, 350, 661.3])('accepts a weight of %d lb', (weightLb) => {
  expect(getWeightError(convertToKg(weightLb, 'lb'), 'lb')).toBeUndefined();
});

it('accepts the lowest goal that its own message names', () => {
  expect(getGoalError(buildProfileAnswers({ goalWeightKg: 50.4 }), { currentWeightKg: 80 })).toBeUndefined();
});

it('rejects a goal above the current weight', () => {
  expect(getGoalError(buildProfileAnswers({ goalWeightKg: 81 }), { currentWeightKg: 80 })).toMatch(/at or below/);
});

it('accepts the saved goal after the trend has fallen below it', () => {
  const baseline = { currentWeightKg: 61, savedGoalWeightKg: 62 };

  expect(getGoalError(buildProfileAnswers({ goalWeightKg: 62 }), baseline)).toBeUndefined();
});

it('suggests a clinician when the current weight is already under BMI 18.5', () => {
  expect(getGoalError(buildProfileAnswers({ goalWeightKg: 45 }), { currentWeightKg: 48 })).toMatch(/clinician/);
});

it('rejects equal wake and bed times', () => {
  expect(getSleepScheduleError({ wakeTime: '07:00', bedTime: '07:00' })).toMatch(/between 3 and 16 hours/);
});
