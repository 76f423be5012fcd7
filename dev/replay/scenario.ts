import { z } from 'zod/v3';
import { toDotPath } from 'zod/v4/core';

import { getGoalError, getSleepScheduleError } from '@/domain/validation';
import { checkInAnswersSchema, localDateSchema, profileSchema, weightKgSchema } from '@/types/schemas';

const scenarioDaySchema = z.object({
  date: localDateSchema,
  weightKg: z.optional(weightKgSchema),
  checkIn: z.optional(checkInAnswersSchema.extend({ period: z.boolean().default(false) })),
  completePriority: z.optional(z.boolean()),
});

export type ScenarioDay = z.infer<typeof scenarioDaySchema>;

function hasAscendingDates(days: readonly ScenarioDay[]): boolean {
  return days.every((day, index) => day.date >= (days[index - 1]?.date ?? day.date));
}

const scenarioProfileSchema = profileSchema
  .omit({
    id: true,
    heightUnit: true,
    trainingWeekdays: true,
    disclaimerAcceptedAt: true,
    createdAt: true,
  })
  .superRefine((profile, context) => {
    const errorMessages = {
      goalWeightKg: getGoalError({ ...profile, heightUnit: 'cm' }, { currentWeightKg: profile.startWeightKg }),
      bedTime: getSleepScheduleError(profile),
    };
    for (const [fieldName, message] of Object.entries(errorMessages)) {
      if (message !== undefined) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  });

const scenarioSchema = z.object({
  premium: z.boolean().default(false),
  profile: scenarioProfileSchema,
  days: z.array(scenarioDaySchema).min(1).refine(hasAscendingDates, 'expected dates in ascending order'),
});

export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws an error whose message names each invalid field. */
export function parseScenarios(json: string): Scenario[] {
  const result = z.array(scenarioSchema).safeParse(JSON.parse(json));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${toDotPath(path)}: ${message}`).join('\n'));
}
