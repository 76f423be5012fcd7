import { listCheckIns } from '@/db/checkInRepository';
import { listCompletions } from '@/db/completionRepository';
import type { Transaction } from '@/db/database';
import { listDayPlans } from '@/db/dayPlanRepository';
import { listLatestWorkoutLogs } from '@/db/workoutLogRepository';
import { findAction } from '@/domain/dayPlan/actionSelection';
import { WORKOUT_ACTION_ID } from '@/domain/dayPlan/planTask';
import { summarizeActivity } from '@/domain/reviews/activitySummary';
import type { PlateauSummary } from '@/domain/reviews/plateauChange';
import { PLATEAU_WINDOW_DAYS } from '@/domain/stages/plateau';
import type { DateRange, LocalDate } from '@/types/calendar';
import type { Completion } from '@/types/dayPlan';
import type { ActivitySummary } from '@/types/review';
import { getTrailingRange, isDateInRange, shiftDate } from '@/utils/localDate';

import { RECENT_LOG_COUNT } from '../training/trainingContext';

export async function loadActivitySummary(tx: Transaction, range: DateRange): Promise<ActivitySummary> {
  const [checkIns, completions, dayPlans] = await Promise.all([
    listCheckIns(tx, range),
    listCompletions(tx, range),
    listDayPlans(tx, range),
  ]);
  return summarizeActivity(checkIns, completions, dayPlans.length);
}

function isMovementCompletion({ actionId }: Completion): boolean {
  return actionId === WORKOUT_ACTION_ID || findAction(actionId)?.type === 'walk';
}

/** Summarises the three weeks before plateauStartDate. */
export async function loadPlateauSummary(tx: Transaction, plateauStartDate: LocalDate): Promise<PlateauSummary> {
  const range = getTrailingRange(shiftDate(plateauStartDate, -1), PLATEAU_WINDOW_DAYS);
  const [summary, completions, logs] = await Promise.all([
    loadActivitySummary(tx, range),
    listCompletions(tx, range),
    listLatestWorkoutLogs(tx, RECENT_LOG_COUNT),
  ]);
  const movements = [
    ...completions.filter(isMovementCompletion),
    ...logs.filter(({ date }) => isDateInRange(date, range)),
  ];
  return { ...summary, activeDayCount: new Set(movements.map(({ date }) => date)).size };
}
