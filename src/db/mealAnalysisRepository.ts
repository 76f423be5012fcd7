import { desc, eq, isNotNull } from 'drizzle-orm';

import type { MealAnalysis } from '@/types/meal';

import type { Transaction } from './database';
import { mealAnalyses } from './schema';

/** Returns at most rowCount meals, newest first. */
export function listLatestMeals(tx: Transaction, rowCount: number, rowOffset: number): Promise<MealAnalysis[]> {
  return tx.select().from(mealAnalyses).orderBy(desc(mealAnalyses.takenAt)).limit(rowCount).offset(rowOffset);
}

export function listMealsWithPhotos(tx: Transaction): Promise<MealAnalysis[]> {
  return tx.select().from(mealAnalyses).where(isNotNull(mealAnalyses.photoUri));
}

export async function insertMeal(tx: Transaction, meal: MealAnalysis): Promise<void> {
  await tx.insert(mealAnalyses).values(meal).onConflictDoNothing();
}

export async function deleteMeal(tx: Transaction, mealId: string): Promise<void> {
  await tx.delete(mealAnalyses).where(eq(mealAnalyses.id, mealId));
}
