import { createMemorySqlDriver } from '../../dev/fakes/memorySqlDriver';
import { REPLAY_LOCALE } from '../../dev/replay/replayInMemory';
import { replayScenario } from '../../dev/replay/replayScenario';
import { buildSampleScenario, SAMPLE_HISTORIES } from '../../dev/replay/sampleHistories';
import { createDatabase } from '../../src/db/database';
import { readUserData } from '../../src/db/userDataRepository';
import { serializeBackup } from '../../src/domain/backup/backupFile';

import { getButton, launchApp, PREMIUM, pressButton, TUESDAY_MORNING } from './app';
import { chooseFile } from './files';

const LOGGED_EXERCISES = ['chair-squat', 'wall-press-up', 'towel-row', 'wall-hip-hinge', 'standing-march'].map(
  (exerciseId) => ({
    exerciseId,
    sets: 3,
    reps: [9, 9, 8],
    swappedFrom: null,
  }),
);

/** Replays a sample history in Node, and adds a workout log for each completed workout and a meal for each day. */
export async function createSampleBackupFile(sampleName: string) {
  const database = createDatabase(createMemorySqlDriver());
  const scenario = buildSampleScenario(SAMPLE_HISTORIES[sampleName], '2027-02-23', true);
  await replayScenario(scenario, { database, locale: REPLAY_LOCALE });

  const data = await database.runTransaction(readUserData);
  data.workoutLogs = data.completions
    .filter((completion) => completion.actionId === 'workout')
    .map(({ date, text }, id) => ({
      id,
      date,
      name: text,
      sessionId: 'full-body',
      sessionIndex: 0,
      exercises: LOGGED_EXERCISES,
      completed: true,
    }));
  data.mealAnalyses = data.dayPlans.map(({ date, generatedAt }) => ({
    id: date,
    takenAt: generatedAt,
    suggestion: 'Add some beans.',
    reason: 'They add protein.',
    saved: true,
  }));

  const buffer = Buffer.from(serializeBackup({ savedAt: TUESDAY_MORNING, data }));
  return { name: 'evenday-backup.json', mimeType: 'application/json', buffer };
}

export async function launchWithBackup(page, backupFile) {
  await launchApp(page, { now: TUESDAY_MORNING, ...PREMIUM });
  await chooseFile(page, 'Restore from a backup', backupFile);
  await pressButton(page, 'Restore');
  // Storage in a private browser context is about ten times slower than on disk.
  await getButton(page, 'Check in').waitFor({ timeout: 180_000 });
  // A reload removes the toast that follows a restore.
  await page.reload();
  await getButton(page, 'Check in').waitFor();
}
