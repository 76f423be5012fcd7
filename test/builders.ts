import { getAccess } from '@/domain/access';
import { DEFAULT_CHECK_IN } from '@/domain/checkIn';
import type { DayPlanInputs } from '@/domain/dayPlan/dayContext';
import { createInitialPlan } from '@/domain/stages/weeklyTarget';
import { computeWeightTrend } from '@/domain/trend/weightTrend';
import type { CheckInAnswers } from '@/types/checkIn';
import type { Plan } from '@/types/plan';
import type { Profile, ProfileAnswers } from '@/types/profile';
import type { ActivitySummary } from '@/types/review';
import { shiftDate } from '@/utils/localDate';

import { REPLAY_LOCALE } from '../dev/replay/replayInMemory';
import type { Scenario, ScenarioDay } from '../dev/replay/scenario';

export const MONDAY = '2027-01-04';
export const FREE_ACCESS = getAccess(null, new Date());
export const PREMIUM_ACCESS = getAccess({ premium: true, expiresAt: null, checkedAt: '' }, new Date());
export const PLANNED_SESSION = {
  name: 'Full-body strength',
  durationMinutes: 22,
  shortDurationMinutes: 8,
  hasFloorExercise: false,
  movedFromDate: null,
};

/** Returns the date dayIndex days after MONDAY. */
export function getDate(dayIndex: number) {
  return shiftDate(MONDAY, dayIndex);
}

export function buildProfileAnswers(overrides: Partial<ProfileAnswers> = {}): ProfileAnswers {
  return {
    units: 'kg',
    heightUnit: 'cm',
    heightCm: 165,
    startWeightKg: 80,
    goalWeightKg: 62,
    wakeTime: '07:00',
    bedTime: '22:30',
    trainingWeekdays: [1, 3, 5],
    equipment: [],
    floorWork: true,
    cycleEnabled: false,
    lastPeriodStart: null,
    cycleLengthDays: null,
    bodyPatterns: [],
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const createdAt = '2027-01-04T16:00:00.000Z';
  return {
    ...buildProfileAnswers(),
    id: 'profile',
    trainingDaysPerWeek: 3,
    disclaimerAcceptedAt: createdAt,
    createdAt,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return { ...createInitialPlan(buildProfile(), MONDAY), ...overrides };
}

export function buildCheckIn(overrides: Partial<CheckInAnswers> = {}): CheckInAnswers {
  return { ...DEFAULT_CHECK_IN, ...overrides };
}

export function buildActivitySummary(overrides: Partial<ActivitySummary> = {}): ActivitySummary {
  return {
    avgHunger: 3,
    avgEnergy: 3,
    avgSleep: 7.5,
    openedDayCount: 6,
    completedPriorityCount: 5,
    adherencePct: 83,
    ...overrides,
  };
}

export function buildDayPlanInputs(overrides: Partial<DayPlanInputs> = {}): DayPlanInputs {
  const date = overrides.date ?? MONDAY;
  return {
    date,
    planningTime: '07:00',
    profile: buildProfile(),
    locale: REPLAY_LOCALE,
    stage: 'activeLoss',
    weeklyFocusId: 'protein',
    isReducedWeek: false,
    checkIn: null,
    cycleStatus: { expectedPeriodDate: null, isPremenstrual: false, isWaterRetentionLikely: false },
    trendDirection: null,
    plannedSession: null,
    sessionMovedToDate: null,
    lastOpenDate: shiftDate(date, -1),
    lastWeighInDate: date,
    isWeighInCompleted: false,
    completedItemIds: [],
    startedActionIds: [],
    openedDays: [],
    choices: [],
    ...overrides,
  };
}

/** Builds the trend of weights that are keyed by day index. An array gives one weight per day. */
export function buildTrend(weightsKgByDayIndex: Record<number, number>) {
  const entries = Object.entries(weightsKgByDayIndex).map(([dayIndex, weightKg]) => ({
    date: getDate(Number(dayIndex)),
    weightKg,
  }));
  return computeWeightTrend(entries);
}

export function buildDailyTrend(dayCount: number, getWeightKg: (dayIndex: number) => number) {
  return buildTrend(Array.from({ length: dayCount }, (_, dayIndex) => getWeightKg(dayIndex)));
}

export function buildDays(dayCount: number, getDay: (dayIndex: number) => Partial<ScenarioDay> = () => ({})) {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({ date: getDate(dayIndex), ...getDay(dayIndex) }));
}

export function buildScenario(days: ScenarioDay[], { premium = true, ...profile } = {}): Scenario {
  return { premium, profile: buildProfile(profile), days };
}
