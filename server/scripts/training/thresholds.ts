import { computeConfidence, type Probabilities, type Thresholds } from '../../src/recognition/classifier.js';
import { SPECIFIC_CATEGORIES, type SpecificCategory } from '../../src/suggestions/suggestion-category.js';
import type { Labels } from '../dataset/labels.js';
import { verifyPremise } from '../evaluation/verdict.js';

/** The product's target is 0.8. The margin allows for the drop on photos from a new source. */
const TARGET_PRECISION = 0.85;
const CANDIDATE_THRESHOLDS = [0.5, 0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85];
const FALLBACK_THRESHOLD = 0.9;

export interface ScoredMeal {
  labels: Labels;
  probabilities: Probabilities;
}

/** Selects each category's lowest threshold that reaches TARGET_PRECISION on meals that match no earlier category. */
export function selectThresholds(meals: ScoredMeal[]): Thresholds {
  const thresholds = {} as Thresholds;
  let remainingMeals = meals;
  for (const category of SPECIFIC_CATEGORIES) {
    const threshold = selectThreshold(category, remainingMeals);
    thresholds[category] = threshold;
    remainingMeals = remainingMeals.filter((meal) => computeConfidence(category, meal.probabilities) < threshold);
  }
  return thresholds;
}

function selectThreshold(category: SpecificCategory, meals: ScoredMeal[]): number {
  const lowestThreshold = CANDIDATE_THRESHOLDS.find(
    (threshold) => computePrecision(category, threshold, meals) >= TARGET_PRECISION,
  );
  return lowestThreshold ?? FALLBACK_THRESHOLD;
}

function computePrecision(category: SpecificCategory, threshold: number, meals: ScoredMeal[]): number {
  const verdicts = meals
    .filter((meal) => computeConfidence(category, meal.probabilities) >= threshold)
    .map((meal) => verifyPremise(category, meal.labels))
    .filter((verdict) => verdict !== 'unverifiable');
  const correctCount = verdicts.filter((verdict) => verdict === 'correct').length;
  return verdicts.length === 0 ? 0 : correctCount / verdicts.length;
}
