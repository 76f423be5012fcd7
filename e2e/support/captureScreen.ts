import { test, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './accessibility';

const TRANSITION_MS = 450;
const MAX_FULL_HEIGHT = 1700;

function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const elements = document.elementsFromPoint(innerWidth / 2, innerHeight * 0.7);
    const scroller = elements.find((element) => getComputedStyle(element).overflowY === 'auto');
    return scroller ? scroller.scrollHeight - scroller.clientHeight : 0;
  });
}

/** Writes the viewport to screenshots/<size>/, and the whole of a scrolling screen to screenshots/<size>-full/. */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const outputDirectory = `screenshots/${test.info().project.name.replace('screenshots-', '')}`;
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `${outputDirectory}/${name}.png` });

  const overflow = await measureOverflow(page);
  if (overflow > 0) {
    await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + overflow, MAX_FULL_HEIGHT) });
    await page.screenshot({ path: `${outputDirectory}-full/${name}.png` });
    await page.setViewportSize(viewport);
  }
  await expectAccessibleScreen(page);
}
