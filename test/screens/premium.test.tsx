import { act, screen } from '@testing-library/react-native';

import { loadAccess } from '@/services/subscription';
import { buildDays, buildScenario } from '@test/builders';
import { flushUpdates, pressButton, renderApp } from '@test/renderApp';
import { createOnboardedServices, createServicesWithHistory } from '@test/testServices';

const SUBSCRIBE_LABEL = 'Subscribe for £39.99 a year';

async function pressSwapOnFreeTier() {
  await renderApp(await createOnboardedServices());
  for (const label of ['Start session', 'Begin', 'Swap']) await pressButton(label);
}

async function pressReviewOnFreeTier() {
  const scenario = buildScenario(
    buildDays(8, () => ({ weightKg: 80 })),
    { premium: false },
  );
  await renderApp(await createServicesWithHistory(scenario), '/progress');
  await pressButton(/^4 Jan to 10 Jan/);
}

async function openPaywall(billingOutcome) {
  const services = await createOnboardedServices();
  services.fakeStore.setState({ billingOutcome });
  await renderApp(services);
  await pressButton(/^2 more ideas/);
  return services;
}

it('acceptance check 6: Swap opens the paywall on the free tier', async () => {
  await pressSwapOnFreeTier();

  expect(screen.getByRole('heading', { name: 'Swaps and more sessions' })).toBeVisible();
});

it('acceptance check 6: a weekly review opens the paywall on the free tier', async () => {
  await pressReviewOnFreeTier();

  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
});

it('returns to the swap after a purchase', async () => {
  await pressSwapOnFreeTier();

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText('Swap exercise')).toBeVisible();
});

it('returns to the review after a purchase', async () => {
  await pressReviewOnFreeTier();

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText('Check-in averages')).toBeVisible();
});

it.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The store couldn’t complete that/],
  ['pending', /^Your purchase is waiting/],
])('explains a %s purchase and grants nothing', async (billingOutcome, expectedMessage) => {
  const services = await openPaywall(billingOutcome);

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect((await loadAccess(services)).isPremium).toBe(false);
});

it('unlocks the checklist when the store approves a pending purchase', async () => {
  const services = await openPaywall('pending');
  await pressButton(SUBSCRIBE_LABEL);

  act(() => services.fakeStore.setState({ subscriptionExpiresAt: '2028-01-04T00:00:00.000Z' }));
  await flushUpdates();

  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

it('says when the store cannot be reached', async () => {
  await openPaywall('unreachable');

  expect(await screen.findByText('The store can’t be reached')).toBeVisible();
});

it('loads the products on Try again', async () => {
  const services = await openPaywall('unreachable');
  await screen.findByText('The store can’t be reached');
  services.fakeStore.setState({ billingOutcome: 'purchased' });

  await pressButton('Try again');

  expect(screen.getByText('£5.99 a month')).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  await openPaywall('purchased');

  await pressButton('Restore purchase');

  expect(screen.getByText(/no active subscription/)).toBeVisible();
});
