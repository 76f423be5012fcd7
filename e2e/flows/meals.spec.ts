import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { expectAccessibleScreen } from '../support/accessibility';
import { getButton, getText, launchAsNewUser, pressButton } from '../support/app';
import { choosePhoto, createPlatePhoto } from '../support/files';
import { APP_PORT, MEAL_SERVER_PORT, MEAL_STUB_PORT } from '../support/ports';

const NO_FOOD_MESSAGE = "We couldn't see a meal—try again";
const photoDirectory = process.env.MEAL_PHOTO_DIRECTORY;

async function openMealPhoto(page, mealServerAddress) {
  await launchAsNewUser(page, { mealServerAddress });
  await pressButton(page, /^Meal photo/);
}

/** The app's own files, which a phone has in its bundle. */
function isBundledFile(request) {
  return request.method() === 'GET' && new URL(request.url()).origin === `http://localhost:${APP_PORT}`;
}

test('acceptance check 7: offline, the send button is disabled and the connection message is shown', async ({
  page,
}) => {
  await openMealPhoto(page, `:${MEAL_STUB_PORT}/food`);

  await page.context().setOffline(true);
  await choosePhoto(page, await createPlatePhoto());

  await expect(getButton(page, /^Send for analysis/)).toBeDisabled();
  await expect(getText(page, 'Analysis needs a connection')).toBeVisible();
});

test('acceptance check 8: a photo gets one suggestion, and its upload is the whole network log', async ({ page }) => {
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  await openMealPhoto(page, `:${MEAL_STUB_PORT}/food`);
  await choosePhoto(page, await createPlatePhoto());

  await pressButton(page, /^Send for analysis/);

  await expect(getText(page, 'Add a palm of protein')).toBeVisible();
  await expect(getText(page, 'Keeps you fuller until dinner.')).toBeVisible();
  expect(
    requests.filter((request) => !isBundledFile(request)).map((request) => `${request.method()} ${request.url()}`),
  ).toEqual([`POST http://localhost:${MEAL_STUB_PORT}/food/meal-analysis`]);
  await expectAccessibleScreen(page);
});

test('the upload is one JPEG of 1024 px without EXIF data', async ({ page }) => {
  await page.addInitScript(() => {
    XMLHttpRequest.prototype.send = (form) => (window.uploadedForm = form);
  });
  await openMealPhoto(page, `:${MEAL_STUB_PORT}/food`);
  await choosePhoto(page, await createPlatePhoto());

  await pressButton(page, /^Send for analysis/);

  const form = await page.waitForFunction(() => window.uploadedForm);
  const photoBytes = await form.evaluate(async (formData) => [...(await formData.get('photo').bytes())]);
  const { format, width, height, exif } = await sharp(Buffer.from(photoBytes)).metadata();
  expect(await form.evaluate((formData) => [...formData.keys()])).toEqual(['photo']);
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1024, height: 768, exif: undefined });
});

test('the real server finds no meal in the camera’s test pattern', async ({ page }) => {
  await page.context().grantPermissions(['camera']);
  await openMealPhoto(page, `:${MEAL_SERVER_PORT}`);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);

  await pressButton(page, 'Take photo');
  await pressButton(page, /^Send for analysis/);

  await expect(getText(page, NO_FOOD_MESSAGE)).toBeVisible();
});

for (const [photoPath, expectedText] of [
  ['based_cooking/0459acb264.jpg', 'Save to my journal'],
  ['coco/000000000073.jpg', NO_FOOD_MESSAGE],
]) {
  test(`the real server's reply to ${photoPath} shows "${expectedText}"`, async ({ page }) => {
    test.skip(!photoDirectory, 'MEAL_PHOTO_DIRECTORY is not set');
    await openMealPhoto(page, `:${MEAL_SERVER_PORT}`);
    await choosePhoto(page, readFileSync(path.join(photoDirectory, photoPath)));

    await pressButton(page, /^Send for analysis/);

    await expect(getText(page, expectedText)).toBeVisible();
  });
}
