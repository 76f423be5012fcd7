import type { WeeklyFocusId } from '@/types/action';
import type { ActivitySummary } from '@/types/review';

import { hasHighAverageHunger, hasLowAdherence, hasShortAverageSleep } from './activitySummary';

const LOW_ACTIVE_DAY_COUNT = 9;

/** The three weeks before a plateau review. */
export interface PlateauSummary extends ActivitySummary {
  /** Days with a completed walk or strength session. */
  activeDayCount: number;
}

export interface PlateauChange {
  weeklyFocusId: WeeklyFocusId;
  /** One sentence with the figure that selected the change. */
  finding: string;
}

export function selectPlateauChange(summary: PlateauSummary): PlateauChange {
  if (hasShortAverageSleep(summary)) {
    return {
      weeklyFocusId: 'sleep',
      finding: `You averaged ${summary.avgSleep?.toFixed(1)} hours of sleep, so rest is the place to start.`,
    };
  }
  if (hasHighAverageHunger(summary)) {
    return {
      weeklyFocusId: 'fillingMeals',
      finding: `Hunger averaged ${summary.avgHunger?.toFixed(1)} out of 5, so fuller meals are the place to start.`,
    };
  }
  if (hasLowAdherence(summary)) {
    return {
      weeklyFocusId: 'smallSteps',
      finding: 'Your priorities often didn’t fit your days, so smaller ones are the place to start.',
    };
  }
  if (summary.activeDayCount < LOW_ACTIVE_DAY_COUNT) {
    return { weeklyFocusId: 'walking', finding: 'Movement has the most room to grow, and walking is the easiest way.' };
  }
  return {
    weeklyFocusId: 'vegetables',
    finding: `You were active on ${summary.activeDayCount} days, so the one thing to try is on your plate.`,
  };
}
