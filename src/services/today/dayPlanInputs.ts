import { getActiveSessions } from '@/db/activeSessionRepository';
import type { Transaction } from '@/db/database';
import { listDayPlans } from '@/db/dayPlanRepository';
import { listPriorityChoices } from '@/db/priorityChoiceRepository';
import { DECLINE_COOLDOWN_DAYS } from '@/domain/dayPlan/actionSelection';
import type { DayPlanInputs, PlannedSession } from '@/domain/dayPlan/dayContext';
import { WEIGH_IN_ACTION_ID, WORKOUT_ACTION_ID } from '@/domain/dayPlan/planTask';
import { findActiveReview, isReducedWeek, selectWeeklyFocusId } from '@/domain/reviews/weeklyFocus';
import { buildSession, getSessionModifiers } from '@/domain/training/buildSession';
import { getExercise } from '@/domain/training/exerciseFilter';
import { findPendingSession } from '@/domain/training/weekSchedule';
import { computeFourWeekTrend } from '@/domain/trend/trendDirection';
import type { DateRange, LocalDate, LocalTime } from '@/types/calendar';
import type { Completion } from '@/types/dayPlan';
import { shiftDate } from '@/utils/localDate';

import { loadCycleStatus } from '../plan/cycleStatus';
import type { PlanContext } from '../plan/planContext';
import { loadTrainingContext, type TrainingContext } from '../training/trainingContext';

/** Returns the days whose plans, completions and choices affect the plan of date. */
export function getHistoryRange(date: LocalDate): DateRange {
  return { startDate: shiftDate(date, -DECLINE_COOLDOWN_DAYS), endDate: date };
}

function describePlannedSession(training: TrainingContext, { plan, profile }: PlanContext): PlannedSession | null {
  const scheduledSession = findPendingSession(training.scheduledSessions, plan.currentDate);
  if (!scheduledSession) return null;

  const { sessionIndex, displacedDates } = scheduledSession;
  const modifiers = getSessionModifiers(training.checkIn, profile.cycleEnabled);
  const session = buildSession(sessionIndex, training.sessionInputs, { ...modifiers, isShort: false });
  const shortSession = buildSession(sessionIndex, training.sessionInputs, { ...modifiers, isShort: true });
  return {
    name: session.name,
    durationMinutes: session.durationMinutes,
    shortDurationMinutes: shortSession.durationMinutes,
    hasFloorExercise: session.exercises.some(({ exerciseId }) => getExercise(exerciseId).floor),
    movedFromDate: displacedDates.at(-1) ?? null,
  };
}

export async function loadDayPlanInputs(
  tx: Transaction,
  context: PlanContext,
  completions: readonly Completion[],
  planningTime: LocalTime,
): Promise<DayPlanInputs> {
  const { profile, plan, points, access, latestReview } = context;
  const date = plan.currentDate;
  const [training, cycleStatus, dayPlans, choices, { walk, workout }] = await Promise.all([
    loadTrainingContext(tx, context),
    loadCycleStatus(tx, profile, date),
    listDayPlans(tx, getHistoryRange(date)),
    listPriorityChoices(tx, getHistoryRange(date)),
    getActiveSessions(tx),
  ]);

  // A weight recorded on the plan day does not change that day's trend direction.
  const earlierPoints = points.filter((point) => point.date < date);
  const trendDirection = computeFourWeekTrend(earlierPoints, date)?.direction ?? null;
  const dayCompletions = completions.filter((completion) => completion.date === date);
  const activeReview = findActiveReview(latestReview, plan, access);
  const movedSession = training.scheduledSessions.find(
    (session) => session.displacedDates.includes(date) && session.date > date,
  );

  return {
    date,
    planningTime,
    profile,
    locale: context.locale,
    stage: plan.stage,
    weeklyFocusId: selectWeeklyFocusId(plan, activeReview, trendDirection),
    isReducedWeek: isReducedWeek(activeReview),
    checkIn: training.checkIn,
    cycleStatus,
    trendDirection,
    plannedSession: describePlannedSession(training, context),
    sessionMovedToDate: movedSession?.date ?? null,
    lastOpenDate: context.lastOpenDate,
    lastWeighInDate: points.at(-1)?.date ?? null,
    isWeighInCompleted: dayCompletions.some(({ actionId }) => actionId === WEIGH_IN_ACTION_ID),
    completedItemIds: dayCompletions.filter(({ isPriority }) => !isPriority).map(({ actionId }) => actionId),
    startedActionIds: [
      ...dayCompletions.map(({ actionId }) => actionId),
      ...(walk?.date === date ? [walk.actionId] : []),
      ...(workout?.date === date ? [WORKOUT_ACTION_ID] : []),
    ],
    openedDays: dayPlans
      .filter((dayPlan) => dayPlan.date < date)
      .map((dayPlan) => ({
        date: dayPlan.date,
        priorityId: dayPlan.priorityId,
        itemIds: dayPlan.items.map((item) => item.id),
        hasCompletion: completions.some((completion) => completion.date === dayPlan.date),
      })),
    choices,
  };
}
