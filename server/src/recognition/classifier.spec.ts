import { describe, expect, it } from 'vitest';
import { buildProbabilities } from '../../test/support/builders.js';
import { type PhotoCategory, type Probabilities, selectCategory, type Thresholds } from './classifier.js';

const THRESHOLDS: Thresholds = {
  sweet: 0.8,
  fruit: 0.8,
  addVegetables: 0.8,
  addProtein: 0.8,
  starchHeavy: 0.8,
  balanced: 0.8,
  hasVegetables: 0.8,
};

describe('selectCategory', () => {
  it.each<[PhotoCategory, Partial<Probabilities>]>([
    ['noFood', { isFood: 0.4, isSweet: 1 }],
    ['sweet', { isSweet: 0.9, isSavoury: 0.1, hasVegetables: 0 }],
    ['fruit', { isFruit: 0.9, isSavoury: 0.1, hasVegetables: 0 }],
    ['addVegetables', { hasVegetables: 0.1, hasProtein: 0.1 }],
    ['addProtein', { hasVegetables: 0.9, hasProtein: 0.1 }],
    ['starchHeavy', { isStarchHeavy: 0.9 }],
    ['balanced', { hasVegetables: 0.9, hasProtein: 0.9 }],
    ['hasVegetables', { hasVegetables: 0.9 }],
  ])('returns %s for %o', (expectedCategory, overrides) => {
    expect(selectCategory(buildProbabilities(overrides), THRESHOLDS)).toBe(expectedCategory);
  });

  it('returns general when no confidence reaches its threshold', () => {
    expect(selectCategory(buildProbabilities(), THRESHOLDS)).toBe('general');
  });

  it('returns general when vegetables are absent but isSavoury is uncertain', () => {
    expect(selectCategory(buildProbabilities({ isSavoury: 0.6, hasVegetables: 0 }), THRESHOLDS)).toBe('general');
  });
});
