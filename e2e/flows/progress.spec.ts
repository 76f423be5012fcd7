import { expect, test } from '@playwright/test';

import { expectAccessibleScreen } from '../support/accessibility';
import { getButton, launchApp, launchAsNewUser, openTab, pressButton, swipeLeft } from '../support/app';

async function submitWeight(page, text) {
  await pressButton(page, 'Weigh in');
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await pressButton(page, 'Save weight');
}

test('acceptance check 3: 350 kg is refused and not saved', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Progress');

  await submitWeight(page, '350');

  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 30 kg and 300 kg.');
  await page.reload();
  await expect(getButton(page, /Edit or delete/)).toHaveCount(1);
});

test('acceptance check 4: swiping away one of three weights updates the chart and the trend', async ({ page }) => {
  await launchAsNewUser(page);
  for (const [date, weight] of [
    ['2027-02-24', '81.0'],
    ['2027-02-25', '80.0'],
  ]) {
    await launchApp(page, { now: `${date}T08:00:00Z`, path: '/progress' });
    await submitWeight(page, weight);
    await getButton(page, new RegExp(`^Today, ${weight}`)).waitFor();
    // A browser returns the focus to Weigh in, and scrolls to it, when the sheet has closed.
    await expect(getButton(page, 'Weigh in')).toBeFocused();
  }
  await expect(page.getByRole('img', { name: '81.3 kg on 25 February' })).toBeVisible();

  await swipeLeft(page, getButton(page, /^Today, 80.0/));
  await pressButton(page, 'Delete');

  await expect(page.getByRole('img', { name: '81.8 kg on 24 February' })).toBeVisible();
  await expectAccessibleScreen(page);
});
