import type { DateRange, LocalDate } from '@/types/calendar';
import { STAGES, type Plan, type Stage, type StageChange, type StageTransition } from '@/types/plan';
import { countDaysBetween, DAYS_PER_WEEK, shiftDate } from '@/utils/localDate';
import { clampNumber } from '@/utils/numbers';

const ANNOUNCEMENT_DAYS = 2;

export interface StageTimelineEntry {
  stage: Stage;
  isCurrent: boolean;
  /** The most recent finished period in this stage, or null when there is none. */
  completedRange: DateRange | null;
}

/** An announcement ends when it is acknowledged, or after it has been shown ANNOUNCEMENT_DAYS or more after the change. */
export function isAnnouncementDue({ isAcknowledged, dueDate }: StageChange, lastOpenDate: LocalDate | null): boolean {
  return !isAcknowledged && countDaysBetween(dueDate, lastOpenDate ?? dueDate) < ANNOUNCEMENT_DAYS;
}

/** Returns the start of the last period in stage. A plateau review interrupts active loss without starting a new one. */
export function getStageStartDate(stage: Stage, plan: Plan, transitions: readonly StageTransition[]): LocalDate {
  const entryTransition = transitions.findLast(
    ({ toStage, cause }) => toStage === stage && cause !== 'plateauReviewCompleted',
  );
  return entryTransition?.dueDate ?? plan.startDate;
}

export function getStageWeekNumber(plan: Plan, transitions: readonly StageTransition[]): number {
  const elapsedDayCount = countDaysBetween(getStageStartDate(plan.stage, plan, transitions), plan.currentDate);
  return Math.floor(Math.max(0, elapsedDayCount) / DAYS_PER_WEEK) + 1;
}

/** Returns the share of the distance from startWeightKg to goalWeightKg that trendKg has covered, from 0 to 1. */
export function computeGoalProgress(startWeightKg: number, goalWeightKg: number, trendKg: number): number {
  if (startWeightKg <= goalWeightKg) return trendKg <= goalWeightKg ? 1 : 0;
  return clampNumber((startWeightKg - trendKg) / (startWeightKg - goalWeightKg), 0, 1);
}

function findCompletedRange(stage: Stage, plan: Plan, transitions: readonly StageTransition[]): DateRange | null {
  const exitIndex = transitions.findLastIndex((transition) => transition.fromStage === stage);
  const exitDate = transitions[exitIndex]?.dueDate;
  if (exitDate === undefined) return null;
  const startDate = getStageStartDate(stage, plan, transitions.slice(0, exitIndex));
  return { startDate, endDate: exitDate > startDate ? shiftDate(exitDate, -1) : startDate };
}

export function buildStageTimeline(plan: Plan, transitions: readonly StageTransition[]): StageTimelineEntry[] {
  return STAGES.map((stage) => ({
    stage,
    isCurrent: stage === plan.stage,
    completedRange: findCompletedRange(stage, plan, transitions),
  }));
}
