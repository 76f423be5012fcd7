import { test } from '@playwright/test';

import { getText, launchApp, launchAsNewUser, openTab, pressButton, selectOption } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('reminders', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await captureScreen(page, 'reminders-1-empty');
  await pressButton(page, 'Add a reminder');
  await selectOption(page, 'Weekdays');
  await page.getByRole('textbox').fill('Before the kettle boils');
  await captureScreen(page, 'reminders-2-editor');
  await pressButton(page, /^Opens/);
  await captureScreen(page, 'reminders-3-destination');
  await selectOption(page, 'Weigh-in');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Close');
  await captureScreen(page, 'reminders-4-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save reminder');
  await pressButton(page, /^Bedtime/);
  await pressButton(page, /^Walk after lunch/);
  await getText(page, 'A good moment').waitFor();
  await getText(page, 'Reminder added').waitFor({ state: 'hidden' });
  await captureScreen(page, 'reminders-5-list');
  await launchApp(page, { path: '/reminders', notificationPermission: 'denied' });
  await getText(page, 'Notifications are off').waitFor();
  await captureScreen(page, 'reminders-6-denied');
});
