import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { UserData } from '@/types/userData';

import type { Transaction } from './database';
import { listMealsWithPhotos } from './mealAnalysisRepository';
import { getPlan } from './planRepository';
import { getPreferences, updatePreferences } from './preferencesRepository';
import { getProfile } from './profileRepository';
import { insertRows } from './queryHelpers';
import * as schema from './schema';

export async function readUserData(tx: Transaction): Promise<UserData> {
  return {
    profile: await getProfile(tx),
    plan: await getPlan(tx),
    preferences: await getPreferences(tx),
    stageChanges: await tx.select().from(schema.stageChanges),
    dayPlans: await tx.select().from(schema.dayPlans),
    completions: await tx.select().from(schema.completions),
    priorityChoices: (await tx.select().from(schema.priorityChoices)).map(({ id, ...choice }) => choice),
    checkIns: await tx.select().from(schema.checkIns),
    weightEntries: await tx.select().from(schema.weightEntries),
    weeklyReviews: await tx.select().from(schema.weeklyReviews),
    workoutLogs: await tx.select().from(schema.workoutLogs),
    reminders: (await tx.select().from(schema.reminders)).map(({ notificationIds, ...reminder }) => reminder),
    mealAnalyses: (await tx.select().from(schema.mealAnalyses)).map(({ photoUri, ...meal }) => meal),
  };
}

async function replaceRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  await tx.delete(table);
  await insertRows(tx, table, rows);
}

/** A meal keeps the photo that this device has for it. The trend is cleared, for the caller to recompute. */
export async function replaceUserData(tx: Transaction, data: UserData): Promise<void> {
  const photoUris = new Map((await listMealsWithPhotos(tx)).map((meal) => [meal.id, meal.photoUri]));
  const meals = data.mealAnalyses.map((meal) => ({ ...meal, photoUri: photoUris.get(meal.id) ?? null }));
  const reminders = data.reminders.map((reminder) => ({ ...reminder, notificationIds: [] }));

  await replaceRows(tx, schema.profiles, [data.profile]);
  await replaceRows(tx, schema.plans, [data.plan]);
  await updatePreferences(tx, data.preferences);
  await replaceRows(tx, schema.stageChanges, data.stageChanges);
  await replaceRows(tx, schema.dayPlans, data.dayPlans);
  await replaceRows(tx, schema.completions, data.completions);
  await replaceRows(tx, schema.priorityChoices, data.priorityChoices);
  await replaceRows(tx, schema.checkIns, data.checkIns);
  await replaceRows(tx, schema.weightEntries, data.weightEntries);
  await replaceRows(tx, schema.weeklyReviews, data.weeklyReviews);
  await replaceRows(tx, schema.workoutLogs, data.workoutLogs);
  await replaceRows(tx, schema.reminders, reminders);
  await replaceRows(tx, schema.mealAnalyses, meals);
  await tx.delete(schema.trendPoints);
  await tx.delete(schema.activeSessions);
}
