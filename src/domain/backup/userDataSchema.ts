import { z } from 'zod/v3';

import { EXERCISES } from '@/constants/exercises';
import { ACTION_ICONS, WEEKLY_FOCUS_IDS } from '@/types/action';
import { PLAN_FACTOR_KINDS, PRIORITY_CHOICE_KINDS, PRIORITY_SIZES, PRIORITY_TYPES } from '@/types/dayPlan';
import { STAGE_CHANGE_CAUSES, STAGES } from '@/types/plan';
import { REMINDER_DESTINATIONS, REMINDER_KINDS } from '@/types/reminder';
import { WIND_DOWN_IDS } from '@/types/rest';
import { ADJUSTMENT_KINDS } from '@/types/review';
import {
  checkInAnswersSchema,
  createNumberSchema,
  localDateSchema,
  localTimeSchema,
  profileSchema,
  timestampSchema,
  weekdaysSchema,
  weightKgSchema,
} from '@/types/schemas';
import { SOURCE_TOPICS } from '@/types/sourceNote';
import type { UserData } from '@/types/userData';

import { getTriggerLimitError } from '../reminders/reminderValidation';
import { MAX_WEEKLY_LOSS_RATE, MAX_WEEKLY_TARGET_KG, MIN_WEEKLY_LOSS_RATE } from '../stages/weeklyTarget';
import { getProfileError } from '../validation';

const countSchema = z.number().int().safe().min(0);
const stageSchema = z.enum(STAGES);
const weeklyFocusIdSchema = z.enum(WEEKLY_FOCUS_IDS);
const exerciseIdSchema = z.string().refine((id) => EXERCISES.some((exercise) => exercise.id === id));

/** An array in which no two rows have the same values for keyNames. */
function createTableSchema<Row>(rowSchema: z.ZodType<Row>, keyNames: (keyof Row)[]): z.ZodType<Row[]> {
  const getKey = (row: Row): string => keyNames.map((keyName) => row[keyName]).join();
  return z.array(rowSchema).refine((rows) => new Set(rows.map(getKey)).size === rows.length);
}

const validProfileSchema = profileSchema
  .refine((profile) => profile.trainingWeekdays.length === profile.trainingDaysPerWeek)
  .refine((profile) => getProfileError(profile, { currentWeightKg: profile.goalWeightKg }) === undefined);

const planSchema = z.object({
  id: z.string(),
  startDate: localDateSchema,
  currentDate: localDateSchema,
  stage: stageSchema,
  stageStartedAt: localDateSchema,
  weeklyLossRate: createNumberSchema({ min: MIN_WEEKLY_LOSS_RATE, max: MAX_WEEKLY_LOSS_RATE }),
  weeklyTargetKg: createNumberSchema({ min: 0, max: MAX_WEEKLY_TARGET_KG }),
  targetWeekStart: z.nullable(localDateSchema),
  calorieGuidance: z.string(),
  sessionsPerWeek: countSchema,
});

const stageChangeSchema = z.object({
  id: countSchema,
  fromStage: stageSchema,
  toStage: stageSchema,
  cause: z.enum(STAGE_CHANGE_CAUSES),
  dueDate: localDateSchema,
  isAcknowledged: z.boolean(),
});

const actionDetailFields = { detail: z.string(), durationMinutes: countSchema, sourceTopic: z.enum(SOURCE_TOPICS) };

const dayPlanSchema = z.object({
  date: localDateSchema,
  priorityId: z.string(),
  priorityAction: z.string(),
  priorityType: z.enum(PRIORITY_TYPES),
  priorityReason: z.string(),
  priorityDetails: z.object({
    ...actionDetailFields,
    size: z.enum(PRIORITY_SIZES),
    hasFlow: z.boolean(),
    windDownId: z.optional(z.enum(WIND_DOWN_IDS)),
  }),
  items: z.array(
    z.object({
      ...actionDetailFields,
      id: z.string(),
      type: z.enum(PRIORITY_TYPES),
      text: z.string(),
      icon: z.enum(ACTION_ICONS),
    }),
  ),
  factors: z.array(z.object({ kind: z.enum(PLAN_FACTOR_KINDS), input: z.string(), effect: z.string() })),
  weeklyFocusId: weeklyFocusIdSchema,
  isRestart: z.boolean(),
  planningTime: localTimeSchema,
  generatedAt: timestampSchema,
  inputsHash: z.string(),
});

const completionSchema = z.object({
  date: localDateSchema,
  actionId: z.string(),
  text: z.string(),
  isPriority: z.boolean(),
});

const weightEntrySchema = z.object({
  id: countSchema,
  date: localDateSchema,
  weightKg: weightKgSchema,
  createdAt: timestampSchema,
});

const weeklyReviewSchema = z.object({
  weekStart: localDateSchema,
  effectiveWeekStart: z.nullable(localDateSchema),
  wasLocked: z.boolean(),
  trendDeltaKg: z.nullable(z.number()),
  openedDayCount: countSchema,
  completedPriorityCount: countSchema,
  adherencePct: countSchema,
  avgHunger: z.nullable(z.number()),
  avgEnergy: z.nullable(z.number()),
  avgSleep: z.nullable(z.number()),
  headline: z.string(),
  adjustmentKind: z.enum(ADJUSTMENT_KINDS),
  adjustment: z.string(),
  explanation: z.string(),
  weeklyFocusId: weeklyFocusIdSchema,
  stageChange: z.nullable(stageSchema),
});

const workoutLogSchema = z.object({
  id: countSchema,
  date: localDateSchema,
  sessionId: z.string(),
  sessionIndex: countSchema,
  name: z.string(),
  exercises: z.array(
    z.object({
      exerciseId: exerciseIdSchema,
      sets: countSchema,
      reps: z.array(countSchema).min(1),
      swappedFrom: z.nullable(exerciseIdSchema),
    }),
  ),
  completed: z.boolean(),
});

const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(REMINDER_KINDS),
  time: localTimeSchema,
  weekdays: weekdaysSchema,
  label: z.string(),
  destination: z.enum(REMINDER_DESTINATIONS),
  enabled: z.boolean(),
});

const mealAnalysisSchema = z.object({
  id: z.string(),
  takenAt: timestampSchema,
  suggestion: z.string(),
  reason: z.string(),
  saved: z.boolean(),
});

export const userDataSchema: z.ZodType<UserData> = z.object({
  profile: validProfileSchema,
  plan: planSchema,
  preferences: z.object({
    areRemindersPaused: z.boolean(),
    isBedtimeOfferDismissed: z.boolean(),
    isToneEnabled: z.boolean(),
  }),
  stageChanges: createTableSchema(stageChangeSchema, ['id']),
  dayPlans: createTableSchema(dayPlanSchema, ['date']),
  completions: createTableSchema(completionSchema, ['date', 'actionId']),
  priorityChoices: z.array(
    z.object({ date: localDateSchema, actionId: z.string(), kind: z.enum(PRIORITY_CHOICE_KINDS) }),
  ),
  checkIns: createTableSchema(checkInAnswersSchema.extend({ date: localDateSchema }), ['date']),
  weightEntries: createTableSchema(weightEntrySchema, ['id']),
  weeklyReviews: createTableSchema(weeklyReviewSchema, ['weekStart']),
  workoutLogs: createTableSchema(workoutLogSchema, ['id']),
  reminders: createTableSchema(reminderSchema, ['id']).refine(
    (reminders) => getTriggerLimitError(reminders) === undefined,
  ),
  mealAnalyses: createTableSchema(mealAnalysisSchema, ['id']),
});
