import { upsertPlan } from '@/db/planRepository';
import { findProfile, upsertProfile } from '@/db/profileRepository';
import { upsertWeightEntry } from '@/db/weightEntryRepository';
import { getPlanDate } from '@/domain/planDate';
import { createInitialPlan } from '@/domain/stages/weeklyTarget';
import { assertValid, getProfileError } from '@/domain/validation';
import type { Profile, ProfileAnswers } from '@/types/profile';
import { toLocalDate } from '@/utils/localDate';

import type { CoreServices } from '../interfaces';
import { refreshTrend } from '../weight/refreshTrend';

/** Stores the profile, the plan and the first weight entry. Does nothing when a profile already exists. */
export function completeOnboarding({ database, clock }: CoreServices, answers: ProfileAnswers): Promise<void> {
  return database.runTransaction(async (tx) => {
    assertValid(getProfileError(answers, { currentWeightKg: answers.startWeightKg }));
    if (await findProfile(tx)) return;

    const now = clock.getNow();
    const createdAt = now.toISOString();
    const trainingDaysPerWeek = answers.trainingWeekdays.length;
    const profile: Profile = {
      ...answers,
      id: 'profile',
      trainingDaysPerWeek,
      disclaimerAcceptedAt: createdAt,
      createdAt,
    };
    await upsertProfile(tx, profile);
    await upsertPlan(tx, createInitialPlan(profile, getPlanDate(now, profile)));
    await upsertWeightEntry(tx, { date: toLocalDate(now), weightKg: profile.startWeightKg, createdAt });
    await refreshTrend(tx, toLocalDate(now));
  });
}
