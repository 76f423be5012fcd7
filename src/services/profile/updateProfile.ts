import { upsertProfile } from '@/db/profileRepository';
import { listReminders, updateReminder } from '@/db/reminderRepository';
import { getDefaultBedtimeReminderTime, isFollowingBedTime } from '@/domain/reminders/reminderPresets';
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

    const followingReminders = (await listReminders(tx)).filter((reminder) => isFollowingBedTime(reminder, profile));
    for (const { id } of followingReminders)
      await updateReminder(tx, id, { time: getDefaultBedtimeReminderTime(answers) });
  });
  await reconcileReminders(services);
}
