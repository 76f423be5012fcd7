import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WeeklyFocusId } from '@/types/action';
import type { IsoWeekday } from '@/types/calendar';
import type { Schedule } from '@/types/checkIn';
import type { PlanFactor, PlannedItem, PriorityChoice, PriorityDetails, PriorityType } from '@/types/dayPlan';
import type { Stage, StageChangeCause } from '@/types/plan';
import type { BodyPattern, Equipment, HeightUnit, WeightUnit } from '@/types/profile';
import type { ReminderDestination, ReminderKind } from '@/types/reminder';
import type { AdjustmentKind } from '@/types/review';
import type { ActiveWalk } from '@/types/timer';
import type { ActiveWorkout, LoggedExercise } from '@/types/workout';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  units: text().$type<WeightUnit>().notNull(),
  heightUnit: text().$type<HeightUnit>().notNull(),
  heightCm: real().notNull(),
  startWeightKg: real().notNull(),
  goalWeightKg: real().notNull(),
  wakeTime: text().notNull(),
  bedTime: text().notNull(),
  trainingDaysPerWeek: integer().notNull(),
  trainingWeekdays: text({ mode: 'json' }).$type<IsoWeekday[]>().notNull(),
  equipment: text({ mode: 'json' }).$type<Equipment[]>().notNull(),
  floorWork: integer({ mode: 'boolean' }).notNull(),
  cycleEnabled: integer({ mode: 'boolean' }).notNull(),
  lastPeriodStart: text(),
  cycleLengthDays: integer(),
  bodyPatterns: text({ mode: 'json' }).$type<BodyPattern[]>().notNull(),
  disclaimerAcceptedAt: text().notNull(),
  createdAt: text().notNull(),
});

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  startDate: text().notNull(),
  currentDate: text().notNull(),
  stage: text().$type<Stage>().notNull(),
  stageStartedAt: text().notNull(),
  weeklyLossRate: real().notNull(),
  weeklyTargetKg: real().notNull(),
  targetWeekStart: text(),
  calorieGuidance: text().notNull(),
  sessionsPerWeek: integer().notNull(),
});

export const stageChanges = sqliteTable('stageChanges', {
  id: integer().primaryKey({ autoIncrement: true }),
  fromStage: text().$type<Stage>().notNull(),
  toStage: text().$type<Stage>().notNull(),
  cause: text().$type<StageChangeCause>().notNull(),
  dueDate: text().notNull(),
  isAcknowledged: integer({ mode: 'boolean' }).notNull(),
});

/** One row exists for each plan day on which the app was opened. */
export const dayPlans = sqliteTable('dayPlans', {
  date: text().primaryKey(),
  priorityId: text().notNull(),
  priorityAction: text().notNull(),
  priorityType: text().$type<PriorityType>().notNull(),
  priorityReason: text().notNull(),
  priorityDetails: text({ mode: 'json' }).$type<PriorityDetails>().notNull(),
  items: text({ mode: 'json' }).$type<PlannedItem[]>().notNull(),
  factors: text({ mode: 'json' }).$type<PlanFactor[]>().notNull(),
  weeklyFocusId: text().$type<WeeklyFocusId>().notNull(),
  isRestart: integer({ mode: 'boolean' }).notNull(),
  planningTime: text().notNull(),
  generatedAt: text().notNull(),
  inputsHash: text().notNull(),
});

export const completions = sqliteTable(
  'completions',
  {
    date: text().notNull(),
    actionId: text().notNull(),
    text: text().notNull(),
    isPriority: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.actionId] })],
);

export const priorityChoices = sqliteTable(
  'priorityChoices',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    date: text().notNull(),
    actionId: text().notNull(),
    kind: text().$type<PriorityChoice['kind']>().notNull(),
  },
  (table) => [index('priorityChoicesByDate').on(table.date)],
);

export const checkIns = sqliteTable('checkIns', {
  date: text().primaryKey(),
  hunger: integer().notNull(),
  energy: integer().notNull(),
  sleepQuality: integer().notNull(),
  sleepHours: real().notNull(),
  schedule: text().$type<Schedule>().notNull(),
  period: integer({ mode: 'boolean' }).notNull(),
});

export const weightEntries = sqliteTable(
  'weightEntries',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    date: text().notNull(),
    weightKg: real().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('weightEntriesByDate').on(table.date, table.createdAt)],
);

/** Derived from weightEntries on every write, so that no read has to process the whole history. */
export const trendPoints = sqliteTable('trendPoints', {
  date: text().primaryKey(),
  weightKg: real().notNull(),
  trendKg: real().notNull(),
});

export const weeklyReviews = sqliteTable('weeklyReviews', {
  weekStart: text().primaryKey(),
  effectiveWeekStart: text(),
  wasLocked: integer({ mode: 'boolean' }).notNull(),
  trendDeltaKg: real(),
  openedDayCount: integer().notNull(),
  completedPriorityCount: integer().notNull(),
  adherencePct: integer().notNull(),
  avgHunger: real(),
  avgEnergy: real(),
  avgSleep: real(),
  headline: text().notNull(),
  adjustmentKind: text().$type<AdjustmentKind>().notNull(),
  adjustment: text().notNull(),
  explanation: text().notNull(),
  weeklyFocusId: text().$type<WeeklyFocusId>().notNull(),
  stageChange: text().$type<Stage>(),
});

export const workoutLogs = sqliteTable(
  'workoutLogs',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    date: text().notNull(),
    sessionId: text().notNull(),
    sessionIndex: integer().notNull(),
    name: text().notNull(),
    exercises: text({ mode: 'json' }).$type<LoggedExercise[]>().notNull(),
    completed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('workoutLogsByDate').on(table.date)],
);

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  kind: text().$type<ReminderKind>().notNull(),
  time: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<IsoWeekday[]>().notNull(),
  label: text().notNull(),
  destination: text().$type<ReminderDestination>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  notificationIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const mealAnalyses = sqliteTable(
  'mealAnalyses',
  {
    id: text().primaryKey(),
    takenAt: text().notNull(),
    suggestion: text().notNull(),
    reason: text().notNull(),
    photoUri: text(),
    saved: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('mealAnalysesByTakenAt').on(table.takenAt)],
);

/** Analyses that returned a suggestion, saved or not, per plan day. */
export const analysisCounts = sqliteTable('analysisCounts', {
  date: text().primaryKey(),
  analysisCount: integer().notNull(),
});

/** Holds at most one row. */
export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  areRemindersPaused: integer({ mode: 'boolean' }).notNull(),
  isBedtimeOfferDismissed: integer({ mode: 'boolean' }).notNull(),
  isToneEnabled: integer({ mode: 'boolean' }).notNull(),
});

/** Holds at most one row. */
export const activeSessions = sqliteTable('activeSessions', {
  id: integer().primaryKey(),
  walk: text({ mode: 'json' }).$type<ActiveWalk>(),
  workout: text({ mode: 'json' }).$type<ActiveWorkout>(),
});

/** Holds at most one row. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  premium: integer({ mode: 'boolean' }).notNull(),
  expiresAt: text(),
  checkedAt: text().notNull(),
});

export const SINGLETON_ROW_ID = 1;
