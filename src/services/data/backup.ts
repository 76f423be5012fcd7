import { listMealsWithPhotos } from '@/db/mealAnalysisRepository';
import { readUserData, replaceUserData } from '@/db/userDataRepository';
import { getBackupSizeError, parseBackup, serializeBackup, type Backup } from '@/domain/backup/backupFile';
import { assertValid } from '@/domain/validation';
import type { MealAnalysis } from '@/types/meal';
import type { UserData } from '@/types/userData';
import { EARLIEST_DATE, toLocalDate } from '@/utils/localDate';

import type { Services } from '../interfaces';
import { reconcileReminders } from '../reminders/reconcileReminders';
import { refreshTrend } from '../weight/refreshTrend';

/** `dataOnly` means that the database was replaced, and then a notification or photo operation failed. */
export type RestoreOutcome = 'complete' | 'dataOnly';

export async function shareBackup({ database, clock, fileStorage }: Services): Promise<void> {
  const now = clock.getNow();
  const json = serializeBackup({ savedAt: now.toISOString(), data: await database.runTransaction(readUserData) });
  await fileStorage.shareJsonFile(`evenday-backup-${toLocalDate(now)}.json`, json);
}

/** Lets the user pick a file and validates it. Changes nothing, and returns null when the user cancels. */
export async function pickBackup({ fileStorage }: Services): Promise<Backup | null> {
  const file = await fileStorage.pickFile();
  if (!file) return null;
  try {
    assertValid(getBackupSizeError(file.sizeBytes));
    return parseBackup(await file.readText());
  } finally {
    await fileStorage.deleteTemporaryFiles();
  }
}

/** Reschedules the restored reminders, and deletes the photos of previousMeals that data does not hold. */
async function synchronizeDevice(services: Services, data: UserData, previousMeals: MealAnalysis[]): Promise<void> {
  if (data.reminders.some((reminder) => reminder.enabled)) await services.reminderScheduler.requestPermission();
  await reconcileReminders(services);

  const restoredMealIds = new Set(data.mealAnalyses.map((meal) => meal.id));
  for (const { id, photoUri } of previousMeals) {
    if (photoUri !== null && !restoredMealIds.has(id)) await services.fileStorage.deletePhoto(photoUri);
  }
}

export async function restoreBackup(services: Services, { data }: Backup): Promise<RestoreOutcome> {
  const previousMeals = await services.database.runTransaction(async (tx) => {
    const meals = await listMealsWithPhotos(tx);
    await replaceUserData(tx, data);
    await refreshTrend(tx, EARLIEST_DATE);
    return meals;
  });

  try {
    await synchronizeDevice(services, data, previousMeals);
    return 'complete';
  } catch {
    return 'dataOnly';
  }
}
