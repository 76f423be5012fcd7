import { upsertProfile } from '@/db/profileRepository';
import { listReminders, upsertReminder } from '@/db/reminderRepository';
import { applyProfileChange } from '@/domain/reminders/reminderPresets';
import { getTriggerLimitError } from '@/domain/reminders/reminderValidation';
import { assertValid, getProfileError } from '@/domain/validation';
import type { ProfileAnswers } from '@/types/profile';

import type { Services } from '../interfaces';
import { advancePlan, runWithPlan } from '../plan/advancePlan';
import { reconcileReminders } from '../reminders/reconcileReminders';

interface ProfileUpdate {
  answers: ProfileAnswers;
  /** Saving a goal, even an unchanged one, is the only way out of maintenance. */
  isGoalSaved: boolean;
}

export async function updateProfile(services: Services, { answers, isGoalSaved }: ProfileUpdate): Promise<void> {
  await runWithPlan(services, async (tx, { profile, trendKg }) => {
    assertValid(getProfileError(answers, { currentWeightKg: trendKg, savedGoalWeightKg: profile.goalWeightKg }));
    await upsertProfile(tx, { ...profile, ...answers, trainingDaysPerWeek: answers.trainingWeekdays.length });
    await advancePlan(tx, services, isGoalSaved ? 'goalSaved' : 'open');

    for (const reminder of await listReminders(tx)) {
      await upsertReminder(tx, applyProfileChange(reminder, profile, answers));
    }
    // A training reminder follows the training days, so it can gain triggers.
    assertValid(getTriggerLimitError(await listReminders(tx)));
  });
  await reconcileReminders(services);
}
