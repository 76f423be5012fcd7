import { addHours } from 'date-fns/addHours';

import { upsertEntitlement } from '@/db/entitlementRepository';
import { getDefaultTrainingWeekdays } from '@/domain/training/weekSchedule';
import type { CoreServices } from '@/services/interfaces';
import { completeOnboarding } from '@/services/profile/completeOnboarding';
import { setCompletion } from '@/services/today/completions';
import { saveCheckIn } from '@/services/today/saveCheckIn';
import { loadTodayOverview, type TodayOverview } from '@/services/today/todayOverview';
import { recordWeight } from '@/services/weight/recordWeight';
import type { LocalDate } from '@/types/calendar';
import type { PriorityType } from '@/types/dayPlan';
import type { Stage } from '@/types/plan';
import { toLocalDate } from '@/utils/localDate';
import { combineDateAndTime } from '@/utils/localTime';

import { createFakeClock } from '../fakes/fakeClock';

import type { Scenario, ScenarioDay } from './scenario';

export interface ReplayedDay {
  date: LocalDate;
  stage: Stage;
  weeklyTargetKg: number;
  trendKg: number;
  isRestart: boolean;
  priorityType: PriorityType;
  priorityAction: string;
  priorityReason: string;
  items: { type: PriorityType; text: string }[];
}

async function replayOnboarding(services: CoreServices, { profile, premium }: Scenario): Promise<void> {
  const trainingWeekdays = getDefaultTrainingWeekdays(profile.trainingDaysPerWeek);
  await completeOnboarding(services, { ...profile, heightUnit: 'cm', trainingWeekdays });
  const entitlement = { premium, expiresAt: null, checkedAt: services.clock.getNow().toISOString() };
  await services.database.runTransaction((tx) => upsertEntitlement(tx, entitlement));
}

async function replayDay(services: CoreServices, day: ScenarioDay): Promise<TodayOverview> {
  const { date } = (await loadTodayOverview(services)).dayPlan;
  if (day.weightKg !== undefined) {
    await recordWeight(services, {
      date: toLocalDate(services.clock.getNow()),
      weightKg: day.weightKg,
      isConfirmed: true,
    });
  }
  if (day.checkIn) await saveCheckIn(services, { ...day.checkIn, date });

  const today = await loadTodayOverview(services);
  if (day.completePriority) await setCompletion(services, { date, actionId: today.dayPlan.priorityId, isDone: true });
  return today;
}

function toReplayedDay({ plan, trendKg, dayPlan }: TodayOverview): ReplayedDay {
  return {
    date: dayPlan.date,
    stage: plan.stage,
    weeklyTargetKg: Number(plan.weeklyTargetKg.toFixed(4)),
    trendKg: Number(trendKg.toFixed(4)),
    isRestart: dayPlan.isRestart,
    priorityType: dayPlan.priorityType,
    priorityAction: dayPlan.priorityAction,
    priorityReason: dayPlan.priorityReason,
    items: dayPlan.items.map(({ type, text }) => ({ type, text })),
  };
}

/** Runs scenario through the app's use cases, on an empty database. Each day opens one hour after wakeTime. */
export async function replayScenario(
  scenario: Scenario,
  { database, locale }: Omit<CoreServices, 'clock'>,
): Promise<ReplayedDay[]> {
  const replayedDays: ReplayedDay[] = [];
  for (const day of scenario.days) {
    const clock = createFakeClock(addHours(combineDateAndTime(day.date, scenario.profile.wakeTime), 1));
    const services = { database, locale, clock };
    if (replayedDays.length === 0) await replayOnboarding(services, scenario);
    replayedDays.push(toReplayedDay(await replayDay(services, day)));
  }
  return replayedDays;
}
