import { expect, test } from '@playwright/test';

import { emulateLargeText } from '../support/accessibility';
import { getButton, launchApp, launchAsNewUser, openTab, pressButton } from '../support/app';

function listClippedTexts(page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > innerWidth)
        .map((element) => element.textContent),
    );
}

test('the whole check-in fits a 390 x 844 screen', async ({ page }) => {
  await launchAsNewUser(page, {}, { cycleEnabled: true });

  await pressButton(page, 'Check in');

  await expect(page.getByRole('radio', { name: 'Hunger 1' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch', { name: 'On my period' })).toBeInViewport({ ratio: 1 });
});

test('the exercise illustration is still under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchAsNewUser(page);
  await pressButton(page, 'Start session');
  await pressButton(page, 'Begin');
  await getButton(page, 'Finish set').hover();
  const firstFrame = await page.screenshot();

  await page.waitForTimeout(1200);

  expect((await page.screenshot()).equals(firstFrame)).toBe(true);
});

test.describe('200% text on a 320-point screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => emulateLargeText(page));

  test('keeps Continue on screen', async ({ page }) => {
    await launchApp(page);
    await pressButton(page, 'Set up my plan');

    await pressButton(page, 'I understand and agree');

    await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
  });

  test('keeps the check-in’s save button on screen', async ({ page }) => {
    await launchAsNewUser(page);

    await pressButton(page, 'Check in');

    await expect(getButton(page, 'Update my plan')).toBeInViewport({ ratio: 1 });
  });

  test('wraps the labels of every tab', async ({ page }) => {
    await launchAsNewUser(page);

    for (const tabName of ['Today', 'Progress', 'Train', 'Rest', 'Settings']) {
      await openTab(page, tabName);
      await page.getByRole('heading', { name: tabName, exact: true }).waitFor();

      expect(await listClippedTexts(page)).toEqual([]);
    }
  });
});
