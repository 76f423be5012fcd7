import { classifyFeatures } from '../../src/recognition/classifier.js';
import type { Example } from '../dataset/examples.js';
import { splitBySource } from '../dataset/folds.js';
import { trainClassifier } from '../training/train-classifier.js';
import type { Prediction } from './metrics.js';

/** Classifies each example with heads and thresholds that were both fitted without its source. */
export function predictHeldOutSources(examples: Example[]): Prediction[] {
  return splitBySource(examples).flatMap(({ source, trainingExamples, heldOutExamples }) => {
    const classifier = trainClassifier(trainingExamples);
    return heldOutExamples.map(({ labels, features }) => ({
      source,
      labels,
      category: classifyFeatures(classifier, features),
    }));
  });
}
