import type { ActionVariant, DailyAction, Situation } from '@/types/action';
import { BODY_PATTERNS } from '@/types/profile';

import { WEEKLY_FOCUSES } from '../weeklyFocuses';
import { WIND_DOWNS } from '../windDowns';

import { DAILY_ACTIONS } from './index';

const ANIMAL_PROTEIN_PATTERN = /\b(eggs?|omelette|chicken|turkey|fish|tuna|salmon|sardines|cottage cheese|dairy)\b/i;
const PLANT_PROTEIN_PATTERN = /\b(tofu|beans?|lentils?|chickpeas|edamame|soya|hummus|falafel|nuts|peanut butter)\b/i;
const FIBRE_FOOD_PATTERN = /\b(wholemeal|oats|oatcakes?|beans?|lentils?|chickpeas|edamame|broccoli|spinach|banana)\b/i;

/** Replaces each placeholder in `text` with its longest possible value. */
function expandPlaceholders(text: string): string {
  return text
    .replaceAll('{breakfast}', 'your first meal')
    .replaceAll('{lunch}', 'your middle meal')
    .replaceAll('{dinner}', 'your last meal')
    .replace(/\{(wake\+|bed-)\d+\}/g, '10:00 PM');
}

function getVariants(action: DailyAction): ActionVariant[] {
  return [action, action.reducedVariant];
}

function getVariantText(variant: ActionVariant): string {
  return `${variant.title}. ${variant.detail}`;
}

function getBenefits(action: DailyAction): string[] {
  return [action.benefit, action.reducedVariant.benefit].filter((benefit) => benefit !== undefined);
}

function getActionText(action: DailyAction): string {
  return [...getVariants(action).map(getVariantText), ...getBenefits(action)].join('. ');
}

function filterBySituation(situation: Situation): DailyAction[] {
  return DAILY_ACTIONS.filter((action) => action.suits.includes(situation));
}

function filterByText(pattern: RegExp): DailyAction[] {
  return DAILY_ACTIONS.filter((action) => pattern.test(getActionText(action)));
}

function filterNotExcluded(actions: DailyAction[], situation: Situation): DailyAction[] {
  return actions.filter((action) => !action.excludedBy?.includes(situation));
}

const variants = DAILY_ACTIONS.flatMap(getVariants);
const benefits = DAILY_ACTIONS.flatMap(getBenefits);

describe('DAILY_ACTIONS structure', () => {
  it('has unique ids', () => {
    const ids = DAILY_ACTIONS.map((action) => action.id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(DAILY_ACTIONS.filter((action) => !/^[a-z]+(-[a-z]+)*$/.test(action.id))).toEqual([]);
  });

  it('has unique titles across all variants', () => {
    const titles = variants.map((variant) => variant.title);

    expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
  });

  it('has durations of at least 1 minute', () => {
    expect(variants.filter((variant) => variant.durationMinutes < 1)).toEqual([]);
  });

  it('limits reducedVariant to 5 minutes', () => {
    expect(DAILY_ACTIONS.filter((action) => action.reducedVariant.durationMinutes > 5)).toEqual([]);
  });

  it('makes reducedVariant shorter than the full variant', () => {
    expect(DAILY_ACTIONS.filter((action) => action.reducedVariant.durationMinutes >= action.durationMinutes)).toEqual(
      [],
    );
  });

  it('states the timer duration in every walk variant', () => {
    const walkVariants = DAILY_ACTIONS.filter((action) => action.type === 'walk').flatMap(getVariants);

    for (const variant of walkVariants) {
      expect(getVariantText(variant)).toMatch(new RegExp(`\\b${variant.durationMinutes}[ -](\\w+ )?minute`));
    }
  });

  it('matches the duration of the routine that windDownId references', () => {
    const mismatchedActions = DAILY_ACTIONS.filter(
      (action) => action.windDownId && action.durationMinutes !== WIND_DOWNS[action.windDownId].durationMinutes,
    );

    expect(mismatchedActions).toEqual([]);
  });

  it('lists a situation for every situational action', () => {
    expect(DAILY_ACTIONS.filter((action) => action.isSituational && action.suits.length === 0)).toEqual([]);
  });

  it('keeps suits and excludedBy disjoint', () => {
    const conflictingActions = DAILY_ACTIONS.filter((action) =>
      action.suits.some((situation) => action.excludedBy?.includes(situation)),
    );

    expect(conflictingActions).toEqual([]);
  });
});

describe('DAILY_ACTIONS text', () => {
  it.each([
    ['title', 34],
    ['detail', 48],
  ] as const)('limits %s to %i characters after substitution', (field, maxLength) => {
    const texts = variants.map((variant) => expandPlaceholders(variant[field]));

    expect(texts.filter((text) => text.length > maxLength)).toEqual([]);
  });

  it('limits the detail of habit actions to 35 characters after substitution', () => {
    const habitActionIds = Object.values(WEEKLY_FOCUSES).map((focus) => focus.habitActionId);
    const habitVariants = DAILY_ACTIONS.filter((action) => habitActionIds.includes(action.id)).flatMap(getVariants);

    expect(habitVariants.filter((variant) => expandPlaceholders(variant.detail).length > 35)).toEqual([]);
  });

  it('has no full stop in detail', () => {
    expect(variants.filter((variant) => variant.detail.includes('.'))).toEqual([]);
  });

  it('writes benefit as a lower-case clause of at most 70 characters', () => {
    expect(benefits.filter((benefit) => !/^[^A-Z.]{1,70}$/.test(expandPlaceholders(benefit)))).toEqual([]);
  });

  it('has no "and" in benefit', () => {
    expect(benefits.filter((benefit) => /\band\b/.test(benefit))).toEqual([]);
  });

  it('sets reducedVariant.benefit only when it differs from benefit', () => {
    expect(DAILY_ACTIONS.filter((action) => action.reducedVariant.benefit === action.benefit)).toEqual([]);
  });

  it.each([
    ['unsupported placeholder', /[{}]/],
    ['literal meal name', /breakfast|lunch|dinner|supper/i],
  ])('has no %s after substitution', (_description, pattern) => {
    expect(DAILY_ACTIONS.filter((action) => pattern.test(expandPlaceholders(getActionText(action))))).toEqual([]);
  });

  it.each([
    ['forbidden word', /\b(streak|missed|failed|behind|catch up|cheat|burn off|should|must|(good|bad) foods?)\b/i],
    ['calorie reference', /calorie|kcal/i],
    ['strength exercise', /squat|push-up|press-up|lunge|plank|strength/i],
    ['ASCII quotation mark', /['"]/],
    ['literal clock time', /\d:\d\d|\d ?[ap]m\b/i],
    ['determiner before a meal placeholder', /(\b(a|an|the|your|one|each)|’s) \{(breakfast|lunch|dinner)\}/i],
  ])('has no %s', (_description, pattern) => {
    expect(filterByText(pattern)).toEqual([]);
  });

  it('names a plant option with every animal protein', () => {
    const proteinTexts = variants.map(getVariantText).filter((text) => ANIMAL_PROTEIN_PATTERN.test(text));

    expect(proteinTexts.filter((text) => !PLANT_PROTEIN_PATTERN.test(text))).toEqual([]);
  });
});

describe('DAILY_ACTIONS situations', () => {
  it.each<[number, Situation]>([
    [12, 'hunger'],
    [8, 'poorSleep'],
    [12, 'travel'],
    [4, 'period'],
    [5, 'premenstrual'],
    [7, 'rapidLoss'],
    [12, 'levelTrend'],
    [5, 'nightShift'],
  ])('has at least %i actions for %s', (minCount, situation) => {
    expect(filterBySituation(situation).length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(BODY_PATTERNS)('has at least 4 actions for %s', (bodyPattern) => {
    expect(filterBySituation(bodyPattern).length).toBeGreaterThanOrEqual(4);
  });

  it.each(BODY_PATTERNS)('has at least 2 situational actions for %s', (bodyPattern) => {
    expect(filterBySituation(bodyPattern).filter((action) => action.isSituational).length).toBeGreaterThanOrEqual(2);
  });

  it.each<Situation>(['restart', 'period', 'rapidLoss', 'nightShift'])('marks %s actions situational', (situation) => {
    expect(filterBySituation(situation).filter((action) => !action.isSituational)).toEqual([]);
  });

  it.each<[number, Situation]>([
    [9, 'restart'],
    [5, 'hunger'],
  ])('allows at least %i %s actions during travel', (minCount, situation) => {
    expect(filterNotExcluded(filterBySituation(situation), 'travel').length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(['meal', 'walk', 'winddown'])('has 4 restart actions of type %s', (type) => {
    expect(filterBySituation('restart').filter((action) => action.type === type)).toHaveLength(4);
  });

  it('lists no other situation on restart actions', () => {
    expect(filterBySituation('restart').filter((action) => action.suits.length > 1)).toEqual([]);
  });

  it('limits restart actions to 5 minutes', () => {
    expect(filterBySituation('restart').filter((action) => action.durationMinutes > 5)).toEqual([]);
  });

  it('has at least 14 recovery walks and wind-downs', () => {
    expect(filterBySituation('recovery').filter((action) => action.type !== 'meal').length).toBeGreaterThanOrEqual(14);
  });

  it('has at least 8 recovery walks of at most 15 minutes', () => {
    const walks = filterBySituation('recovery').filter((action) => action.type === 'walk');

    expect(walks.filter((action) => action.durationMinutes <= 15).length).toBeGreaterThanOrEqual(8);
  });

  it('sets windDownId on every recovery wind-down', () => {
    const windDowns = filterBySituation('recovery').filter((action) => action.type === 'winddown');

    expect(windDowns.filter((action) => !action.windDownId)).toEqual([]);
  });

  it.each<Situation>(['poorSleep', 'recovery'])('has no time placeholder in %s wind-downs', (situation) => {
    const windDowns = filterBySituation(situation).filter((action) => action.type === 'winddown');

    expect(windDowns.filter((action) => /\{(wake|bed)/.test(getActionText(action)))).toEqual([]);
  });

  it('limits hunger actions to meals with a specific occasion', () => {
    const hungerActions = filterBySituation('hunger');

    expect(hungerActions.filter((action) => action.type !== 'meal' || action.occasion === 'anyTime')).toEqual([]);
  });

  it.each([
    ['protein', PLANT_PROTEIN_PATTERN],
    ['fibre', FIBRE_FOOD_PATTERN],
  ])('names a %s food in every hunger variant', (_nutrient, pattern) => {
    const texts = filterBySituation('hunger').flatMap(getVariants).map(getVariantText);

    expect(texts.filter((text) => !pattern.test(text))).toEqual([]);
  });
});

describe('DAILY_ACTIONS exclusions', () => {
  it.each<[Situation, RegExp]>([
    ['nightShift', /\b(tonight|morning|afternoon|evening)\b/i],
    ['travel', /\b(fridge|freezer|cupboard|kitchen|pan)\b/i],
    ['sensitiveKnees', /\b(stairs|hill|slope)\b/i],
    ['rapidLoss', /\b(smaller plate|spoonful less|less oil|less sweet)\b/i],
  ])('lists %s in excludedBy when the text matches %s', (situation, pattern) => {
    expect(filterNotExcluded(filterByText(pattern), situation)).toEqual([]);
  });

  it.each<Situation>(['recovery', 'period'])('excludes brisk or long walks during %s', (situation) => {
    const strenuousWalks = DAILY_ACTIONS.filter(
      (action) => action.type === 'walk' && (action.durationMinutes > 20 || /brisk|quick /i.test(action.title)),
    );

    expect(filterNotExcluded(strenuousWalks, situation)).toEqual([]);
  });

  const portionReductionActions = DAILY_ACTIONS.filter((action) => action.excludedBy?.includes('rapidLoss'));

  it('excludes portion reductions during hunger', () => {
    expect(filterNotExcluded(portionReductionActions, 'hunger')).toEqual([]);
  });

  it('omits portion reductions from adaptation', () => {
    expect(portionReductionActions.filter((action) => action.stages.includes('adaptation'))).toEqual([]);
  });
});

describe('DAILY_ACTIONS stages', () => {
  const adaptationActions = DAILY_ACTIONS.filter((action) => action.stages.includes('adaptation'));

  it('has at least 45 non-situational adaptation actions', () => {
    expect(adaptationActions.filter((action) => !action.isSituational).length).toBeGreaterThanOrEqual(45);
  });

  it('limits adaptation actions to 15 minutes', () => {
    expect(adaptationActions.filter((action) => action.durationMinutes > 15)).toEqual([]);
  });

  it('has no weight-loss wording in maintenance actions', () => {
    const weightLossActions = filterByText(/\b(lose|losing|loss|deficit|ease the pace)\b/i);

    expect(weightLossActions.filter((action) => action.stages.includes('maintenance'))).toEqual([]);
  });
});
