import { BODY_PATTERN_LABELS } from '@/constants/labels';
import type { DailyAction, Situation } from '@/types/action';
import type { LocalDate } from '@/types/calendar';
import { BODY_PATTERNS } from '@/types/profile';
import { getCyclicElement } from '@/utils/collections';
import { formatWeekday } from '@/utils/dateFormat';
import { hashText } from '@/utils/hash';

import { hasLowEnergy, hasShortSleep } from '../checkIn';

import { findSuitedSituation, PERSISTENT_SITUATIONS, TEMPORARY_SITUATIONS } from './actionSelection';
import type { DayContext, PlannedSession } from './dayContext';
import { getPrioritySize } from './prioritySize';

const HOUR_WORDS: Record<number, string> = { 2: 'two', 3: 'three', 4: 'four', 5: 'five' };

const SITUATION_CAUSES: Partial<Record<Situation, string>> = {
  travel: 'You’re travelling today',
  rapidLoss: 'Your trend is falling quickly',
  period: 'You’re on your period',
  premenstrual: 'Appetite can rise before your period',
  levelTrend: 'Your trend hasn’t been falling lately',
  nightShift: 'Your day runs through the night',
  eveningHunger: 'You mentioned evening hunger',
  stressEating: 'You mentioned stress eating',
  differentWeekends: 'Your weekends run differently',
  cycleBloating: 'You mentioned cycle bloating',
  nightWaking: 'You mentioned night waking',
  perimenopause: 'You mentioned perimenopause',
  sensitiveKnees: 'You mentioned sensitive knees',
};

const WORKOUT_BENEFITS = [
  'regular sessions keep the strength you’ve built',
  'stronger muscles make stairs and shopping feel lighter',
  'even the first exercise alone counts',
  'an easy pace with good form is all it asks',
];

const LOSS_WORKOUT_BENEFIT = 'strength work helps you keep muscle as you lose weight';

const WEIGH_IN_BENEFITS = [
  'no single number is a verdict',
  'one reading moves it only a little',
  'a similar time of day keeps readings comparable',
  'your plan fits better with one',
  'once or twice a week is plenty',
];

/** Rotates through phrases by date, so that a priority that recurs does not always read the same. */
function selectPhrase(phrases: readonly string[], date: LocalDate): string {
  return getCyclicElement(phrases, hashText(date));
}

function getBenefit(action: DailyAction, context: DayContext): string {
  const isReduced = getPrioritySize(action, context) !== 'full';
  return isReduced ? (action.reducedVariant.benefit ?? action.benefit) : action.benefit;
}

function describeShortSleep(sleepHours: number): string {
  const hourWord = HOUR_WORDS[Math.floor(sleepHours)];
  if (hourWord === undefined) return 'You hardly slept';
  return `You slept ${hourWord}${sleepHours % 1 >= 0.5 ? ' and a half' : ''} hours`;
}

function describeRecoveryCause({ answers }: DayContext): string {
  if (!hasShortSleep(answers)) return 'Your energy is low';
  return describeShortSleep(answers.sleepHours) + (hasLowEnergy(answers) ? ' and energy is low' : '');
}

/** Returns a closing clause that names the body pattern that action was preferred for, or an empty string. */
function describeBodyPattern(action: DailyAction, context: DayContext): string {
  const bodyPattern = BODY_PATTERNS.find((candidate) => findSuitedSituation(action, context, [candidate]));
  return bodyPattern ? `, with ${BODY_PATTERN_LABELS[bodyPattern].name.toLowerCase()} in mind` : '';
}

export function explainRestart(action: DailyAction, context: DayContext): string {
  if (context.situations.includes('recovery')) {
    return `${describeRecoveryCause(context)}, so you’re easing in with one gentle step.`;
  }
  return `Your plan is ready when you are, and ${getBenefit(action, context)}.`;
}

export function explainRecovery(action: DailyAction, context: DayContext): string {
  const { sessionMovedToDate } = context;
  const sessionClause = sessionMovedToDate ? `your session moves to ${formatWeekday(sessionMovedToDate)} and ` : '';
  const effect = action.type === 'walk' ? 'easy movement is plenty' : 'rest comes first';
  return `${describeRecoveryCause(context)}, so ${sessionClause}${effect}${describeBodyPattern(action, context)}.`;
}

export function explainHunger(action: DailyAction, context: DayContext): string {
  const bodyPatternClause = describeBodyPattern(action, context);
  const effect = bodyPatternClause ? `so food comes first${bodyPatternClause}` : `and ${getBenefit(action, context)}`;
  return `You’re hungrier than usual today, ${effect}.`;
}

export function explainWorkout(session: PlannedSession, { date, stage, situations, isBusy }: DayContext): string {
  if (isBusy) return 'Your day is busy, so the session is cut to its essentials.';
  if (situations.includes('travel')) return 'You’re travelling today, so this session needs no equipment.';
  if (situations.includes('period')) {
    return 'You’re on your period, so there’s one set fewer and more rest, if you’d like it.';
  }
  if (session.movedFromDate)
    return `You needed rest on ${formatWeekday(session.movedFromDate)}, so this session moved to today.`;

  const cause = `${formatWeekday(date)} is a training day`;
  if (situations.includes('sensitiveKnees')) return `${cause}, and every move is chosen for sensitive knees.`;
  if (situations.includes('perimenopause')) return `${cause}, and muscle is worth looking after in perimenopause.`;
  if (stage === 'adaptation') return `${cause}, and these first sessions are for learning the moves.`;
  const benefits = stage === 'maintenance' ? WORKOUT_BENEFITS : [LOSS_WORKOUT_BENEFIT, ...WORKOUT_BENEFITS];
  return `${cause}, and ${selectPhrase(benefits, date)}.`;
}

export function explainWeighIn({ date }: DayContext): string {
  return `Your trend is ready for a fresh point, and ${selectPhrase(WEIGH_IN_BENEFITS, date)}.`;
}

export function explainFocusAction(action: DailyAction, context: DayContext): string {
  const situation = findSuitedSituation(action, context, [...TEMPORARY_SITUATIONS, ...PERSISTENT_SITUATIONS]);
  const focusCause = context.weeklyFocus.actionIds.includes(action.id)
    ? `This week is about ${context.weeklyFocus.subject}`
    : 'Today has room for something different';
  return `${situation ? SITUATION_CAUSES[situation] : focusCause}, and ${getBenefit(action, context)}.`;
}
