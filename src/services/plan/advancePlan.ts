import type { Transaction } from '@/db/database';
import { findLastOpenDate } from '@/db/dayPlanRepository';
import { findEntitlement } from '@/db/entitlementRepository';
import { getPlan, upsertPlan } from '@/db/planRepository';
import { getProfile } from '@/db/profileRepository';
import { insertStageChange } from '@/db/stageChangeRepository';
import { listLatestTrendPoints } from '@/db/trendPointRepository';
import { getAccess } from '@/domain/access';
import { isRestartDay, resolvePlanDate } from '@/domain/planDate';
import { countWeeklySessions, findActiveReview } from '@/domain/reviews/weeklyFocus';
import { applyTransition, listDueTransitions, type PlanEvent } from '@/domain/stages/transitions';
import { isWeeklyTargetDue, recomputeWeeklyTarget } from '@/domain/stages/weeklyTarget';

import type { CoreServices } from '../interfaces';
import { ensureWeeklyReview } from '../reviews/ensureWeeklyReview';
import { logExpiredWorkout } from '../training/workout';

import type { PlanContext } from './planContext';

// The longest rule looks back 42 days from the last weigh-in, and there is at most one point per day.
const RECENT_POINT_COUNT = 60;

/** Loads the plan and moves it to the current plan day. ensureWeeklyReview sets latestReview. */
async function advanceDate(tx: Transaction, { clock, locale }: CoreServices): Promise<PlanContext> {
  const now = clock.getNow();
  const [profile, storedPlan, entitlement, points] = await Promise.all([
    getProfile(tx),
    getPlan(tx),
    findEntitlement(tx),
    listLatestTrendPoints(tx, RECENT_POINT_COUNT),
  ]);
  const plan = { ...storedPlan, currentDate: resolvePlanDate(now, profile, storedPlan.currentDate) };
  if (plan.currentDate !== storedPlan.currentDate) await upsertPlan(tx, plan);
  return {
    now,
    locale,
    profile,
    plan,
    access: getAccess(entitlement, now),
    lastOpenDate: await findLastOpenDate(tx, plan.currentDate),
    points,
    trendKg: points.at(-1)?.trendKg ?? profile.startWeightKg,
    latestReview: null,
  };
}

async function advanceStage(tx: Transaction, context: PlanContext, event: PlanEvent): Promise<PlanContext> {
  const { plan, points, profile } = context;
  const { goalWeightKg } = profile;
  const transitions = listDueTransitions(plan, { event, planDate: plan.currentDate, points, goalWeightKg });
  for (const transition of transitions) await insertStageChange(tx, transition);
  return { ...context, plan: transitions.reduce(applyTransition, plan) };
}

function advanceTargets(context: PlanContext): PlanContext {
  const { plan, profile, access, lastOpenDate, latestReview, trendKg } = context;
  const isTargetDue = isWeeklyTargetDue(plan, isRestartDay(lastOpenDate, plan.currentDate));
  const sessionsPerWeek = countWeeklySessions(
    profile.trainingDaysPerWeek,
    findActiveReview(latestReview, plan, access),
  );
  return { ...context, plan: { ...(isTargetDue ? recomputeWeeklyTarget(plan, trendKg) : plan), sessionsPerWeek } };
}

/** Stores everything that has come due: the plan day, a workout log, stage changes, the review and the target. Idempotent. */
export async function advancePlan(
  tx: Transaction,
  services: CoreServices,
  event: PlanEvent = 'open',
): Promise<PlanContext> {
  const storedContext = await advanceDate(tx, services);
  await logExpiredWorkout(tx, storedContext.plan.currentDate);
  const stagedContext = await advanceStage(tx, storedContext, event);
  const context = advanceTargets(await ensureWeeklyReview(tx, stagedContext));
  if (JSON.stringify(context.plan) !== JSON.stringify(storedContext.plan)) await upsertPlan(tx, context.plan);
  return context;
}

/** Runs work in one transaction, after advancing the plan. */
export function runWithPlan<T>(
  services: CoreServices,
  work: (tx: Transaction, context: PlanContext) => Promise<T>,
): Promise<T> {
  return services.database.runTransaction(async (tx) => work(tx, await advancePlan(tx, services)));
}
