import * as fc from 'fast-check';

import { upsertReminder } from '@/db/reminderRepository';
import { createReminderDraft } from '@/domain/reminders/reminderPresets';
import { listTriggers } from '@/domain/reminders/triggers';
import { ISO_WEEKDAYS } from '@/types/calendar';
import { PROPERTY_SEED, timeArbitrary } from '@test/arbitraries';
import { buildProfile, buildProfileAnswers } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { updateProfile } from '../profile/updateProfile';

import { removeReminder, saveReminder, setReminderEnabled, setRemindersPaused } from './editReminders';
import { reconcileReminders } from './reconcileReminders';
import { loadReminderOverview } from './reminderOverview';

function buildDraft({ id = 'id', kind = 'daily', ...overrides } = {}) {
  return { ...createReminderDraft(id, kind, buildProfile()), ...overrides };
}

function listScheduledTimes(services) {
  return [...services.reminderScheduler.scheduledNotifications.values()].map((notification) => notification.time);
}

it('schedules only 17:50, once, when an edit from 16:00 is saved twice at the same time', async () => {
  const services = await createOnboardedServices();
  await saveReminder(services, buildDraft({ time: '16:00' }));
  const editedDraft = buildDraft({ time: '17:50' });

  await Promise.all([saveReminder(services, editedDraft), saveReminder(services, editedDraft)]);

  expect(listScheduledTimes(services)).toEqual(['17:50']);
});

it('refuses the eleventh reminder on six weekdays and keeps the other ten scheduled', async () => {
  const services = await createOnboardedServices();
  const weekdays = [1, 2, 3, 4, 5, 6];
  for (let index = 0; index < 10; index += 1) await saveReminder(services, buildDraft({ id: `id-${index}`, weekdays }));

  await expect(saveReminder(services, buildDraft({ weekdays }))).rejects.toThrow(
    'more reminders than your phone can hold',
  );

  expect(listScheduledTimes(services)).toHaveLength(60);
  expect((await loadReminderOverview(services)).reminders).toHaveLength(10);
});

it.each([
  ['at least one day', { weekdays: [] }],
  ['120 characters', { label: 'a'.repeat(121) }],
])('refuses an invalid draft with a message about %s', async (expectedText, overrides) => {
  await expect(saveReminder(await createOnboardedServices(), buildDraft(overrides))).rejects.toThrow(expectedText);
});

it.each([
  ['22:00', '23:00'],
  ['21:15', '21:15'],
])('schedules a bedtime reminder of %s at %s after bedTime moves from 22:30 to 23:30', async (time, expectedTime) => {
  const services = await createOnboardedServices();
  await saveReminder(services, buildDraft({ kind: 'bedtime', time }));

  await updateProfile(services, { answers: buildProfileAnswers({ bedTime: '23:30' }), isGoalSaved: false });

  expect(listScheduledTimes(services)).toEqual([expectedTime]);
});

it('moves a reminder for the training days when those change', async () => {
  const services = await createOnboardedServices();
  await saveReminder(services, buildDraft({ destination: 'train', weekdays: [1, 3, 5] }));

  await updateProfile(services, { answers: buildProfileAnswers({ trainingWeekdays: [2, 6] }), isGoalSaved: false });

  expect(await services.reminderScheduler.listScheduledIds()).toEqual(['id:2', 'id:6']);
});

it('refuses training days that would take a following reminder past the trigger limit', async () => {
  const services = await createOnboardedServices({ trainingWeekdays: [3] });
  await saveReminder(services, buildDraft({ id: 'training', destination: 'train', weekdays: [3] }));
  for (let index = 0; index < 59; index += 1) await saveReminder(services, buildDraft({ id: `daily-${index}` }));
  const answers = buildProfileAnswers({ trainingWeekdays: [1, 3] });

  await expect(updateProfile(services, { answers, isGoalSaved: false })).rejects.toThrow('more reminders');
});

it('keeps an unchanged reminder scheduled when scheduling it again fails', async () => {
  const services = await createOnboardedServices();
  await saveReminder(services, buildDraft({ time: '16:00' }));
  jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValue(new Error('refused'));

  await reconcileReminders(services);

  expect(listScheduledTimes(services)).toEqual(['16:00']);
});

const OPERATIONS = {
  save: (services, { draft }) => saveReminder(services, draft),
  toggle: (services, { draft, flag }) => setReminderEnabled(services, { id: draft.id, enabled: flag }),
  remove: (services, { draft }) => removeReminder(services, draft),
  pause: (services, { flag }) => setRemindersPaused(services, flag),
  changePermission(services, { flag }) {
    services.reminderScheduler.permission = flag ? 'granted' : 'denied';
  },
  saveWithoutReconciling: (services, { draft }) =>
    services.database.runTransaction((tx) => upsertReminder(tx, { ...draft, enabled: true, notificationIds: [] })),
  async saveWithSchedulerFailure(services, { draft, flag }) {
    const failingMethod = jest
      .spyOn(services.reminderScheduler, flag ? 'schedule' : 'cancel')
      .mockRejectedValue(new Error('interrupted'));
    await Promise.allSettled([saveReminder(services, draft)]);
    failingMethod.mockRestore();
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom('save', 'save', ...Object.keys(OPERATIONS)),
  flag: fc.boolean(),
  draft: fc
    .record({
      id: fc.constantFrom('first', 'second', 'third'),
      kind: fc.constantFrom('daily', 'bedtime'),
      time: timeArbitrary,
      weekdays: fc.subarray([...ISO_WEEKDAYS], { minLength: 1 }),
    })
    .map(buildDraft),
});

function serializeTriggers(triggers) {
  return [...triggers].map(({ notificationId, time, weekday }) => `${notificationId} ${time} ${weekday}`).sort();
}

it('leaves exactly the triggers of the enabled reminders after any sequence of operations', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (steps) => {
    const services = await createOnboardedServices();
    for (const step of steps) await OPERATIONS[step.operationName](services, step);

    await reconcileReminders(services);

    const { reminders, profile, permission, isPaused } = await loadReminderOverview(services);
    const firingReminders = permission === 'granted' && !isPaused ? reminders.filter(({ enabled }) => enabled) : [];
    expect(serializeTriggers(services.reminderScheduler.scheduledNotifications.values())).toEqual(
      serializeTriggers(firingReminders.flatMap((reminder) => listTriggers(reminder, profile))),
    );
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 80 });
});
