import * as z from 'zod/mini';

import { getGoalError, getSleepScheduleError } from '@/domain/validation';
import { checkInAnswersSchema, localDateSchema, profileSchema, weightKgSchema } from '@/types/schemas';

const scenarioDaySchema = z.object({
  date: localDateSchema,
  weightKg: z.optional(weightKgSchema),
  checkIn: z.optional(z.extend(checkInAnswersSchema, { period: z._default(z.boolean(), false) })),
  completePriority: z.optional(z.boolean()),
});

export type ScenarioDay = z.infer<typeof scenarioDaySchema>;

function hasAscendingDates(days: readonly ScenarioDay[]): boolean {
  return days.every((day, index) => day.date >= (days[index - 1]?.date ?? day.date));
}

const scenarioProfileSchema = z
  .omit(profileSchema, {
    id: true,
    heightUnit: true,
    trainingWeekdays: true,
    disclaimerAcceptedAt: true,
    createdAt: true,
  })
  .check(
    z.superRefine((profile, context) => {
      const errorMessages = {
        goalWeightKg: getGoalError({ ...profile, heightUnit: 'cm' }, { currentWeightKg: profile.startWeightKg }),
        bedTime: getSleepScheduleError(profile),
      };
      for (const [fieldName, message] of Object.entries(errorMessages)) {
        if (message !== undefined) context.addIssue({ code: 'custom', path: [fieldName], message });
      }
    }),
  );

const scenarioSchema = z.object({
  premium: z._default(z.boolean(), false),
  profile: scenarioProfileSchema,
  days: z
    .array(scenarioDaySchema)
    .check(z.minLength(1), z.refine(hasAscendingDates, 'expected dates in ascending order')),
});

export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws an error whose message names each invalid field. */
export function parseScenarios(json: string): Scenario[] {
  const result = z.array(scenarioSchema).safeParse(JSON.parse(json), { error: z.locales.en().localeError });
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
