import type { CheckIn } from '@/types/checkIn';
import type { Completion } from '@/types/dayPlan';
import type { ActivitySummary } from '@/types/review';
import { computeMean } from '@/utils/numbers';

const SHORT_AVERAGE_SLEEP_HOURS = 6.5;
const HIGH_AVERAGE_HUNGER = 3.8;
const LOW_AVERAGE_ENERGY = 2.5;
const LOW_ADHERENCE_PCT = 50;

export function summarizeActivity(
  checkIns: readonly CheckIn[],
  completions: readonly Completion[],
  openedDayCount: number,
): ActivitySummary {
  const priorityDates = completions.filter((completion) => completion.isPriority).map((completion) => completion.date);
  const completedPriorityCount = new Set(priorityDates).size;
  return {
    avgHunger: computeMean(checkIns.map((checkIn) => checkIn.hunger)),
    avgEnergy: computeMean(checkIns.map((checkIn) => checkIn.energy)),
    avgSleep: computeMean(checkIns.map((checkIn) => checkIn.sleepHours)),
    openedDayCount,
    completedPriorityCount,
    adherencePct: openedDayCount === 0 ? 0 : Math.round((100 * completedPriorityCount) / openedDayCount),
  };
}

export function hasShortAverageSleep({ avgSleep }: ActivitySummary): boolean {
  return avgSleep !== null && avgSleep < SHORT_AVERAGE_SLEEP_HOURS;
}

export function hasHighAverageHunger({ avgHunger }: ActivitySummary): boolean {
  return avgHunger !== null && avgHunger >= HIGH_AVERAGE_HUNGER;
}

export function hasLowAverageEnergy({ avgEnergy }: ActivitySummary): boolean {
  return avgEnergy !== null && avgEnergy < LOW_AVERAGE_ENERGY;
}

export function hasLowAdherence({ adherencePct }: ActivitySummary): boolean {
  return adherencePct < LOW_ADHERENCE_PCT;
}
