import type { Probabilities } from '../../src/recognition/classifier.js';

/** Defaults to a photo that is certainly savoury food, with every other attribute uncertain. */
export function buildProbabilities(overrides: Partial<Probabilities> = {}): Probabilities {
  return {
    isFood: 1,
    isSweet: 0,
    isFruit: 0,
    isSavoury: 1,
    hasVegetables: 0.5,
    hasProtein: 0.5,
    isStarchHeavy: 0.5,
    ...overrides,
  };
}
