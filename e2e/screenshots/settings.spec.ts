import { test } from '@playwright/test';

import { emulateLargeText } from '../support/accessibility';
import { getText, launchApp, launchAsNewUser, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/files';

const ROW_TITLES = [
  'Goal',
  'Wake',
  'Training',
  'Equipment',
  'Profile',
  'Cycle',
  'Body',
  'Source',
  'Disclaimer',
  'Privacy',
  'Terms',
];

test('settings', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-1-list');
  for (const rowTitle of ROW_TITLES) {
    await pressButton(page, new RegExp(`^${rowTitle}`));
    await captureScreen(page, `settings-2-${rowTitle.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
  await chooseFile(page, /^Restore from a backup/, 'package.json');
  await captureScreen(page, 'settings-3-wrong-file');
  await pressButton(page, 'OK');
  await chooseFile(page, /^Restore from a backup/, 'test/fixtures/backup-version-1.json');
  await captureScreen(page, 'settings-4-restore');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Erase all data');
  await captureScreen(page, 'settings-5-erase');
});

test('paywall', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, /more ideas/);
  await captureScreen(page, 'paywall-1-offer');
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'paywall-2-nothing-to-restore');
  await launchApp(page, { path: '/paywall', billingOutcome: 'unreachable' });
  await getText(page, 'Try again').waitFor();
  await captureScreen(page, 'paywall-3-unreachable');
  for (const billingOutcome of ['cancelled', 'failed', 'pending', 'purchased']) {
    await launchApp(page, { path: '/paywall', billingOutcome });
    await pressButton(page, /^Subscribe/);
    await captureScreen(page, `paywall-4-${billingOutcome}`);
  }
});

test('large text', async ({ page }) => {
  await emulateLargeText(page);
  await launchAsNewUser(page);
  for (const tabName of ['Progress', 'Train', 'Rest', 'Settings', 'Today']) {
    await openTab(page, tabName);
    await captureScreen(page, `large-text-${tabName.toLowerCase()}`);
  }
  await pressButton(page, 'Check in');
  await captureScreen(page, 'large-text-check-in');
});
