import { useNetInfo } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { analyzeMeal, loadRemainingAnalysisCount } from '@/services/meals/analyzeMeal';
import { loadMealPage } from '@/services/meals/mealHistory';
import { getDate } from '@test/builders';
import { pressButton, renderApp } from '@test/renderApp';
import { createOnboardedServices, MEAL_SUGGESTION } from '@test/testServices';
import { replacePriorityUntil } from '@test/userFlows';

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: false, status: 'denied' }, jest.fn(), jest.fn()],
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.heic' }] }),
}));

beforeEach(() => useNetInfo.mockReturnValue({ isConnected: true }));

async function openPreview() {
  const services = await createOnboardedServices();
  await renderApp(services);
  await pressButton(/^Meal photo/);
  await pressButton('Choose from my photos');
  return services;
}

async function createServicesAtDailyLimit(options = {}) {
  const services = await createOnboardedServices(options);
  for (let count = 0; count < 3; count += 1) await analyzeMeal(services, { photoUri: 'file:///photo.jpg' });
  return services;
}

async function expectNothingStored(services) {
  expect(await loadMealPage(services, 0)).toEqual([]);
  expect([...services.fileStorage.photoPaths, ...services.fileStorage.temporaryUris]).toEqual([]);
}

it('acceptance check 7: offline, the send button is disabled and the connection message is shown', async () => {
  useNetInfo.mockReturnValue({ isConnected: false });

  await openPreview();

  expect(screen.getByRole('button', { name: /^Send for analysis/ })).toBeDisabled();
  expect(screen.getByText('Analysis needs a connection')).toBeVisible();
});

it('sends nothing before the send button is pressed', async () => {
  expect((await openPreview()).mealClient.analyzePhoto).not.toHaveBeenCalled();
});

it('shows the suggestion and its reason for the resized photo', async () => {
  const services = await openPreview();

  await pressButton(/^Send for analysis/);

  expect(services.mealClient.analyzePhoto).toHaveBeenCalledWith('file:///cache/resized.jpg', expect.anything());
  expect(screen.getByText(MEAL_SUGGESTION.suggestion)).toBeVisible();
  expect(screen.getByText(MEAL_SUGGESTION.reason)).toBeVisible();
});

it('leaves no row and no file after Discard', async () => {
  const services = await openPreview();
  await pressButton(/^Send for analysis/);

  await pressButton('Discard');

  await expectNothingStored(services);
});

it('offers a retry after a failure, and leaves no row and no file', async () => {
  const services = await openPreview();
  services.mealClient.analyzePhoto.mockRejectedValue(new Error('timeout'));

  await pressButton(/^Send for analysis/);

  expect(screen.getByRole('button', { name: /^Send again/ })).toBeEnabled();
  await pressButton('Close');
  await expectNothingStored(services);
});

it('does not count a photo without food', async () => {
  const services = await openPreview();
  services.mealClient.analyzePhoto.mockResolvedValue({ noFood: true });

  await pressButton(/^Send for analysis/);

  expect(screen.getByText("We couldn't see a meal—try again")).toBeVisible();
  expect(await loadRemainingAnalysisCount(services)).toBe(3);
});

it('aborts the request on Cancel', async () => {
  const { mealClient } = await openPreview();
  mealClient.analyzePhoto.mockReturnValue(new Promise(jest.fn()));
  await pressButton(/^Send for analysis/);

  await pressButton('Cancel');

  expect(mealClient.analyzePhoto.mock.lastCall[1].aborted).toBe(true);
});

it('completes a meal priority once a suggestion has arrived', async () => {
  await renderApp(await createOnboardedServices({ trainingWeekdays: [3] }));
  await replacePriorityUntil('Photograph my meal');

  for (const label of ['Photograph my meal', 'Choose from my photos', /^Send for analysis/, 'Discard'])
    await pressButton(label);

  expect(screen.getByRole('checkbox', { name: 'Priority done' })).toBeChecked();
});

it('deletes a saved meal with its photo', async () => {
  const services = await openPreview();
  for (const label of [/^Send for analysis/, 'Save to my journal', 'Journal', 'Delete meal']) await pressButton(label);

  await pressButton('Delete');

  await expectNothingStored(services);
});

it('shows the free limit after three unsaved analyses', async () => {
  await renderApp(await createServicesAtDailyLimit(), '/meals/photo');

  expect(screen.getByText('That’s today’s 3 analyses')).toBeVisible();
});

it('renews the free limit on the next plan day', async () => {
  const services = await createServicesAtDailyLimit();

  services.setDateAndTime(getDate(1));

  expect(await loadRemainingAnalysisCount(services)).toBe(3);
});

it('has no limit on premium', async () => {
  expect(await loadRemainingAnalysisCount(await createServicesAtDailyLimit({ premium: true }))).toBeNull();
});
