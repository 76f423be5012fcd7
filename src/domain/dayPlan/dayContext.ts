import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import type { Situation, WeeklyFocus, WeeklyFocusId } from '@/types/action';
import type { LocalDate, LocalTime } from '@/types/calendar';
import type { CheckInAnswers } from '@/types/checkIn';
import type { OpenedDay, PriorityChoice } from '@/types/dayPlan';
import type { Stage } from '@/types/plan';
import type { LocaleSettings } from '@/types/preferences';
import type { BodyPattern, Profile } from '@/types/profile';
import { getIsoWeekday } from '@/utils/localDate';

import { DEFAULT_CHECK_IN, hasHighHunger, hasPoorSleep, isRecoveryDay } from '../checkIn';
import type { CycleStatus } from '../cycle';
import { countInactiveDays, isRestartDay } from '../planDate';
import type { TrendDirection } from '../trend/trendDirection';

const FRIDAY = 5;
const UNCOMPLETED_DAY_LIMIT = 3;
const EARLIEST_DAYTIME_WAKE_TIME = '03:00';
const LATEST_DAYTIME_WAKE_TIME = '12:00';

/** The strength session that the week's schedule puts on the plan day. */
export interface PlannedSession {
  name: string;
  durationMinutes: number;
  shortDurationMinutes: number;
  hasFloorExercise: boolean;
  /** The recovery day that moved the session to this day, if any. */
  movedFromDate: LocalDate | null;
}

export interface DayPlanInputs {
  date: LocalDate;
  /** See `StoredDayPlan`. */
  planningTime: LocalTime;
  profile: Pick<Profile, 'wakeTime' | 'bedTime' | 'cycleEnabled' | 'bodyPatterns'>;
  locale: LocaleSettings;
  stage: Stage;
  weeklyFocusId: WeeklyFocusId;
  isReducedWeek: boolean;
  checkIn: CheckInAnswers | null;
  cycleStatus: CycleStatus;
  trendDirection: TrendDirection | null;
  plannedSession: PlannedSession | null;
  /** The later date that takes over this day's session, when a recovery day displaced it. */
  sessionMovedToDate: LocalDate | null;
  lastOpenDate: LocalDate | null;
  lastWeighInDate: LocalDate | null;
  /** Keeps a completed weigh-in as the priority, although the weight that completed it is now the last weigh-in. */
  isWeighInCompleted: boolean;
  /** The checklist items that are completed on the plan day. */
  completedItemIds: string[];
  /** The actions that are completed or in progress on the plan day. A later planningTime does not remove them. */
  startedActionIds: string[];
  /** Oldest first. */
  openedDays: OpenedDay[];
  /** Oldest first. */
  choices: PriorityChoice[];
}

/** The inputs, with the values that several rules derive from them. */
export interface DayContext extends DayPlanInputs {
  /** The check-in, or the defaults without one. */
  answers: CheckInAnswers;
  weeklyFocus: WeeklyFocus;
  situations: Situation[];
  isBusy: boolean;
  /** True when the priority takes its reducedVariant and the checklist its minimum size. */
  usesReducedPriority: boolean;
}

function isBodyPatternActive(bodyPattern: BodyPattern, { date, profile, cycleStatus }: DayPlanInputs): boolean {
  if (bodyPattern === 'differentWeekends') return getIsoWeekday(date) >= FRIDAY;
  if (bodyPattern === 'cycleBloating' && profile.cycleEnabled && cycleStatus.expectedPeriodDate !== null) {
    return cycleStatus.isWaterRetentionLikely;
  }
  return true;
}

function listSituations(inputs: DayPlanInputs, answers: CheckInAnswers): Situation[] {
  const { profile, stage, trendDirection } = inputs;
  const conditions: [Situation, boolean][] = [
    ['restart', isRestartDay(inputs.lastOpenDate, inputs.date)],
    ['recovery', isRecoveryDay(answers)],
    ['hunger', hasHighHunger(answers)],
    ['poorSleep', hasPoorSleep(answers)],
    ['travel', answers.schedule === 'travel'],
    ['period', profile.cycleEnabled && answers.period],
    ['premenstrual', inputs.cycleStatus.isPremenstrual],
    ['rapidLoss', trendDirection === 'fallingFast'],
    ['levelTrend', stage !== 'maintenance' && (trendDirection === 'level' || trendDirection === 'rising')],
    ['nightShift', profile.wakeTime < EARLIEST_DAYTIME_WAKE_TIME || profile.wakeTime > LATEST_DAYTIME_WAKE_TIME],
  ];
  return [
    ...conditions.filter(([, isActive]) => isActive).map(([situation]) => situation),
    ...profile.bodyPatterns.filter((bodyPattern) => isBodyPatternActive(bodyPattern, inputs)),
  ];
}

function hasNoRecentCompletion(openedDays: readonly OpenedDay[]): boolean {
  const recentDays = openedDays.slice(-UNCOMPLETED_DAY_LIMIT);
  return recentDays.length === UNCOMPLETED_DAY_LIMIT && recentDays.every((day) => !day.hasCompletion);
}

export function buildDayContext(inputs: DayPlanInputs): DayContext {
  const answers = inputs.checkIn ?? DEFAULT_CHECK_IN;
  const followsInactiveDay = countInactiveDays(inputs.lastOpenDate, inputs.date) === 1;
  return {
    ...inputs,
    answers,
    weeklyFocus: WEEKLY_FOCUSES[inputs.weeklyFocusId],
    situations: listSituations(inputs, answers),
    isBusy: answers.schedule === 'busy',
    usesReducedPriority: inputs.isReducedWeek || followsInactiveDay || hasNoRecentCompletion(inputs.openedDays),
  };
}
