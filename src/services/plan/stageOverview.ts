import { upsertPlan } from '@/db/planRepository';
import { listStageChanges } from '@/db/stageChangeRepository';
import { canChangeRate, type Access } from '@/domain/access';
import type { PlateauSummary } from '@/domain/reviews/plateauChange';
import {
  buildStageTimeline,
  getStageStartDate,
  getStageWeekNumber,
  type StageTimelineEntry,
} from '@/domain/stages/stageTimeline';
import { recomputeWeeklyTarget } from '@/domain/stages/weeklyTarget';
import { buildSession, USUAL_SESSION_MODIFIERS } from '@/domain/training/buildSession';
import type { LocalDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';

import type { CoreServices } from '../interfaces';
import { loadPlateauSummary } from '../reviews/summaries';
import { loadTrainingContext } from '../training/trainingContext';

import { runWithPlan } from './advancePlan';

export interface StageOverview {
  profile: Profile;
  plan: Plan;
  access: Access;
  trendKg: number;
  timeline: StageTimelineEntry[];
  stageStartDate: LocalDate;
  stageWeekNumber: number;
  sessionDurationMinutes: number;
  /** Set during a plateau review, on premium. */
  plateauSummary: PlateauSummary | null;
}

export function loadStageOverview(services: CoreServices): Promise<StageOverview> {
  return runWithPlan(services, async (tx, context) => {
    const { profile, plan, access, trendKg } = context;
    const [stageChanges, training] = await Promise.all([listStageChanges(tx), loadTrainingContext(tx, context)]);
    const hasPlateauSummary = plan.stage === 'plateauReview' && access.stageAdjustments;
    return {
      profile,
      plan,
      access,
      trendKg,
      timeline: buildStageTimeline(plan, stageChanges),
      stageStartDate: getStageStartDate(plan.stage, plan, stageChanges),
      stageWeekNumber: getStageWeekNumber(plan, stageChanges),
      sessionDurationMinutes: buildSession(0, training.sessionInputs, USUAL_SESSION_MODIFIERS).durationMinutes,
      plateauSummary: hasPlateauSummary ? await loadPlateauSummary(tx, plan.stageStartedAt) : null,
    };
  });
}

/** The user's own choice applies at once, also on a restart day. */
export function saveWeeklyLossRate(services: CoreServices, weeklyLossRate: number): Promise<void> {
  return runWithPlan(services, async (tx, { plan, access, trendKg }) => {
    if (!canChangeRate(plan.weeklyLossRate, access))
      throw new Error('Changing weeklyLossRate requires access to stageAdjustments');
    await upsertPlan(tx, recomputeWeeklyTarget({ ...plan, weeklyLossRate }, trendKg));
  });
}
