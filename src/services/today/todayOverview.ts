import { getActiveSessions } from '@/db/activeSessionRepository';
import { getPreferences } from '@/db/preferencesRepository';
import { listStageChanges, markStageChangeAcknowledged } from '@/db/stageChangeRepository';
import { selectVisibleItems } from '@/domain/access';
import { findSafetyConcern, type SafetyConcern } from '@/domain/safety';
import { getStageWeekNumber, isAnnouncementDue } from '@/domain/stages/stageTimeline';
import type { CheckInAnswers } from '@/types/checkIn';
import type { Completion, DayPlan } from '@/types/dayPlan';
import type { Plan, StageChange } from '@/types/plan';
import type { Profile } from '@/types/profile';

import type { CoreServices } from '../interfaces';
import { runWithPlan } from '../plan/advancePlan';

import { ensureDayPlan } from './ensureDayPlan';

export interface TodayOverview {
  profile: Profile;
  plan: Plan;
  stageWeekNumber: number;
  trendKg: number;
  lastWeightKg: number;
  /** Its items are those that the user's tier sees. */
  dayPlan: DayPlan;
  lockedItemCount: number;
  /** Completions of actions that a regeneration has removed from the plan. */
  unplannedCompletions: Completion[];
  checkIn: CheckInAnswers | null;
  unacknowledgedStageChange: StageChange | null;
  safetyConcern: SafetyConcern | null;
  isBedtimeOfferDismissed: boolean;
  /** True when the priority is a walk or a workout that has been started and not finished. */
  isPriorityInProgress: boolean;
}

/** Records an open of the app, and returns what Today shows. */
export function loadTodayOverview(services: CoreServices): Promise<TodayOverview> {
  return runWithPlan(services, async (tx, context) => {
    const { profile, plan, access, points, trendKg } = context;
    const [stageChanges, preferences, { walk, workout }] = await Promise.all([
      listStageChanges(tx),
      getPreferences(tx),
      getActiveSessions(tx),
    ]);
    const { inputs, dayPlan, completions } = await ensureDayPlan(tx, context);
    const stageChange = stageChanges.at(-1);

    const isDone = (actionId: string): boolean => completions.some((completion) => completion.actionId === actionId);
    const items = selectVisibleItems(dayPlan.items, access).map((item) => ({ ...item, done: isDone(item.id) }));
    const visibleIds = [dayPlan.priorityId, ...items.map((item) => item.id)];
    const isWalking = walk?.date === dayPlan.date && walk.actionId === dayPlan.priorityId;
    return {
      profile,
      plan,
      stageWeekNumber: getStageWeekNumber(plan, stageChanges),
      trendKg,
      lastWeightKg: points.at(-1)?.weightKg ?? profile.startWeightKg,
      dayPlan: { ...dayPlan, items, isPriorityDone: isDone(dayPlan.priorityId) },
      lockedItemCount: dayPlan.items.length - items.length,
      unplannedCompletions: completions.filter((completion) => !visibleIds.includes(completion.actionId)),
      checkIn: inputs.checkIn,
      unacknowledgedStageChange:
        stageChange && isAnnouncementDue(stageChange, context.lastOpenDate) ? stageChange : null,
      safetyConcern: findSafetyConcern(points, profile.heightCm, plan.currentDate),
      isBedtimeOfferDismissed: preferences.isBedtimeOfferDismissed,
      isPriorityInProgress: isWalking || (dayPlan.priorityType === 'workout' && workout?.date === dayPlan.date),
    };
  });
}

export function acknowledgeStageChange({ database }: CoreServices, stageChangeId: number): Promise<void> {
  return database.runTransaction((tx) => markStageChangeAcknowledged(tx, stageChangeId));
}
