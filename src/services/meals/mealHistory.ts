import { deleteMeal, insertMeal, listLatestMeals } from '@/db/mealAnalysisRepository';
import type { MealAnalysis } from '@/types/meal';

import type { CoreServices, Services } from '../interfaces';
import type { MealSuggestion } from '../interfaces/mealClient';
import { PAGE_ROW_COUNT } from '../pagination';

interface MealSubmission extends MealSuggestion {
  id: string;
  temporaryPhotoUri: string;
}

export async function saveMeal(services: Services, submission: MealSubmission): Promise<void> {
  const { id, suggestion, reason, temporaryPhotoUri } = submission;
  const takenAt = services.clock.getNow().toISOString();
  const photoUri = await services.fileStorage.storePhoto(temporaryPhotoUri, id);
  try {
    await services.database.runTransaction((tx) =>
      insertMeal(tx, { id, takenAt, suggestion, reason, photoUri, saved: true }),
    );
  } catch (error) {
    await services.fileStorage.deletePhoto(photoUri);
    throw error;
  }
}

export function loadMealPage({ database }: CoreServices, rowOffset: number): Promise<MealAnalysis[]> {
  return database.runTransaction((tx) => listLatestMeals(tx, PAGE_ROW_COUNT, rowOffset));
}

export async function removeMeal({ database, fileStorage }: Services, meal: MealAnalysis): Promise<void> {
  await database.runTransaction((tx) => deleteMeal(tx, meal.id));
  if (meal.photoUri !== null) await fileStorage.deletePhoto(meal.photoUri);
}
