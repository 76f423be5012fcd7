import { readFileSync } from 'node:fs';

import { readUserData } from '@/db/userDataRepository';
import { createOnboardedServices, createTestServices, MEAL_SUGGESTION } from '@test/testServices';

import { loadMealPage, saveMeal } from '../meals/mealHistory';
import { loadAccess } from '../subscription';
import { loadTodayOverview } from '../today/todayOverview';

import { pickBackup, restoreBackup, shareBackup } from './backup';
import { eraseAllData } from './eraseAllData';

// A file of the released format version 1, with rows in every table. It stays unchanged.
const VERSION_1_JSON = readFileSync('test/fixtures/backup-version-1.json', 'utf8');
const VERSION_1_DATA = JSON.parse(VERSION_1_JSON).data;

async function restoreText(services, text) {
  services.fileStorage.pickedText = text;
  await restoreBackup(services, await pickBackup(services));
  return services;
}

function readData(services) {
  return services.database.runTransaction(readUserData);
}

function editBackup(applyEdit) {
  const backup = JSON.parse(VERSION_1_JSON);
  applyEdit(backup);
  return JSON.stringify(backup);
}

it('restores every row of a version 1 file', async () => {
  expect(await readData(await restoreText(createTestServices(), VERSION_1_JSON))).toEqual(VERSION_1_DATA);
});

it('gives the same data after backup, erase and restore', async () => {
  const services = await restoreText(createTestServices(), VERSION_1_JSON);
  await shareBackup(services);
  await eraseAllData(services);

  await restoreText(services, services.fileStorage.sharedJson);

  expect(await readData(services)).toEqual(VERSION_1_DATA);
});

it('recomputes the trend from the restored entries', async () => {
  const services = await restoreText(await createOnboardedServices({ startWeightKg: 100 }), VERSION_1_JSON);
  services.setDateAndTime(VERSION_1_DATA.plan.currentDate);

  expect((await loadTodayOverview(services)).trendKg).toBeCloseTo(79.5, 0);
});

it('schedules the restored reminders', async () => {
  const { reminderScheduler } = await restoreText(createTestServices(), VERSION_1_JSON);

  expect([...reminderScheduler.scheduledNotifications.values()]).toMatchObject([{ time: '22:00' }]);
});

it('leaves the entitlement unchanged', async () => {
  const services = await restoreText(await createOnboardedServices({ premium: true }), VERSION_1_JSON);

  expect((await loadAccess(services)).isPremium).toBe(true);
});

it('keeps the photos of restored meals and deletes the others', async () => {
  const services = await createOnboardedServices();
  await saveMeal(services, { ...MEAL_SUGGESTION, id: 'included' });
  await shareBackup(services);
  await saveMeal(services, { ...MEAL_SUGGESTION, id: 'later' });

  await restoreText(services, services.fileStorage.sharedJson);

  expect(await loadMealPage(services, 0)).toMatchObject([{ photoUri: 'meals/included.jpg' }]);
  expect([...services.fileStorage.photoPaths]).toEqual(['meals/included.jpg']);
});

it('reports a restore as dataOnly when the scheduler fails afterwards', async () => {
  const services = createTestServices();
  services.fileStorage.pickedText = VERSION_1_JSON;
  services.reminderScheduler.listScheduledIds = jest.fn().mockRejectedValue(new Error('Scheduler failure'));

  expect(await restoreBackup(services, await pickBackup(services))).toBe('dataOnly');
});

it('keeps the data when an erase cannot cancel the notifications', async () => {
  const services = await restoreText(createTestServices(), VERSION_1_JSON);
  services.reminderScheduler.cancel = jest.fn().mockRejectedValue(new Error('Scheduler failure'));

  await expect(eraseAllData(services)).rejects.toThrow('Scheduler failure');

  expect(await readData(services)).toEqual(VERSION_1_DATA);
});

it('reads a file that an editor saved with a byte order mark and CRLF line endings', async () => {
  const services = await restoreText(createTestServices(), `\uFEFF${VERSION_1_JSON.replaceAll('\n', '\r\n')}`);

  expect(await readData(services)).toEqual(VERSION_1_DATA);
});

it.each([
  ['cut short', VERSION_1_JSON.slice(0, 2000)],
  ['empty', ''],
  ['isn’t an Evenday backup', 'date,weight\n2027-01-04,80'],
  ['isn’t an Evenday backup', '{"formatVersion":1}'],
  ['newer version', editBackup((backup) => (backup.formatVersion = 2))],
  ['over 50 MB', ' '.repeat(50_000_001)],
  ['data.weightEntries.1.weightKg', editBackup((backup) => (backup.data.weightEntries[1].weightKg = 350))],
  ['data.checkIns', editBackup((backup) => backup.data.checkIns.push(backup.data.checkIns[0]))],
  ['data.profile', editBackup((backup) => (backup.data.profile.goalWeightKg = 40))],
])('changes nothing and says "%s" for an invalid file', async (expectedText, text) => {
  const services = await createOnboardedServices();
  const dataBefore = await readData(services);

  await expect(restoreText(services, text)).rejects.toThrow(expectedText);

  expect(await readData(services)).toEqual(dataBefore);
});
