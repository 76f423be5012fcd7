import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/services/profile/updateProfile';
import { purchaseSubscription } from '@/services/subscription';
import { loadWeightEntryPage } from '@/services/weight/progressOverview';
import { parseLocalDate } from '@/utils/localDate';
import { convertToKg } from '@/utils/units';
import { buildCheckIn, buildDays, buildProfileAnswers, buildScenario, getDate } from '@test/builders';
import {
  enterText,
  pickInstant,
  pressButton,
  pressButtonTwice,
  pressControl,
  relaunchApp,
  renderApp,
} from '@test/renderApp';
import { createOnboardedServices, createServicesWithHistory } from '@test/testServices';

const THREE_WEIGHTS = buildScenario(buildDays(3, (dayIndex) => ({ weightKg: [undefined, 78, 77.5][dayIndex] })));

async function submitWeight(text) {
  await pressButton('Weigh in');
  await enterText('Weight', text);
  await pressButton('Save weight');
}

it('acceptance check 3: 350 kg shows a validation error and saves nothing', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/progress');

  await submitWeight('350');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight between 30 kg and 300 kg.');
  expect(await loadWeightEntryPage(services, 0)).toHaveLength(1);
});

it.each(['65,5,1', '', 'abc'])('asks for a number and saves nothing for "%s"', async (text) => {
  const services = await createOnboardedServices();
  await renderApp(services, '/progress');

  await submitWeight(text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like 72.5.');
  expect(await loadWeightEntryPage(services, 0)).toHaveLength(1);
});

it('acceptance check 4: deleting one of three weights updates the chart and the trend', async () => {
  await renderApp(await createServicesWithHistory(THREE_WEIGHTS), '/progress');
  await screen.findByLabelText(/^Weight chart.* and 79.0 kg on 6 January/);

  await pressButton(/^Today, 77.5 kg/);
  await pressButton('Delete this entry');

  expect(screen.getByLabelText(/^Weight chart.* and 79.5 kg on 5 January/)).toBeVisible();
  expect(screen.getAllByText('79.5')[0]).toBeVisible();
});

it('restores a deleted entry on Undo', async () => {
  await renderApp(await createServicesWithHistory(THREE_WEIGHTS), '/progress');
  await pressButton(/^Today, 77.5 kg/);
  await pressButton('Delete this entry');

  await pressButton('Undo');

  expect(screen.getByText('77.5 kg')).toBeVisible();
});

it('saves a weight far from the trend after confirmation', async () => {
  await renderApp(await createOnboardedServices(), '/progress');
  await submitWeight('84,5');

  await pressButton('Yes, save it');

  expect(screen.getByRole('button', { name: /^Today, 84.5 kg/ })).toBeVisible();
});

it('saves one entry on a double tap', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/progress');
  await pressButton('Weigh in');
  await enterText('Weight', '79');

  await pressButtonTwice('Save weight');

  expect(await loadWeightEntryPage(services, 0)).toMatchObject([{ weightKg: 79 }, { weightKg: 80 }]);
});

it('leads from the weigh-in priority to Progress', async () => {
  await renderApp(await createServicesWithHistory(buildScenario(buildDays(4))));

  await pressButton('Log my weight');
  await pressButton('Decrease weight');
  await pressButton('Save weight');

  expect(await screen.findByRole('button', { name: /^Today, 79.9 kg/ })).toBeVisible();
});

it('still shows 180.0 lb after only the date was edited in kilograms', async () => {
  const startWeightKg = convertToKg(180, 'lb');
  const services = await createOnboardedServices({ startWeightKg, units: 'kg' });
  await renderApp(services, '/progress');
  await pressButton(/^Today, 81.6 kg/);
  await pressButton(/^Date/);
  await pickInstant(parseLocalDate(getDate(-1)));
  await pressButton('Save weight');

  await updateProfile(services, { answers: buildProfileAnswers({ startWeightKg, units: 'lb' }), isGoalSaved: false });
  await relaunchApp(services, '/progress');

  expect(screen.getByRole('button', { name: /^Yesterday, 180.0 lb/ })).toBeVisible();
});

it('says that there are not enough entries for a review', async () => {
  await renderApp(await createServicesWithHistory(buildScenario(buildDays(8))), '/progress');

  expect(screen.getByText('Not enough entries yet')).toBeVisible();
});

it('opens a weekly review with its figures and explanation', async () => {
  const days = buildDays(8, () => ({ weightKg: 80, checkIn: buildCheckIn({ hunger: 4 }), completePriority: true }));
  await renderApp(await createServicesWithHistory(buildScenario(days)), '/progress');

  await pressButton(/^4 Jan to 10 Jan/);

  expect(screen.getByText('7 of 7 priorities')).toBeVisible();
  expect(screen.getByText(/Your hunger averaged 4.0 out of 5/)).toBeVisible();
});

it('recomputes the target when weeklyLossRate is changed', async () => {
  await renderApp(await createServicesWithHistory(buildScenario(buildDays(15))), '/path');

  await pressButton(/^Pace/);
  await pressControl('radio', /^Brisk/);

  expect(screen.getByText('About 0.6 kg a week')).toBeVisible();
});

it('shows a stage change on Today only until it is acknowledged', async () => {
  const services = await createServicesWithHistory(buildScenario(buildDays(15)));
  await renderApp(services);

  await pressButton('Got it');
  await relaunchApp(services);

  expect(screen.queryByText('Active loss begins')).toBeNull();
});

it('shows the range in place of the four-week change in maintenance', async () => {
  const days = buildDays(30, (dayIndex) => ({ weightKg: 80 - dayIndex * 0.05 }));

  await renderApp(await createServicesWithHistory(buildScenario(days, { goalWeightKg: 78.5 })), '/progress');

  expect(await screen.findByText('In your range')).toBeVisible();
  expect(screen.queryByText(/in 4 weeks/)).toBeNull();
});

it('returns from maintenance to active loss through the offer on Progress', async () => {
  const days = buildDays(9, (dayIndex) => ({ weightKg: dayIndex < 2 ? 62.5 : 65 }));
  await renderApp(await createServicesWithHistory(buildScenario(days, { startWeightKg: 62.5 })), '/progress');

  await pressButton('Review my goal');
  await pressButton('Save');

  expect(await screen.findByText('Now in active loss')).toBeVisible();
});

it('says that a review from the free tier did not change the plan', async () => {
  const services = await createServicesWithHistory(
    buildScenario(
      buildDays(15, () => ({ weightKg: 80 })),
      { premium: false },
    ),
  );
  await purchaseSubscription(services, (await services.billing.getProducts())[0].id);

  await renderApp(services, `/reviews/${getDate(0)}`);

  expect(await screen.findByText(/your plan stayed as it was/)).toBeVisible();
});
