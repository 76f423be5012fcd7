import { expect, type Locator, type Page } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/utils/doubleTap';

const DEV_SETTINGS_KEY = 'evenday-dev-settings';

/** A Tuesday, which is a default training day. */
export const TUESDAY_MORNING = '2027-02-23T08:00:00Z';
export const MONDAY_MORNING = '2027-02-22T08:00:00Z';
export const PREMIUM = { subscriptionExpiresAt: '2099-01-01T00:00:00.000Z' };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens beneath the current one stay in the document, so text is matched among visible elements only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

/** Waits after the click, so that the app does not take the next one as the second half of a double tap. */
export async function pressControl(control: Locator) {
  await control.click();
  await control.page().waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await pressControl(getButton(page, name));
}

export async function selectOption(page: Page, name: string | RegExp) {
  await pressControl(page.getByRole('radio', { name }));
}

export async function openTab(page: Page, name: string) {
  await pressControl(page.getByRole('tab', { name }));
}

/** Starts or restarts the app with changed dev settings. `now` sets the dev clock. */
export async function launchApp(page: Page, { now, path = '/', ...settings }: Record<string, any> = {}) {
  const changes = { isPanelHidden: true, ...settings, ...(now && { clockOffsetMs: Date.parse(now) - Date.now() }) };
  await page.goto('/metadata.json');
  await page.evaluate(
    ([key, changedSettings]) => {
      const { state } = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ state: { ...state, ...changedSettings }, version: 0 }));
    },
    [DEV_SETTINGS_KEY, changes],
  );
  await page.goto(path);
}

export async function enterMeasurements(page: Page, { height = '166', weight = '82', goal = '70' } = {}) {
  await page.getByRole('textbox', { name: 'Height' }).fill(height);
  await page.getByRole('textbox', { name: 'Current weight' }).fill(weight);
  await page.getByRole('textbox', { name: 'Goal weight' }).fill(goal);
}

export async function completeOnboarding(page: Page, { floorWork = true, cycleEnabled = false } = {}) {
  await pressButton(page, 'Set up my plan');
  await pressButton(page, 'I understand and agree');
  await enterMeasurements(page);
  for (const title of ['When do you wake and sleep?', 'How often can you train?', 'What can you train with?']) {
    await pressButton(page, 'Continue');
    await expect(getHeading(page, title)).toBeVisible();
  }
  if (!floorWork) await selectOption(page, 'Avoid the floor');
  await pressButton(page, 'Continue');
  await expect(getHeading(page, 'Plan around your cycle?')).toBeVisible();
  if (cycleEnabled) await page.getByRole('switch', { name: 'Cycle context' }).click();
  await pressButton(page, 'Continue');
  await expect(getHeading(page, 'Do any of these sound like you?')).toBeVisible();
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Start my plan');
  await expect(getButton(page, 'Check in')).toBeVisible();
}

export async function launchAsNewUser(page: Page, settings = {}, answers = {}) {
  await launchApp(page, { now: TUESDAY_MORNING, ...settings });
  await completeOnboarding(page, answers);
}

export async function saveCheckIn(page: Page, { options = [] as string[], sleepHours = 7.5, period = false }) {
  await pressButton(page, /^(Check in|Edit check-in)$/);
  for (const option of options) await selectOption(page, option);
  for (let hours = 7.5; hours > sleepHours; hours -= 0.5) await pressButton(page, 'Decrease hours slept');
  if (period) await page.getByRole('switch', { name: 'On my period' }).click();
  await pressButton(page, 'Update my plan');
  await expect(getButton(page, 'Update my plan')).toBeHidden();
}

/** Presses Another until the priority card has the button buttonName. */
export async function replacePriorityUntil(page: Page, buttonName: string) {
  await expect(async () => {
    if (!(await getButton(page, buttonName).isVisible())) await pressButton(page, 'Another');
    await expect(getButton(page, buttonName)).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
