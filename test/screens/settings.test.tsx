import { screen } from '@testing-library/react-native';

import { createBedtimePresetDraft } from '@/domain/reminders/reminderPresets';
import { shareBackup } from '@/services/data/backup';
import { loadMealPage, saveMeal } from '@/services/meals/mealHistory';
import { saveReminder } from '@/services/reminders/editReminders';
import { loadReminderOverview } from '@/services/reminders/reminderOverview';
import { loadWeightEntryPage } from '@/services/weight/progressOverview';
import { buildProfile } from '@test/builders';
import { enterText, pressButton, pressButtonTwice, pressControl, renderApp, selectTab } from '@test/renderApp';
import { createOnboardedServices, createTestServices, MEAL_SUGGESTION } from '@test/testServices';
import { completeOnboardingScreens } from '@test/userFlows';

async function eraseExistingData() {
  const services = await createOnboardedServices({ premium: true });
  await saveReminder(services, createBedtimePresetDraft(buildProfile()));
  await saveMeal(services, { ...MEAL_SUGGESTION, id: 'meal' });
  await renderApp(services, '/rest');
  await pressButton('Play Rain');
  await selectTab('Settings');
  for (const label of [/^Save a backup/, 'Erase all data', 'Erase everything']) await pressButton(label);
  return services;
}

it('acceptance check 12: erasing all data returns to onboarding with empty lists', async () => {
  const services = await eraseExistingData();

  expect(await screen.findByText('Set up my plan')).toBeVisible();
  expect(await loadWeightEntryPage(services, 0)).toEqual([]);
  expect(await loadMealPage(services, 0)).toEqual([]);
  expect((await loadReminderOverview(services)).reminders).toEqual([]);
});

it('returns to onboarding when a tab first loads during an erase', async () => {
  const services = await createOnboardedServices();
  let finishErase;
  services.reminderScheduler.dismissDeliveredNotifications = () => new Promise((resolve) => (finishErase = resolve));
  await renderApp(services, '/settings');
  await pressButton('Erase all data');
  await pressButton('Erase everything');

  await selectTab('Train');
  finishErase();

  expect(await screen.findByText('Set up my plan')).toBeVisible();
});

it('leaves no file after an erase', async () => {
  const { fileStorage } = await eraseExistingData();

  expect([...fileStorage.photoPaths, ...fileStorage.temporaryUris]).toEqual([]);
});

it('leaves no notification after an erase', async () => {
  const { reminderScheduler } = await eraseExistingData();

  expect(await reminderScheduler.listScheduledIds()).toEqual([]);
});

it('stops playback on an erase', async () => {
  const { audioLoop } = await eraseExistingData();
  expect(audioLoop.release).toHaveBeenCalled();
});

it('onboards again straight after an erase, with the subscription intact', async () => {
  await eraseExistingData();

  await completeOnboardingScreens();

  expect(await screen.findByText('Your one priority')).toBeVisible();
  expect(screen.queryByText(/^Premium adds/)).toBeNull();
});

it('shows a change of training days on Today at once', async () => {
  await renderApp(await createOnboardedServices({ trainingWeekdays: [3] }));
  await selectTab('Settings');
  await pressButton(/^Training days/);

  await pressControl('checkbox', 'Monday');
  await pressButton('Save');
  await selectTab('Today');

  expect(screen.getByRole('heading', { name: 'Full-body strength' })).toBeVisible();
});

it('refuses a goal under BMI 18.5', async () => {
  await renderApp(await createOnboardedServices(), '/settings/goal');

  await enterText('Goal weight', '45');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/lowest goal for your height is 50.4 kg/);
});

it('restores a backup from the welcome screen', async () => {
  const oldPhone = await createOnboardedServices();
  await shareBackup(oldPhone);
  const newPhone = createTestServices();
  newPhone.fileStorage.pickedText = oldPhone.fileStorage.sharedJson;
  await renderApp(newPhone);

  await pressButton('Restore from a backup');
  await pressButton('Restore');

  expect(await screen.findByText('Your one priority')).toBeVisible();
});

it('names the cause when the picked file is not a backup', async () => {
  const services = await createOnboardedServices();
  services.fileStorage.pickedText = 'shopping list';
  await renderApp(services, '/settings');

  await pressButton(/^Restore from a backup/);

  expect(screen.getByText(/isn’t an Evenday backup/)).toBeVisible();
});

it('opens the file picker once on a double tap', async () => {
  const services = createTestServices();
  const pickFile = jest.spyOn(services.fileStorage, 'pickFile');
  await renderApp(services);

  await pressButtonTwice('Restore from a backup');

  expect(pickFile).toHaveBeenCalledTimes(1);
});
