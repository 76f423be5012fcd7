import { test } from '@playwright/test';

import { getButton, launchAsNewUser, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('sounds and a wind-down', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Rest');
  await captureScreen(page, 'rest-1-idle');
  await pressButton(page, /^Slow breathing/);
  await pressButton(page, 'Next step');
  await captureScreen(page, 'rest-2-wind-down');
  while (await getButton(page, 'Next step').isVisible()) await pressButton(page, 'Next step');
  await captureScreen(page, 'rest-3-ending');
  await pressButton(page, 'Play Rain');
  await captureScreen(page, 'rest-4-playing');
  await openTab(page, 'Today');
  await captureScreen(page, 'rest-5-now-playing-bar');
});
