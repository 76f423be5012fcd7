import { expect, test } from '@playwright/test';

import { expectAccessibleScreen } from '../support/accessibility';
import {
  enterMeasurements,
  getButton,
  getHeading,
  getText,
  launchApp,
  launchAsNewUser,
  PREMIUM,
  pressButton,
  saveCheckIn,
} from '../support/app';

test('acceptance check 1: a fresh install reaches Today in adaptation, also after a reload', async ({ page }) => {
  await launchAsNewUser(page);

  await page.reload();

  await expect(getText(page, 'Adaptation · week 1')).toBeVisible();
  await expect(page.getByText('Your one priority')).toHaveCount(1);
  await expectAccessibleScreen(page);
});

test('acceptance check 2: five hours of sleep and energy 2 remove strength, also after a reload', async ({ page }) => {
  await launchAsNewUser(page, PREMIUM);
  await expect(getHeading(page, 'Full-body strength')).toBeVisible();

  await saveCheckIn(page, { options: ['Energy 2'], sleepHours: 5 });
  await page.reload();

  await expect(getButton(page, /^Start (timer|wind-down)$/)).toBeVisible();
  await expect(page.getByText(/strength/i)).toHaveCount(0);
});

test('acceptance check 9: three days without an open give a restart and the same target', async ({ page }) => {
  await launchAsNewUser(page);

  await launchApp(page, { now: '2027-02-27T08:00:00Z' });

  await expect(getText(page, 'Welcome back')).toBeVisible();
  await expect(page.getByText(/streak|missed/i)).toHaveCount(0);
  await pressButton(page, /Open your path/);
  await expect(getText(page, 'About 0.2 kg a week')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a double tap on Continue advances onboarding by one step', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Set up my plan');
  await pressButton(page, 'I understand and agree');
  await enterMeasurements(page);

  await getButton(page, 'Continue').dblclick();

  await expect(getHeading(page, 'When do you wake and sleep?')).toBeVisible();
});
