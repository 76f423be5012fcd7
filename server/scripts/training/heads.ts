import type { Heads } from '../../src/recognition/classifier.js';
import type { LogisticModel } from '../../src/recognition/logistic-model.js';
import type { Example } from '../dataset/examples.js';
import { fitLogisticRegression } from './logistic-regression.js';

type FeatureName = 'detectorLogits' | 'embedding';

export function fitHeads(examples: Example[]): Heads {
  // The last three heads are conditional on isSavoury, so desserts and fruit are excluded from their training.
  const savouryExamples = examples.filter(({ labels }) => labels.isSavoury !== false);
  return {
    isFood: fitHead(examples, 'isFood', 'detectorLogits'),
    isSweet: fitHead(examples, 'isSweet', 'embedding'),
    isFruit: fitHead(examples, 'isFruit', 'embedding'),
    isSavoury: fitHead(examples, 'isSavoury', 'embedding'),
    hasVegetables: fitHead(savouryExamples, 'hasVegetables', 'embedding'),
    hasProtein: fitHead(savouryExamples, 'hasProtein', 'embedding'),
    isStarchHeavy: fitHead(savouryExamples, 'isStarchHeavy', 'embedding'),
  };
}

function fitHead(examples: Example[], labelName: keyof Heads, featureName: FeatureName): LogisticModel {
  const samples = examples
    .filter(({ labels }) => labels[labelName] !== undefined)
    .map(({ labels, features }) => ({ features: features[featureName], isPositive: labels[labelName] === true }));
  return fitLogisticRegression(samples);
}
