import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '@/services/today/saveCheckIn';
import { loadTodayOverview } from '@/services/today/todayOverview';
import { buildCheckIn, getDate, MONDAY } from '@test/builders';
import { flushUpdates, pressButton, pressControl, relaunchApp, renderApp, setAppState } from '@test/renderApp';
import { createOnboardedServices } from '@test/testServices';
import { replacePriorityUntil } from '@test/userFlows';

it('acceptance check 2: five hours of sleep and energy 2 replace strength with a walk or wind-down', async () => {
  await renderApp(await createOnboardedServices({ premium: true }));
  await screen.findByText('Full-body strength');

  await pressButton('Check in');
  await pressControl('radio', /^Energy 2/);
  for (let hours = 7.5; hours > 5; hours -= 0.5) await pressButton('Decrease hours slept');
  await pressButton('Update my plan');

  expect(screen.getByRole('button', { name: /^Start (timer|wind-down)$/ })).toBeVisible();
  expect(screen.queryByText(/strength/i)).toBeNull();
});

it('acceptance check 9: three days without an open give a restart priority and the same weekly target', async () => {
  const services = await createOnboardedServices();
  services.setDateAndTime(getDate(4));

  await renderApp(services);

  expect(screen.getByText('Welcome back')).toBeVisible();
  expect(screen.queryByText(/streak|missed|behind/i)).toBeNull();
  expect((await loadTodayOverview(services)).plan.weeklyTargetKg).toBe(0.2);
});

it('saves the default check-in in two taps', async () => {
  await renderApp(await createOnboardedServices());

  await pressButton('Check in');
  await pressButton('Update my plan');

  expect(screen.getByText('7.5 h sleep')).toBeVisible();
});

it('opens the check-in on the defaults, not on the previous day’s answers', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, { ...buildCheckIn({ hunger: 5 }), date: MONDAY });
  services.setDateAndTime(getDate(1));
  await renderApp(services);

  await pressButton('Check in');

  expect(screen.getByRole('radio', { name: /^Hunger 3/ })).toBeChecked();
});

it('hides the period switch when cycle context is off', async () => {
  await renderApp(await createOnboardedServices({ cycleEnabled: false }));

  await pressButton('Check in');

  expect(screen.queryByRole('switch', { name: 'On my period' })).toBeNull();
});

it('keeps a completion after a restart of the app', async () => {
  const services = await createOnboardedServices();
  await renderApp(services);
  await pressControl('checkbox', 'Priority done');

  await relaunchApp(services);

  expect(screen.getByRole('checkbox', { name: 'Priority done' })).toBeChecked();
});

it('reverts a completion and reports it when the save fails', async () => {
  const services = await createOnboardedServices();
  await renderApp(services);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressControl('checkbox', 'Priority done');

  expect(screen.getByRole('checkbox', { name: 'Priority done' })).not.toBeChecked();
  expect(screen.getByText('That didn’t work. Please try again.')).toBeVisible();
});

it('shows Tuesday’s plan when left on Monday at 23:50 and resumed on Tuesday at 07:00', async () => {
  const services = await createOnboardedServices();
  services.setDateAndTime(MONDAY, '23:50');
  await renderApp(services);
  await setAppState('background');

  services.setDateAndTime(getDate(1), '07:00');
  await setAppState('active');

  expect(screen.getByText('Tuesday, 5 January')).toBeVisible();
});

it('shows the new day’s plan when the app stays in the foreground', async () => {
  const services = await createOnboardedServices();
  await renderApp(services);

  services.setDateAndTime(getDate(1), '03:00');
  await flushUpdates(30_000);

  expect(screen.getByText('Tuesday, 5 January')).toBeVisible();
});

it('shows the reducedVariant on Smaller', async () => {
  await renderApp(await createOnboardedServices());

  await pressButton('Smaller');

  expect(screen.getByText('A short strength session')).toBeVisible();
});

it('leads from Why this? to the priority’s source note', async () => {
  await renderApp(await createOnboardedServices());

  await pressButton('Why this?');
  await pressButton('Read the source note');

  expect(screen.getByText(/Lopez P/)).toBeVisible();
});

it('keeps the walk timer running while the app is closed', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, { ...buildCheckIn({ sleepHours: 5 }), date: MONDAY });
  await renderApp(services);
  await replacePriorityUntil('Start timer');
  await pressButton('Start timer');
  const { durationMinutes } = (await loadTodayOverview(services)).dayPlan.priorityDetails;

  services.setDateAndTime(MONDAY, '08:02');
  await relaunchApp(services);
  await pressButton('Carry on');

  expect(screen.getByText(`${durationMinutes - 2}:00`)).toBeVisible();
});

it('shows the full priority on Full size after an inactive day', async () => {
  const services = await createOnboardedServices({ trainingWeekdays: [3] });
  services.setDateAndTime(getDate(2));
  await renderApp(services);

  await pressButton('Full size');

  expect(screen.getByRole('heading', { name: 'Full-body strength' })).toBeVisible();
});
