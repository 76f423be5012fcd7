// The app imports zod/v3 because zod's other entry points bundle every locale, which is 0.4 MB of bytecode.
import { z } from 'zod/v3';

import { LIMITS, type Limit } from '@/constants/limits';

import { ISO_WEEKDAYS, type IsoWeekday } from './calendar';
import { SCHEDULES } from './checkIn';
import { BODY_PATTERNS, EQUIPMENT, HEIGHT_UNITS, WEIGHT_UNITS } from './profile';

export function createNumberSchema({ min, max }: Limit): z.ZodNumber {
  return z.number().min(min).max(max);
}

function createIntegerSchema(limit: Limit): z.ZodNumber {
  return createNumberSchema(limit).int();
}

export const localDateSchema = z.string().date();
export const localTimeSchema = z.string().time().length('HH:mm'.length);
export const timestampSchema = z.string().datetime();
export const weightKgSchema = createNumberSchema(LIMITS.weightKg);
export const weekdaysSchema = z
  .array(z.custom<IsoWeekday>((value) => ISO_WEEKDAYS.includes(value)))
  .min(1)
  .refine((weekdays) => new Set(weekdays).size === weekdays.length);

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
