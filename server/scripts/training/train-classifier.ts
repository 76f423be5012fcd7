import { type Classifier, predictProbabilities } from '../../src/recognition/classifier.js';
import type { Example } from '../dataset/examples.js';
import { splitBySource } from '../dataset/folds.js';
import { fitHeads } from './heads.js';
import { type ScoredMeal, selectThresholds } from './thresholds.js';

/** Fits the heads on all examples, and selects the thresholds on their leave-one-source-out predictions. */
export function trainClassifier(examples: Example[]): Classifier {
  return { thresholds: selectThresholds(scoreHeldOutMeals(examples)), heads: fitHeads(examples) };
}

function scoreHeldOutMeals(examples: Example[]): ScoredMeal[] {
  return splitBySource(examples).flatMap(({ trainingExamples, heldOutExamples }) => {
    const heads = fitHeads(trainingExamples);
    return heldOutExamples
      .filter(({ labels }) => labels.isFood)
      .map(({ labels, features }) => ({ labels, probabilities: predictProbabilities(heads, features) }));
  });
}
