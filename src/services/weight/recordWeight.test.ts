import { buildProfileAnswers, getDate } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { loadProfile } from '../profile/loadProfile';
import { updateProfile } from '../profile/updateProfile';

import { loadWeightEntryPage } from './progressOverview';
import { recordWeight, removeWeightEntry, restoreWeightEntry } from './recordWeight';

/** Day 1 has 80.0 kg. Day 2 has 81.0 kg and then 79.0 kg. */
async function createServicesWithTwoEntriesOnOneDay() {
  const services = await createOnboardedServices();
  for (const [time, weightKg] of [
    ['08:00', 81],
    ['09:00', 79],
  ]) {
    services.setDateAndTime(getDate(1), time);
    await recordWeight(services, { date: getDate(1), weightKg, isConfirmed: false });
  }
  return { services, entries: await loadWeightEntryPage(services, 0) };
}

async function loadTrendKg(services) {
  return (await loadWeightEntryPage(services, 0))[0].trendKg;
}

it('counts the last entry of a day', async () => {
  const { services } = await createServicesWithTwoEntriesOnOneDay();

  expect(await loadTrendKg(services)).toBe(79.75);
});

it('counts the earlier entry after the last one is deleted', async () => {
  const { services, entries } = await createServicesWithTwoEntriesOnOneDay();

  await removeWeightEntry(services, entries[0]);

  expect(await loadTrendKg(services)).toBe(80.25);
});

it('restores a deleted entry unchanged', async () => {
  const { services, entries } = await createServicesWithTwoEntriesOnOneDay();
  await removeWeightEntry(services, entries[1]);

  await restoreWeightEntry(services, entries[1]);

  expect(await loadWeightEntryPage(services, 0)).toEqual(entries);
});

it('keeps the order of a day’s entries when the earlier one is edited', async () => {
  const { services, entries } = await createServicesWithTwoEntriesOnOneDay();
  services.setDateAndTime(getDate(1), '10:00');

  await recordWeight(services, { entryId: entries[1].id, date: getDate(1), weightKg: 82, isConfirmed: true });

  expect(await loadTrendKg(services)).toBe(79.75);
});

it('rejects a future date', async () => {
  const submission = { date: getDate(1), weightKg: 80, isConfirmed: true };

  await expect(recordWeight(await createOnboardedServices(), submission)).rejects.toThrow('today or an earlier date');
});

it('compares an edit with the trend without the edited entry', async () => {
  const { services, entries } = await createServicesWithTwoEntriesOnOneDay();

  const result = await recordWeight(services, {
    entryId: entries[0].id,
    date: getDate(1),
    weightKg: 77,
    isConfirmed: false,
  });

  expect(result).toEqual({ status: 'needsConfirmation', differenceKg: -3.25 });
});

it('states no difference in the confirmation after a long gap', async () => {
  const services = await createOnboardedServices();
  services.setDateAndTime(getDate(60));

  const result = await recordWeight(services, { date: getDate(60), weightKg: 86, isConfirmed: false });

  expect(result).toEqual({ status: 'needsConfirmation', differenceKg: null });
});

it('corrects the start weight when the onboarding entry is edited', async () => {
  const services = await createOnboardedServices({ startWeightKg: 88 });
  const [{ id, date }] = await loadWeightEntryPage(services, 0);

  await recordWeight(services, { entryId: id, date, weightKg: 78, isConfirmed: false });

  expect((await loadProfile(services)).startWeightKg).toBe(78);
});

it('keeps an edited start weight when only the date of the onboarding entry is edited', async () => {
  const services = await createOnboardedServices();
  const [{ id, weightKg }] = await loadWeightEntryPage(services, 0);
  await updateProfile(services, { answers: buildProfileAnswers({ startWeightKg: 90 }), isGoalSaved: false });

  await recordWeight(services, { entryId: id, date: getDate(-1), weightKg, isConfirmed: false });

  expect((await loadProfile(services)).startWeightKg).toBe(90);
});

it('announces maintenance in the message of the weight that starts it', async () => {
  const services = await createOnboardedServices({ startWeightKg: 80, goalWeightKg: 78.8 });
  services.setDateAndTime(getDate(2));
  await recordWeight(services, { date: getDate(1), weightKg: 79, isConfirmed: false });

  const result = await recordWeight(services, { date: getDate(2), weightKg: 79, isConfirmed: false });

  expect(result.message).toContain('Maintenance begins today');
});
