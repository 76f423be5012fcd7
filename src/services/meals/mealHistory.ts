import { deleteMeal, insertMeal, listLatestMeals } from '@/db/mealAnalysisRepository';
import type { MealAnalysis } from '@/types/meal';

import type { CoreServices, Services } from '../interfaces';
import type { MealSuggestion } from '../interfaces/mealClient';
import { PAGE_ROW_COUNT } from '../pagination';
import { runWithPlan } from '../plan/advancePlan';
import { completePlannedAction } from '../today/completions';

interface MealSubmission extends MealSuggestion {
  id: string;
  temporaryPhotoUri: string;
  /** The action on Today that opened the flow. */
  actionId: string | undefined;
}

export async function saveMeal(services: Services, submission: MealSubmission): Promise<void> {
  const { id, suggestion, reason, temporaryPhotoUri, actionId } = submission;
  const photoUri = await services.fileStorage.storePhoto(temporaryPhotoUri, id);
  try {
    await runWithPlan(services, async (tx, { now, plan }) => {
      await insertMeal(tx, { id, takenAt: now.toISOString(), suggestion, reason, photoUri, saved: true });
      if (actionId !== undefined) await completePlannedAction(tx, { date: plan.currentDate, actionId });
    });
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
