import { expect, test } from '@playwright/test';

import { EXERCISES } from '../../src/constants/exercises';
import { expectAccessibleScreen } from '../support/accessibility';
import { getHeading, getText, launchAsNewUser, PREMIUM, pressButton } from '../support/app';

const DISALLOWED_NAMES = EXERCISES.filter(({ floor, equipment }) => floor || equipment.length > 0).map(
  ({ name }) => name,
);

test('acceptance check 5: without equipment or floor work, a session and its swaps need neither', async ({ page }) => {
  const disallowedExercises = page.getByText(new RegExp(`^(${DISALLOWED_NAMES.join('|')})$`));
  await launchAsNewUser(page, PREMIUM, { floorWork: false });

  await pressButton(page, 'Start session');
  await expect(getText(page, 'Chair squat')).toBeVisible();
  await expect(disallowedExercises).toHaveCount(0);

  await pressButton(page, 'Begin');
  await pressButton(page, 'Swap');
  await expect(getText(page, 'Counter mini squat')).toBeVisible();
  await expect(disallowedExercises).toHaveCount(0);
});

test('acceptance check 6: Swap opens the paywall on the free tier, and a purchase returns to it', async ({ page }) => {
  await launchAsNewUser(page);
  for (const label of ['Start session', 'Begin', 'Swap']) await pressButton(page, label);
  await expect(getHeading(page, 'Evenday Premium')).toBeVisible();
  await expectAccessibleScreen(page);

  await pressButton(page, /^Subscribe/);

  await expect(getHeading(page, 'Swap exercise')).toBeVisible();
});
