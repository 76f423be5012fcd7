import * as z from 'zod/mini';

import { LIMITS, type Limit } from '@/constants/limits';

import { ISO_WEEKDAYS } from './calendar';
import { SCHEDULES } from './checkIn';
import { BODY_PATTERNS, EQUIPMENT, HEIGHT_UNITS, WEIGHT_UNITS } from './profile';

export function createNumberSchema({ min, max }: Limit): z.ZodMiniNumber {
  return z.number().check(z.gte(min), z.lte(max));
}

function createIntegerSchema({ min, max }: Limit): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime();
export const weightKgSchema = createNumberSchema(LIMITS.weightKg);
export const weekdaysSchema = z.array(z.literal(ISO_WEEKDAYS)).check(
  z.minLength(1),
  z.refine((weekdays) => new Set(weekdays).size === weekdays.length),
);

export const profileSchema = z.object({
  id: z.string(),
  units: z.enum(WEIGHT_UNITS),
  heightUnit: z.enum(HEIGHT_UNITS),
  heightCm: createNumberSchema(LIMITS.heightCm),
  startWeightKg: weightKgSchema,
  goalWeightKg: weightKgSchema,
  wakeTime: localTimeSchema,
  bedTime: localTimeSchema,
  trainingDaysPerWeek: createIntegerSchema(LIMITS.trainingDays),
  trainingWeekdays: weekdaysSchema,
  equipment: z.array(z.enum(EQUIPMENT)),
  floorWork: z.boolean(),
  cycleEnabled: z.boolean(),
  lastPeriodStart: z.nullable(localDateSchema),
  cycleLengthDays: z.nullable(createIntegerSchema(LIMITS.cycleLengthDays)),
  bodyPatterns: z.array(z.enum(BODY_PATTERNS)),
  disclaimerAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
});

export const checkInAnswersSchema = z.object({
  hunger: createIntegerSchema(LIMITS.rating),
  energy: createIntegerSchema(LIMITS.rating),
  sleepQuality: createIntegerSchema(LIMITS.rating),
  sleepHours: createNumberSchema(LIMITS.sleepHours),
  schedule: z.enum(SCHEDULES),
  period: z.boolean(),
});
