import { test } from '@playwright/test';

import { getButton, launchAsNewUser, openTab, pressButton, selectOption, swipeLeft } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createSampleBackupFile, launchWithBackup } from '../support/sampleBackup';

for (const sampleName of ['adaptation', 'activeLoss', 'plateauReview', 'maintenance', 'rapidLoss']) {
  test(`sample history: ${sampleName}`, async ({ page }) => {
    const prefix = `stage-${sampleName}`;
    await launchWithBackup(page, await createSampleBackupFile(sampleName));
    await captureScreen(page, `${prefix}-1-today`);
    await openTab(page, 'Progress');
    await captureScreen(page, `${prefix}-2-progress`);
    await pressButton(page, /^Your path/);
    await captureScreen(page, `${prefix}-3-path`);
    await pressButton(page, 'Back');
    await pressButton(page, /Next: /);
    await captureScreen(page, `${prefix}-4-review`);
  });
}

test('chart, entries and pace', async ({ page }) => {
  await launchWithBackup(page, await createSampleBackupFile('activeLoss'));
  await openTab(page, 'Progress');
  await selectOption(page, '3 months');
  await page.getByRole('img', { name: 'Weight chart' }).hover();
  await page.mouse.down();
  await captureScreen(page, 'progress-1-scrubbing');
  await page.mouse.up();
  await swipeLeft(page, getButton(page, /^Yesterday/));
  await captureScreen(page, 'progress-2-swipe');
  await pressButton(page, 'See all');
  await captureScreen(page, 'progress-3-reviews');
  await pressButton(page, 'Back');
  await pressButton(page, /^Your path/);
  await pressButton(page, /^Pace/);
  await captureScreen(page, 'progress-4-pace');
});

test('first entries on the free tier', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-5-one-entry');
  await pressButton(page, 'Weigh in');
  await page.getByRole('textbox', { name: 'Weight' }).fill('350');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'progress-6-invalid-weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('88');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'progress-7-confirmation');
  await pressButton(page, 'Close');
  await pressButton(page, /^Today, 82/);
  await captureScreen(page, 'progress-8-edit');
  await pressButton(page, 'Delete this entry');
  await captureScreen(page, 'progress-9-empty');
});

test('ten years of entries', async ({ page }) => {
  await launchWithBackup(page, await createSampleBackupFile('tenYears'));
  await openTab(page, 'Progress');
  await selectOption(page, 'All');
  await captureScreen(page, 'progress-0-ten-years');
});
