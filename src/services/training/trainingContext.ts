import { listCheckIns } from '@/db/checkInRepository';
import { listCompletions } from '@/db/completionRepository';
import type { Transaction } from '@/db/database';
import { listLatestWorkoutLogs } from '@/db/workoutLogRepository';
import { isRecoveryDay } from '@/domain/checkIn';
import { WORKOUT_ACTION_ID } from '@/domain/dayPlan/planTask';
import type { SessionInputs } from '@/domain/training/buildSession';
import { scheduleWeekSessions, type ScheduledSession } from '@/domain/training/weekSchedule';
import type { CheckIn } from '@/types/checkIn';
import type { WorkoutLog } from '@/types/workout';
import { getWeekRange, isDateInRange } from '@/utils/localDate';

import type { PlanContext } from '../plan/planContext';

/** Enough logs to reach the highest difficulty level and to find each exercise's last result. */
export const RECENT_LOG_COUNT = 30;

export interface TrainingContext {
  /** The check-in of the plan day. */
  checkIn: CheckIn | null;
  scheduledSessions: ScheduledSession[];
  sessionInputs: SessionInputs;
  /** Newest first. */
  recentLogs: WorkoutLog[];
}

export async function loadTrainingContext(tx: Transaction, context: PlanContext): Promise<TrainingContext> {
  const { plan, profile, access } = context;
  const date = plan.currentDate;
  const week = getWeekRange(date);
  const [weekCheckIns, weekCompletions, recentLogs] = await Promise.all([
    listCheckIns(tx, week),
    listCompletions(tx, week),
    listLatestWorkoutLogs(tx, RECENT_LOG_COUNT),
  ]);
  return {
    checkIn: weekCheckIns.find((checkIn) => checkIn.date === date) ?? null,
    scheduledSessions: scheduleWeekSessions({
      weekStart: week.startDate,
      trainingWeekdays: profile.trainingWeekdays,
      sessionCount: plan.sessionsPerWeek,
      recoveryDates: weekCheckIns.filter(isRecoveryDay).map((checkIn) => checkIn.date),
      logs: recentLogs.filter((log) => isDateInRange(log.date, week)),
      completionDates: weekCompletions
        .filter(({ actionId }) => actionId === WORKOUT_ACTION_ID)
        .map((completion) => completion.date),
    }),
    // Logs of the plan day are left out, so that finishing a session does not change that day's plan.
    sessionInputs: { date, profile, stage: plan.stage, access, logs: recentLogs.filter((log) => log.date < date) },
    recentLogs,
  };
}
