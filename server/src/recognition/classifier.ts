import {
  SPECIFIC_CATEGORIES,
  type SpecificCategory,
  type SuggestionCategory,
} from '../suggestions/suggestion-category.js';
import type { PhotoFeatures } from './features.js';
import { type LogisticModel, predictProbability } from './logistic-model.js';
import { type MealAttribute, PREMISES } from './premises.js';

const FOOD_THRESHOLD = 0.5;

export type Heads = Record<'isFood' | MealAttribute, LogisticModel>;
export type Probabilities = Record<keyof Heads, number>;
export type Thresholds = Record<SpecificCategory, number>;
export type PhotoCategory = SuggestionCategory | 'noFood';

export interface Classifier {
  thresholds: Thresholds;
  heads: Heads;
}

export function classifyFeatures({ heads, thresholds }: Classifier, features: PhotoFeatures): PhotoCategory {
  return features.isBlank ? 'noFood' : selectCategory(predictProbabilities(heads, features), thresholds);
}

export function predictProbabilities(heads: Heads, { detectorLogits, embedding }: PhotoFeatures): Probabilities {
  return {
    isFood: predictProbability(heads.isFood, detectorLogits),
    isSweet: predictProbability(heads.isSweet, embedding),
    isFruit: predictProbability(heads.isFruit, embedding),
    isSavoury: predictProbability(heads.isSavoury, embedding),
    hasVegetables: predictProbability(heads.hasVegetables, embedding),
    hasProtein: predictProbability(heads.hasProtein, embedding),
    isStarchHeavy: predictProbability(heads.isStarchHeavy, embedding),
  };
}

/** Returns noFood, else the first specific category whose confidence reaches its threshold, else general. */
export function selectCategory(probabilities: Probabilities, thresholds: Thresholds): PhotoCategory {
  if (probabilities.isFood < FOOD_THRESHOLD) {
    return 'noFood';
  }
  const specificCategory = SPECIFIC_CATEGORIES.find(
    (category) => computeConfidence(category, probabilities) >= thresholds[category],
  );
  return specificCategory ?? 'general';
}

/** Multiplies the probabilities of the conditions in the premise of category. */
export function computeConfidence(category: SpecificCategory, probabilities: Probabilities): number {
  const { present, absent } = PREMISES[category];
  const factors = [
    ...present.map((attribute) => probabilities[attribute]),
    ...absent.map((attribute) => 1 - probabilities[attribute]),
  ];
  return factors.reduce((product, factor) => product * factor, 1);
}
