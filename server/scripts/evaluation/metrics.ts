import type { PhotoCategory } from '../../src/recognition/classifier.js';
import type { LabelledPhoto } from '../dataset/labels.js';
import { verifyPremise } from './verdict.js';

export interface Prediction extends Pick<LabelledPhoto, 'source' | 'labels'> {
  category: PhotoCategory;
}

interface Ratio {
  count: number;
  total: number;
}

export interface Metrics {
  foodAccepted: Ratio;
  nonFoodRejected: Ratio;
  /** Meals that get a specific suggestion, out of all meals, rejected ones included. */
  coverage: Ratio;
  /** Correct specific suggestions, out of those that the labels can verify. */
  precision: Ratio;
  /** Correct specific suggestions, counting every unverifiable one as incorrect. */
  precisionLowerBound: Ratio;
}

export function computeMetrics(predictions: Prediction[]): Metrics {
  const meals = predictions.filter(({ labels }) => labels.isFood === true);
  const nonMeals = predictions.filter(({ labels }) => labels.isFood === false);
  const verdicts = meals.flatMap(({ category, labels }) =>
    category === 'noFood' || category === 'general' ? [] : [verifyPremise(category, labels)],
  );
  const verifiedVerdicts = verdicts.filter((verdict) => verdict !== 'unverifiable');

  return {
    foodAccepted: computeRatio(meals, ({ category }) => category !== 'noFood'),
    nonFoodRejected: computeRatio(nonMeals, ({ category }) => category === 'noFood'),
    coverage: { count: verdicts.length, total: meals.length },
    precision: computeRatio(verifiedVerdicts, (verdict) => verdict === 'correct'),
    precisionLowerBound: computeRatio(verdicts, (verdict) => verdict === 'correct'),
  };
}

export function formatMetrics(metrics: Metrics): Record<string, string> {
  return Object.fromEntries(Object.entries(metrics).map(([name, ratio]) => [name, formatRatio(ratio)]));
}

function computeRatio<Item>(items: Item[], predicate: (item: Item) => boolean): Ratio {
  return { count: items.filter(predicate).length, total: items.length };
}

function formatRatio({ count, total }: Ratio): string {
  return total === 0 ? '-' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}
