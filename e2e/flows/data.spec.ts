import { expect, test } from '@playwright/test';

import { expectAccessibleScreen } from '../support/accessibility';
import {
  completeOnboarding,
  getButton,
  getText,
  launchAsNewUser,
  openTab,
  pressButton,
  saveCheckIn,
} from '../support/app';
import { chooseFile } from '../support/files';

async function eraseAllData(page) {
  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase everything');
}

test.beforeEach(async ({ page }) => {
  await launchAsNewUser(page);
  await saveCheckIn(page, { sleepHours: 5 });
  await openTab(page, 'Settings');
});

test('acceptance check 12: erasing returns to onboarding, and a new plan has none of the old data', async ({
  page,
}) => {
  await expectAccessibleScreen(page);

  await eraseAllData(page);

  await completeOnboarding(page);
  await openTab(page, 'Progress');
  await expect(getButton(page, /Edit or delete/)).toHaveCount(1);
});

test('a backup restores the data after an erase', async ({ page }) => {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup/);
  const backupPath = await (await download).path();
  await eraseAllData(page);

  await chooseFile(page, 'Restore from a backup', backupPath);
  await pressButton(page, 'Restore');

  await expect(getText(page, '5 h sleep')).toBeVisible();
});
