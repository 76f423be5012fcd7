import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import type { WeeklyFocusId } from '@/types/action';
import type { Plan } from '@/types/plan';
import type { ActivitySummary, AdjustmentKind } from '@/types/review';
import { getCyclicElement } from '@/utils/collections';
import { formatCount } from '@/utils/text';
import { createWeightPlaceholder } from '@/utils/units';

import type { SafetyConcern } from '../safety';
import { DIRECTION_WINDOW_WEEKS, type FourWeekTrend } from '../trend/trendDirection';

import { hasHighAverageHunger, hasLowAdherence, hasLowAverageEnergy, hasShortAverageSleep } from './activitySummary';
import type { PlateauChange } from './plateauChange';
import { getStageFocusId } from './weeklyFocus';

const SLOW_LOSS_TARGET_SHARE = 0.5;
const BEHAVIOUR_FOCUS_IDS: readonly WeeklyFocusId[] = ['vegetables', 'walking', 'portions', 'snacksAndDrinks'];

export interface AdjustmentInputs {
  plan: Plan;
  summary: ActivitySummary;
  fourWeekTrend: FourWeekTrend | null;
  /** Set when a plateau review ended with the reviewed week. */
  plateauChange: PlateauChange | null;
  previousFocusId: WeeklyFocusId | null;
  trainingDaysPerWeek: number;
  canLowerRate: boolean;
  safetyConcern: SafetyConcern | null;
  isAboveMaintenanceRange: boolean;
  /** True when the last 28 days include maintenance, which has no target to compare them with. */
  followsMaintenance: boolean;
}

export interface Adjustment {
  kind: AdjustmentKind;
  weeklyFocusId: WeeklyFocusId;
  headline: string;
  explanation: string;
  lowersRate?: boolean;
}

function describeRateChange(isLowered: boolean): string {
  return isLowered ? 'Your pace eases by one step' : 'Nothing gets stricter';
}

function describeFourWeeks(trend: FourWeekTrend): string {
  if (trend.direction === 'level') return 'In the four weeks to Sunday, your trend held level.';
  const direction = trend.changeKg < 0 ? 'down' : 'up';
  return `In the four weeks to Sunday, your trend went ${direction} ${createWeightPlaceholder(trend.changeKg)}.`;
}

function describeAdherence({ completedPriorityCount, openedDayCount }: ActivitySummary): string {
  if (completedPriorityCount === 0) return 'That week’s priorities didn’t fit your days.';
  return `Your priority fitted into ${completedPriorityCount} of ${formatCount(openedDayCount, 'day')}.`;
}

function adjustForRapidLoss({ fourWeekTrend, canLowerRate }: AdjustmentInputs): Adjustment | null {
  if (fourWeekTrend?.direction !== 'fallingFast') return null;
  const weeklyLoss = createWeightPlaceholder(fourWeekTrend.weeklyLossKg);
  return {
    kind: 'eatMore',
    weeklyFocusId: 'eatingEnough',
    headline: 'A quicker month than planned',
    explanation: `Your trend has fallen about ${weeklyLoss} a week for four weeks, which is faster than this plan intends. ${describeRateChange(canLowerRate)}, and the new week is about eating a little more.`,
    lowersRate: canLowerRate,
  };
}

function adjustAfterPlateau({ plateauChange, canLowerRate }: AdjustmentInputs): Adjustment | null {
  if (!plateauChange) return null;
  return {
    kind: 'plateauEnded',
    weeklyFocusId: plateauChange.weeklyFocusId,
    headline: 'A level stretch, and one change',
    explanation: `Your trend held level for three weeks. ${plateauChange.finding} ${describeRateChange(canLowerRate)}.`,
    lowersRate: canLowerRate,
  };
}

function adjustForSafetyConcern({ safetyConcern }: AdjustmentInputs): Adjustment | null {
  if (!safetyConcern) return null;
  const finding =
    safetyConcern === 'lowWeight'
      ? 'is under the usual healthy range for your height'
      : 'has fallen quickly for three weeks';
  return {
    kind: 'eatMore',
    weeklyFocusId: 'eatingEnough',
    headline: 'Time to eat a little more',
    explanation: `Your trend ${finding}. The new week is about eating enough, and it’s worth seeing a clinician.`,
  };
}

function adjustForShortSleep({ summary }: AdjustmentInputs): Adjustment | null {
  if (!hasShortAverageSleep(summary)) return null;
  return {
    kind: 'sleepFocus',
    weeklyFocusId: 'sleep',
    headline: 'A week of short sleep',
    explanation: `You averaged ${summary.avgSleep?.toFixed(1)} hours of sleep, and short sleep can mean eating more. The new week puts rest first.`,
  };
}

function adjustForHunger({ summary }: AdjustmentInputs): Adjustment | null {
  if (!hasHighAverageHunger(summary)) return null;
  return {
    kind: 'fillingMeals',
    weeklyFocusId: 'fillingMeals',
    headline: 'A hungry week',
    explanation: `Your hunger averaged ${summary.avgHunger?.toFixed(1)} out of 5. Nothing gets stricter, and the new week’s meals get more protein and fibre.`,
  };
}

function adjustForLowCapacity({ summary, trainingDaysPerWeek }: AdjustmentInputs): Adjustment | null {
  const hasLowEnergy = hasLowAverageEnergy(summary);
  if (!hasLowEnergy && !hasLowAdherence(summary)) return null;
  const cause = hasLowEnergy
    ? `Your energy averaged ${summary.avgEnergy?.toFixed(1)} out of 5.`
    : describeAdherence(summary);
  return {
    kind: 'reducedWeek',
    weeklyFocusId: 'smallSteps',
    headline: hasLowEnergy ? 'A tiring week' : 'A week with little room',
    explanation: `${cause} The new week asks less: smaller actions${trainingDaysPerWeek > 1 ? ' and one session fewer' : ''}.`,
  };
}

function adjustForSlowLoss({
  plan,
  fourWeekTrend,
  previousFocusId,
  followsMaintenance,
}: AdjustmentInputs): Adjustment | null {
  if (plan.stage === 'maintenance' || followsMaintenance || !fourWeekTrend) return null;
  if (fourWeekTrend.weeklyLossKg >= plan.weeklyTargetKg * SLOW_LOSS_TARGET_SHARE) return null;
  const previousIndex = BEHAVIOUR_FOCUS_IDS.findIndex((focusId) => focusId === previousFocusId);
  const weeklyFocusId = getCyclicElement(BEHAVIOUR_FOCUS_IDS, previousIndex + 1);
  return {
    kind: 'behaviourChange',
    weeklyFocusId,
    headline: 'Time for one small change',
    explanation: `${describeFourWeeks(fourWeekTrend)} At your current pace, four weeks is about ${createWeightPlaceholder(plan.weeklyTargetKg * DIRECTION_WINDOW_WEEKS)} down. That pace stays the same, and the new week is about ${WEEKLY_FOCUSES[weeklyFocusId].subject}.`,
  };
}

function describeUnchangedWeek(plan: Plan, isAboveMaintenanceRange: boolean): { headline: string; advice: string } {
  if (isAboveMaintenanceRange) {
    return {
      headline: 'A little above your range',
      advice: 'You can return to a steady pace from Progress whenever you like.',
    };
  }
  if (plan.stage === 'maintenance') {
    return { headline: 'A week in maintenance', advice: 'The aim now is to hold steady, with plenty to eat.' };
  }
  return { headline: 'A week to build on', advice: 'Keep going as you are.' };
}

function continueUnchanged({ plan, summary, fourWeekTrend, isAboveMaintenanceRange }: AdjustmentInputs): Adjustment {
  const weeklyFocusId = getStageFocusId(plan);
  const isHoldingWeight = plan.stage === 'maintenance' && !isAboveMaintenanceRange;
  const trendSentence = fourWeekTrend && !isHoldingWeight ? `${describeFourWeeks(fourWeekTrend)} ` : '';
  const { headline, advice } = describeUnchangedWeek(plan, isAboveMaintenanceRange);
  return {
    kind: 'keepGoing',
    weeklyFocusId,
    headline,
    explanation: `${trendSentence}${describeAdherence(summary)} ${advice} The new week is about ${WEEKLY_FOCUSES[weeklyFocusId].subject}.`,
  };
}

/** The first rule that applies wins. */
export function selectAdjustment(inputs: AdjustmentInputs): Adjustment {
  return (
    adjustForRapidLoss(inputs) ??
    adjustAfterPlateau(inputs) ??
    adjustForSafetyConcern(inputs) ??
    adjustForShortSleep(inputs) ??
    adjustForHunger(inputs) ??
    adjustForLowCapacity(inputs) ??
    adjustForSlowLoss(inputs) ??
    continueUnchanged(inputs)
  );
}
