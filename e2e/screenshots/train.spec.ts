import { test } from '@playwright/test';

import { getButton, launchApp, launchAsNewUser, openTab, PREMIUM, pressButton, saveCheckIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('a session', async ({ page }) => {
  await launchAsNewUser(page, PREMIUM);
  await openTab(page, 'Train');
  await captureScreen(page, 'train-1-week');
  await pressButton(page, 'Start session');
  await getButton(page, 'Begin').waitFor();
  await captureScreen(page, 'train-2-overview');
  await pressButton(page, 'Begin');
  await pressButton(page, 'Finish set');
  await captureScreen(page, 'train-3-rest');
  await pressButton(page, 'Skip rest');
  await captureScreen(page, 'train-4-player');
  await pressButton(page, 'Swap');
  await captureScreen(page, 'train-5-swap');
  await pressButton(page, /^Counter mini squat/);
  await getButton(page, /^Counter mini squat/).waitFor({ state: 'hidden' });
  await pressButton(page, 'Finish set');
  await pressButton(page, 'Close');
  await captureScreen(page, 'train-6-in-progress');
  await pressButton(page, /^Full-body mix/);
  await pressButton(page, 'Begin');
  await captureScreen(page, 'train-6-end-other');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await pressButton(page, 'Carry on');
  await pressButton(page, 'Finish early');
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'train-7-summary');
  await launchApp(page, { path: '/workout/player' });
  await getButton(page, 'Go to Train').waitFor();
  await captureScreen(page, 'train-7-ended');
});

test('a busy recovery day on the free tier', async ({ page }) => {
  await launchAsNewUser(page);
  await saveCheckIn(page, { options: ['Energy 1', 'Busy'] });
  await openTab(page, 'Train');
  await captureScreen(page, 'train-8-recovery');
  await pressButton(page, 'View session');
  await captureScreen(page, 'train-9-short');
});
