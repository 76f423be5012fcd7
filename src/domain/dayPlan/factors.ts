import { BODY_PATTERN_LABELS } from '@/constants/labels';
import type { Situation } from '@/types/action';
import type { PlanFactor } from '@/types/dayPlan';
import { formatCount } from '@/utils/text';

import { hasLowEnergy, hasShortSleep } from '../checkIn';

import type { DayContext } from './dayContext';

const SITUATION_FACTORS: Partial<Record<Situation, PlanFactor>> = {
  restart: { kind: 'schedule', input: 'A fresh start', effect: 'One small step, with your targets unchanged' },
  hunger: { kind: 'hunger', input: 'High hunger', effect: 'Adds a meal with protein and fibre' },
  poorSleep: { kind: 'sleep', input: 'Restless sleep', effect: 'Favours a wind-down, where there’s room' },
  travel: { kind: 'schedule', input: 'A travel day', effect: 'Nothing that needs your kitchen or equipment' },
  period: { kind: 'cycle', input: 'Your period', effect: 'Gentler movement, for comfort' },
  premenstrual: { kind: 'cycle', input: 'Your period may be due soon', effect: 'Favours filling snacks' },
  rapidLoss: { kind: 'trend', input: 'A quickly falling trend', effect: 'Favours eating enough' },
  levelTrend: { kind: 'trend', input: 'Your four-week trend', effect: 'Favours portions and walking' },
};

function listCheckInFactors({ checkIn, isBusy }: DayContext): PlanFactor[] {
  if (!checkIn) return [{ kind: 'checkIn', input: 'No check-in yet', effect: 'Planned as an ordinary day' }];

  const factors: PlanFactor[] = [
    {
      kind: 'sleep',
      input: `${formatCount(checkIn.sleepHours, 'hour')} of sleep`,
      effect: hasShortSleep(checkIn) ? 'Makes today a recovery day' : 'Enough for an ordinary day',
    },
  ];
  if (hasLowEnergy(checkIn)) factors.push({ kind: 'energy', input: 'Low energy', effect: 'Keeps movement easy' });
  if (isBusy) factors.push({ kind: 'schedule', input: 'A busy day', effect: 'Ten minutes at most, and one extra' });
  return factors;
}

/** Lists the inputs that shaped the day, for the "Why this?" explanation. */
export function listPlanFactors(context: DayContext): PlanFactor[] {
  const { situations, profile, weeklyFocus } = context;
  const bodyPatternFactors = profile.bodyPatterns
    .filter((bodyPattern) => situations.includes(bodyPattern))
    .map((bodyPattern): PlanFactor => {
      const { name, effect } = BODY_PATTERN_LABELS[bodyPattern];
      return { kind: 'bodyPattern', input: name, effect };
    });
  return [
    ...listCheckInFactors(context),
    ...situations.flatMap((situation) => SITUATION_FACTORS[situation] ?? []),
    ...bodyPatternFactors,
    { kind: 'weeklyFocus', input: `This week: ${weeklyFocus.subject}`, effect: weeklyFocus.summary },
  ];
}
