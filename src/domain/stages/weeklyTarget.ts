import type { LocalDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import { getWeekStart } from '@/utils/localDate';

export const MIN_WEEKLY_LOSS_RATE = 0.0025;
export const DEFAULT_WEEKLY_LOSS_RATE = 0.005;
export const MAX_WEEKLY_LOSS_RATE = 0.0075;
const WEEKLY_LOSS_RATE_STEP = 0.001;
export const MAX_WEEKLY_TARGET_KG = 1;

type WeeklyTarget = Pick<Plan, 'weeklyTargetKg' | 'calorieGuidance' | 'targetWeekStart'>;

export function getEffectiveRate({ stage, weeklyLossRate }: Plan): number {
  if (stage === 'maintenance') return 0;
  return stage === 'adaptation' ? MIN_WEEKLY_LOSS_RATE : weeklyLossRate;
}

export function lowerWeeklyLossRate(weeklyLossRate: number): number {
  return Math.max(MIN_WEEKLY_LOSS_RATE, Number((weeklyLossRate - WEEKLY_LOSS_RATE_STEP).toFixed(4)));
}

export function computeWeeklyTargetKg(weeklyLossRate: number, trendKg: number): number {
  return Math.min(weeklyLossRate * trendKg, MAX_WEEKLY_TARGET_KG);
}

export function getPortionGuidance(weeklyLossRate: number): string {
  if (weeklyLossRate === 0) return 'Eat until comfortably full';
  if (weeklyLossRate < DEFAULT_WEEKLY_LOSS_RATE) return 'Usual portions, with extra veg';
  if (weeklyLossRate < MAX_WEEKLY_LOSS_RATE) return 'Half a plate of veg';
  return 'Half a plate of veg, a fist of starch';
}

function computeWeeklyTarget(weeklyLossRate: number, trendKg: number, planDate: LocalDate): WeeklyTarget {
  return {
    weeklyTargetKg: computeWeeklyTargetKg(weeklyLossRate, trendKg),
    calorieGuidance: getPortionGuidance(weeklyLossRate),
    targetWeekStart: getWeekStart(planDate),
  };
}

export function createInitialPlan(profile: Profile, planDate: LocalDate): Plan {
  return {
    id: 'plan',
    startDate: planDate,
    currentDate: planDate,
    stage: 'adaptation',
    stageStartedAt: planDate,
    weeklyLossRate: DEFAULT_WEEKLY_LOSS_RATE,
    sessionsPerWeek: profile.trainingDaysPerWeek,
    ...computeWeeklyTarget(MIN_WEEKLY_LOSS_RATE, profile.startWeightKg, planDate),
  };
}

export function recomputeWeeklyTarget(plan: Plan, trendKg: number): Plan {
  return { ...plan, ...computeWeeklyTarget(getEffectiveRate(plan), trendKg, plan.currentDate) };
}

/** The target is due in a new week and after a stage change. A restart day defers it, except into maintenance. */
export function isWeeklyTargetDue(plan: Plan, isRestart: boolean): boolean {
  const isStale = plan.targetWeekStart !== getWeekStart(plan.currentDate);
  return isStale && (!isRestart || plan.stage === 'maintenance');
}
