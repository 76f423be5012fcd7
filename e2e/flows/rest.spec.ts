import { expect, test } from '@playwright/test';
import { add } from 'date-fns';

import { expectAccessibleScreen } from '../support/accessibility';
import { getButton, launchAsNewUser, openTab, pressButton } from '../support/app';

test('each of the three tracks plays, alone and in a loop', async ({ page }) => {
  await page.addInitScript(() => {
    const playMedia = HTMLMediaElement.prototype.play;
    window.playedMedia = [];
    HTMLMediaElement.prototype.play = function recordAndPlay() {
      window.playedMedia.push(this);
      return playMedia.call(this);
    };
  });
  const listAudibleSources = () =>
    page.evaluate(() =>
      window.playedMedia
        .filter((media) => !media.paused && media.loop && media.currentTime > 0.3)
        .map(({ src }) => src),
    );
  await launchAsNewUser(page);
  await openTab(page, 'Rest');

  for (const [trackName, fileName] of [
    ['Rain', 'rain'],
    ['Fan', 'fan'],
    ['Brown noise', 'brown_noise'],
  ]) {
    await pressButton(page, `Play ${trackName}`);

    await expect.poll(listAudibleSources).toEqual([expect.stringContaining(`/${fileName}.`)]);
  }
  await expectAccessibleScreen(page);
});

test('acceptance check 10: a bedtime reminder is delivered at 22:00 and opens a wind-down', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Remind me');
  await getButton(page, /^22:00/).waitFor();
  await expectAccessibleScreen(page);

  const notification = getButton(page, 'Notification: Time to wind down');
  // The dev clock started at 08:00, and the stand-in scheduler polls it every second.
  await page.clock.setSystemTime(add(Date.now(), { hours: 13, minutes: 55 }));
  await page.waitForTimeout(2000);
  await expect(notification).toBeHidden();
  await page.clock.setSystemTime(add(Date.now(), { hours: 14 }));
  await notification.click();

  await expect(getButton(page, 'Next step')).toBeVisible();
});
