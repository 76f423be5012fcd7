import { test } from '@playwright/test';

import { enterMeasurements, launchApp, pressButton, selectOption, TUESDAY_MORNING } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('onboarding', async ({ page }) => {
  await launchApp(page, { now: TUESDAY_MORNING });
  await page.getByText('Set up my plan').waitFor();
  await captureScreen(page, 'onboarding-0-welcome');
  await pressButton(page, 'Set up my plan');
  await captureScreen(page, 'onboarding-1-disclaimer');
  await pressButton(page, 'I understand and agree');
  await enterMeasurements(page, { weight: '82,5', goal: '48' });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-2-unsafe-goal');
  await enterMeasurements(page);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-3-sleep');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-4-training-days');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: /^Dumbbells/ }).click();
  await captureScreen(page, 'onboarding-5-equipment');
  await pressButton(page, 'Continue');
  await page.getByRole('switch').click();
  await selectOption(page, 'Choose a date');
  await selectOption(page, 'Fairly regular');
  await captureScreen(page, 'onboarding-6-cycle');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Evening hunger' }).click();
  await captureScreen(page, 'onboarding-7-body-patterns');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-8-summary');
  await launchApp(page, { path: '/missing' });
  await page.getByText('Go to Today').waitFor();
  await captureScreen(page, 'error-not-found');
});

test('database recovery', async ({ page }) => {
  await launchApp(page);
  await page.getByText('Set up my plan').waitFor();
  // The first tab holds the database file, so a second tab cannot open it.
  const secondPage = await page.context().newPage();
  await launchApp(secondPage);
  await secondPage.getByText('Your plan didn’t open').waitFor();
  await captureScreen(secondPage, 'error-recovery');
});
