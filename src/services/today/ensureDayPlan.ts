import { listCompletions, upsertCompletion } from '@/db/completionRepository';
import type { Transaction } from '@/db/database';
import { findDayPlan, upsertDayPlan } from '@/db/dayPlanRepository';
import type { DayPlanInputs } from '@/domain/dayPlan/dayContext';
import { generateDayPlan, hashDayPlanInputs } from '@/domain/dayPlan/generateDayPlan';
import type { Completion, StoredDayPlan } from '@/types/dayPlan';
import { toLocalTime } from '@/utils/localTime';

import type { PlanContext } from '../plan/planContext';

import { getHistoryRange, loadDayPlanInputs } from './dayPlanInputs';

export interface EnsuredDayPlan {
  inputs: DayPlanInputs;
  dayPlan: StoredDayPlan;
  /** The completions of the plan day. */
  completions: Completion[];
}

/** Returns the plan day's plan, generating and storing it when it is missing or its inputs have changed. */
export async function ensureDayPlan(tx: Transaction, context: PlanContext): Promise<EnsuredDayPlan> {
  const date = context.plan.currentDate;
  const [storedDayPlan, recentCompletions] = await Promise.all([
    findDayPlan(tx, date),
    listCompletions(tx, getHistoryRange(date)),
  ]);
  const completions = recentCompletions.filter((completion) => completion.date === date);
  const planningTime = storedDayPlan?.planningTime ?? toLocalTime(context.now);
  const inputs = await loadDayPlanInputs(tx, context, recentCompletions, planningTime);
  const inputsHash = hashDayPlanInputs(inputs);
  if (storedDayPlan?.inputsHash === inputsHash) return { inputs, dayPlan: storedDayPlan, completions };

  const dayPlan = { ...generateDayPlan(inputs), planningTime, inputsHash, generatedAt: context.now.toISOString() };
  await upsertDayPlan(tx, dayPlan);

  // A completed checklist item that has become the priority counts towards adherence.
  const promotedCompletion = completions.find((completion) => completion.actionId === dayPlan.priorityId);
  if (promotedCompletion) await upsertCompletion(tx, { ...promotedCompletion, isPriority: true });
  return { inputs, dayPlan, completions };
}
