import { test } from '@playwright/test';

import {
  launchApp,
  launchAsNewUser,
  MONDAY_MORNING,
  PREMIUM,
  pressButton,
  pressControl,
  replacePriorityUntil,
  saveCheckIn,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Today on a training day', async ({ page }) => {
  await launchAsNewUser(page, PREMIUM, { cycleEnabled: true });
  await captureScreen(page, 'today-01-before-check-in');
  await pressButton(page, 'Check in');
  await captureScreen(page, 'today-02-check-in');
  await pressButton(page, 'Close');
  await saveCheckIn(page, { options: ['Busy'] });
  await captureScreen(page, 'today-03-busy');
  await saveCheckIn(page, { options: ['Travel', 'Hunger 5'] });
  await captureScreen(page, 'today-04-travel-hungry');
  await saveCheckIn(page, { options: ['Normal', 'Hunger 3'], period: true });
  await captureScreen(page, 'today-05-period');
  await saveCheckIn(page, { options: ['Energy 2'], sleepHours: 5, period: true });
  await replacePriorityUntil(page, 'Start timer');
  await captureScreen(page, 'today-06-recovery');
  await pressButton(page, 'Why this?');
  await captureScreen(page, 'today-07-explanation');
  await pressButton(page, 'Read the source note');
  await captureScreen(page, 'today-08-source-note');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start timer');
  await captureScreen(page, 'today-09-walk');
  await pressButton(page, 'Finish now');
  await captureScreen(page, 'today-10-priority-done');
  for (const checkbox of (await page.getByRole('checkbox').all()).slice(1)) await pressControl(checkbox);
  await captureScreen(page, 'today-11-all-done');
});

test('Today on the free tier', async ({ page }) => {
  await launchAsNewUser(page, { now: MONDAY_MORNING });
  await captureScreen(page, 'today-12-free');
  await launchApp(page, { now: '2027-02-27T08:00:00Z' });
  await page.getByText('Welcome back').waitFor();
  await captureScreen(page, 'today-13-restart');
  await launchApp(page, { now: '2027-02-28T08:00:00Z' });
  await page.getByText('A quick weigh-in').waitFor();
  await captureScreen(page, 'today-14-weigh-in');
});
