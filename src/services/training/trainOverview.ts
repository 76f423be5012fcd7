import { getActiveSessions } from '@/db/activeSessionRepository';
import type { Transaction } from '@/db/database';
import { findDayPlan } from '@/db/dayPlanRepository';
import { findWorkoutLog, listLatestWorkoutLogs } from '@/db/workoutLogRepository';
import type { Access } from '@/domain/access';
import { SHORT_SESSION_TITLE } from '@/domain/dayPlan/planTask';
import { buildSession, getSessionModifiers, USUAL_SESSION_MODIFIERS } from '@/domain/training/buildSession';
import { findNextSession, type ScheduledSession } from '@/domain/training/weekSchedule';
import type { LocalDate } from '@/types/calendar';
import type { CheckIn } from '@/types/checkIn';
import type { ActiveWorkout, Session, SessionModifiers, WorkoutLog } from '@/types/workout';

import type { CoreServices } from '../interfaces';
import { PAGE_ROW_COUNT } from '../pagination';
import { runWithPlan } from '../plan/advancePlan';
import type { PlanContext } from '../plan/planContext';

import { loadTrainingContext } from './trainingContext';

export interface WeekSession extends ScheduledSession {
  /** The name of the session that was done in its place, which can differ after a change of training days. */
  loggedName: string | undefined;
  session: Session;
}

export interface TrainOverview {
  planDate: LocalDate;
  access: Access;
  checkIn: CheckIn | null;
  weekSessions: WeekSession[];
  /** True when a weekly review has removed one of this week's sessions. */
  hasFewerSessions: boolean;
  activeWorkout: ActiveWorkout | null;
}

export interface SessionOverview {
  planDate: LocalDate;
  sessionIndex: number;
  /** What the plan day changes about a session. */
  modifiers: SessionModifiers;
  modifiedSession: Session;
  usualSession: Session;
  activeWorkout: ActiveWorkout | null;
}

/** A session is also short when Today shows its reducedVariant. */
async function loadModifiers(
  tx: Transaction,
  { plan, profile }: PlanContext,
  checkIn: CheckIn | null,
): Promise<SessionModifiers> {
  const modifiers = getSessionModifiers(checkIn, profile.cycleEnabled);
  const dayPlan = await findDayPlan(tx, plan.currentDate);
  const plannedTitles = dayPlan ? [dayPlan.priorityAction, ...dayPlan.items.map((item) => item.text)] : [];
  return { ...modifiers, isShort: modifiers.isShort || plannedTitles.includes(SHORT_SESSION_TITLE) };
}

function findSessionLog({ completedDate, sessionIndex }: ScheduledSession, logs: WorkoutLog[]): WorkoutLog | undefined {
  const dayLogs = logs.filter((log) => log.date === completedDate);
  return dayLogs.find((log) => log.sessionIndex === sessionIndex) ?? dayLogs[0];
}

export function loadTrainOverview(services: CoreServices): Promise<TrainOverview> {
  return runWithPlan(services, async (tx, context) => {
    const planDate = context.plan.currentDate;
    const { workout: activeWorkout } = await getActiveSessions(tx);
    const { checkIn, scheduledSessions, sessionInputs, recentLogs } = await loadTrainingContext(tx, context);
    const modifiers = await loadModifiers(tx, context, checkIn);
    const weekSessions = scheduledSessions.map((scheduled) => ({
      ...scheduled,
      loggedName: findSessionLog(scheduled, recentLogs)?.name,
      session: buildSession(
        scheduled.sessionIndex,
        sessionInputs,
        scheduled.date === planDate ? modifiers : USUAL_SESSION_MODIFIERS,
      ),
    }));
    const hasFewerSessions = context.plan.sessionsPerWeek < context.profile.trainingDaysPerWeek;
    return { planDate, access: context.access, checkIn, weekSessions, hasFewerSessions, activeWorkout };
  });
}

/** Describes the session at requestedIndex as it would be done on the plan day. Without it, the next session. */
export function loadSessionOverview(services: CoreServices, requestedIndex?: number): Promise<SessionOverview> {
  return runWithPlan(services, async (tx, context) => {
    const planDate = context.plan.currentDate;
    const { workout: activeWorkout } = await getActiveSessions(tx);
    const { checkIn, scheduledSessions, sessionInputs } = await loadTrainingContext(tx, context);
    const modifiers = await loadModifiers(tx, context, checkIn);
    const sessionIndex = requestedIndex ?? findNextSession(scheduledSessions, planDate)?.sessionIndex ?? 0;
    return {
      planDate,
      sessionIndex,
      modifiers,
      modifiedSession: buildSession(sessionIndex, sessionInputs, modifiers),
      usualSession: buildSession(sessionIndex, sessionInputs, USUAL_SESSION_MODIFIERS),
      activeWorkout,
    };
  });
}

export function loadWorkoutLogPage({ database }: CoreServices, rowOffset: number): Promise<WorkoutLog[]> {
  return database.runTransaction((tx) => listLatestWorkoutLogs(tx, PAGE_ROW_COUNT, rowOffset));
}

export function loadWorkoutLog({ database }: CoreServices, logId: number): Promise<WorkoutLog | null> {
  return database.runTransaction((tx) => findWorkoutLog(tx, logId));
}
