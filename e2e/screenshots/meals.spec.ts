import { test } from '@playwright/test';

import { getButton, getText, launchApp, launchAsNewUser, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto, createPlatePhoto } from '../support/files';
import { MEAL_STUB_PORT } from '../support/ports';

async function sendPhotoToStub(page, replyName, expectedText) {
  await launchApp(page, { path: '/meals/photo', mealServerAddress: `:${MEAL_STUB_PORT}/${replyName}` });
  await choosePhoto(page, await createPlatePhoto());
  await pressButton(page, /^Send for analysis/);
  await getText(page, expectedText).waitFor();
}

test('taking a photo', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Journal');
  await captureScreen(page, 'meals-01-empty-journal');
  await pressButton(page, 'Photograph a meal');
  await captureScreen(page, 'meals-02-introduction');
  await pressButton(page, 'Use the camera');
  await captureScreen(page, 'meals-03-camera-refused');
  await choosePhoto(page, await createPlatePhoto());
  await captureScreen(page, 'meals-04-preview');
  await page.context().setOffline(true);
  await captureScreen(page, 'meals-05-offline');
  await page.context().setOffline(false);
  await page.context().grantPermissions(['camera']);
  await page.reload();
  await getButton(page, 'Take photo').waitFor();
  await captureScreen(page, 'meals-06-camera');
});

test('replies', async ({ page }) => {
  await launchAsNewUser(page);
  await sendPhotoToStub(page, 'delayed', 'Looking at your plate');
  await captureScreen(page, 'meals-07-analysing');
  await sendPhotoToStub(page, 'error', 'Send again');
  await captureScreen(page, 'meals-08-retry');
  await sendPhotoToStub(page, 'noFood', 'see a meal');
  await captureScreen(page, 'meals-09-no-food');
  for (let count = 0; count < 3; count += 1) await sendPhotoToStub(page, 'food', 'Save to my journal');
  await captureScreen(page, 'meals-10-result');
  await pressButton(page, 'Save to my journal');
  await pressButton(page, 'Journal');
  await captureScreen(page, 'meals-11-journal');
  await pressButton(page, 'New meal photo');
  await captureScreen(page, 'meals-12-limit');
});
