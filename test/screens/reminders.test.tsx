import { screen } from '@testing-library/react-native';

import { combineDateAndTime, toPickerInstant } from '@/utils/localTime';
import { MONDAY } from '@test/builders';
import {
  enterText,
  pickInstant,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from '@test/renderApp';
import { createOnboardedServices } from '@test/testServices';

function listScheduled(services) {
  return [...services.reminderScheduler.scheduledNotifications.values()];
}

async function renderReminders(schedulerState = {}) {
  const services = await createOnboardedServices();
  Object.assign(services.reminderScheduler, schedulerState);
  await renderApp(services, '/settings');
  await pressButton(/^Reminders/);
  return services;
}

it('acceptance check 10: a bedtime reminder at 22:00 fires at 22:00', async () => {
  const { reminderScheduler } = await renderReminders();
  const listDueBy = (time) =>
    reminderScheduler.listDueNotifications(combineDateAndTime(MONDAY, '08:00'), combineDateAndTime(MONDAY, time));

  await pressButton('Add a reminder');
  await pressControl('radio', 'Bedtime');
  await pressButton('Save reminder');

  expect(listDueBy('21:59')).toEqual([]);
  expect(listDueBy('22:00')).toMatchObject([{ body: 'Time to wind down', destination: 'windDown' }]);
});

it('schedules a custom reminder with its time, days, label and destination', async () => {
  const services = await renderReminders();

  await pressButton('Add a reminder');
  await pressButton(/^Time, 08:00/);
  await pickInstant(toPickerInstant('12:45'));
  await pressControl('radio', 'Weekends');
  await enterText('In your words', ' Lunch <b>first</b>, {lunch} ');
  await pressButton(/^Opens/);
  await pressControl('radio', 'Meal photo');
  await pressButton('Save reminder');

  const expected = { time: '12:45', body: 'Lunch <b>first</b>, {lunch}', destination: 'mealPhoto' };
  expect(listScheduled(services)).toMatchObject([
    { ...expected, weekday: 6 },
    { ...expected, weekday: 7 },
  ]);
});

it('does not ask for permission before a reminder is added', async () => {
  expect((await renderReminders()).reminderScheduler.permission).toBe('undetermined');
});

it('saves the reminder and links to system settings when permission is denied', async () => {
  const services = await renderReminders({ promptAnswer: 'denied' });

  await pressButton(/^Morning check-in/);
  await pressButton('Open settings');

  expect(screen.getByRole('switch', { name: 'Reminder at 07:30' })).toBeChecked();
  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

it('schedules saved reminders on return from granting permission in system settings', async () => {
  const services = await renderReminders({ promptAnswer: 'denied' });
  await pressButton(/^Morning check-in/);

  await setAppState('background');
  services.reminderScheduler.permission = 'granted';
  await setAppState('active');

  expect(listScheduled(services)).toMatchObject([{ time: '07:30' }]);
});

it('keeps a reminder that the system refuses, and says so', async () => {
  await renderReminders({ schedule: () => Promise.reject(new Error('refused')) });

  await pressButton(/^Morning check-in/);

  expect(screen.getByText('Your phone didn’t accept the reminder at 07:30.')).toBeVisible();
});

it('schedules a deleted reminder again on Undo', async () => {
  const services = await renderReminders();
  await pressButton(/^Morning check-in/);
  await pressButton(/^07:30/);
  await pressButton('Delete reminder');

  await pressButton('Undo');

  expect(listScheduled(services)).toMatchObject([{ time: '07:30' }]);
});

it('asks before typed text is discarded', async () => {
  await renderReminders();
  await pressButton('Add a reminder');
  await enterText('In your words', 'Before the kettle boils');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('In your words')).toHaveDisplayValue('Before the kettle boils');
});

it('presents a notification on Send a test', async () => {
  const services = await renderReminders();

  await pressButton(/^Send a test/);

  expect(services.reminderScheduler.presentedNotifications).toHaveLength(1);
});

it.each([
  ['checkIn', 'Update my plan'],
  ['weighIn', 'Save weight'],
])('opens %s from a notification that launches the app', async (destination, expectedText) => {
  const services = await createOnboardedServices();
  services.reminderScheduler.tapNotification(destination);

  await renderApp(services);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('does not offer a bedtime reminder again after No thanks', async () => {
  const services = await createOnboardedServices();
  await renderApp(services);

  await pressButton('No thanks');
  await relaunchApp(services);

  expect(screen.queryByText('A reminder before bed?')).toBeNull();
});
