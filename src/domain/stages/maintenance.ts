import type { TrendPoint } from '@/types/weight';

import { getLowestHealthyWeightKg } from '../safety';

export const GOAL_MARGIN_KG = 1;
const CONFIRMING_WEIGH_IN_COUNT = 2;
const REGAIN_THRESHOLD_KG = 2.3;

export interface MaintenanceRange {
  lowerKg: number;
  upperKg: number;
}

export function isWithinGoalMargin(weightKg: number, goalWeightKg: number): boolean {
  return weightKg <= goalWeightKg + GOAL_MARGIN_KG;
}

/** Requires the trend and the last two weigh-in days, so that one mistyped entry cannot start maintenance. */
export function hasReachedGoal(points: readonly TrendPoint[], goalWeightKg: number): boolean {
  const latestPoint = points.at(-1);
  if (!latestPoint || points.length < CONFIRMING_WEIGH_IN_COUNT) return false;
  const recentWeightsKg = points.slice(-CONFIRMING_WEIGH_IN_COUNT).map((point) => point.weightKg);
  return [latestPoint.trendKg, ...recentWeightsKg].every((weightKg) => isWithinGoalMargin(weightKg, goalWeightKg));
}

export function getMaintenanceRange(goalWeightKg: number, heightCm: number): MaintenanceRange {
  return {
    lowerKg: Math.max(goalWeightKg - GOAL_MARGIN_KG, getLowestHealthyWeightKg(heightCm)),
    upperKg: goalWeightKg + REGAIN_THRESHOLD_KG,
  };
}

export function isWithinMaintenanceRange(trendKg: number, goalWeightKg: number, heightCm: number): boolean {
  const { lowerKg, upperKg } = getMaintenanceRange(goalWeightKg, heightCm);
  return trendKg >= lowerKg && trendKg < upperKg;
}

export function isAboveMaintenanceRange(trendKg: number, goalWeightKg: number): boolean {
  return trendKg >= goalWeightKg + REGAIN_THRESHOLD_KG;
}
