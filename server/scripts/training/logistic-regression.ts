import { type LogisticModel, predictProbability } from '../../src/recognition/logistic-model.js';
import { shuffleIndices } from './shuffle.js';
import { fitStandardisation, standardiseRow, unstandardiseModel } from './standardisation.js';

const INVERSE_REGULARISATION_STRENGTH = 0.003;
/** The bias is regularised this many times more weakly than a weight. */
const BIAS_SCALE = 100;
const MAX_SIGMOID_SLOPE = 0.25;
const STEP_TOLERANCE = 0.001;
const MAX_EPOCH_COUNT = 1000;

export interface Sample {
  features: Float32Array;
  isPositive: boolean;
}

/** Fits an L2-regularised logistic regression with balanced class weights. */
export function fitLogisticRegression(samples: Sample[]): LogisticModel {
  const positiveCount = samples.filter((sample) => sample.isPositive).length;
  if (positiveCount === 0 || positiveCount === samples.length) {
    throw new Error(`${positiveCount} of ${samples.length} samples are positive; expected both classes`);
  }
  const standardisation = fitStandardisation(samples.map((sample) => sample.features));
  const standardisedSamples = samples.map(({ features, isPositive }) => ({
    features: standardiseRow(features, standardisation),
    isPositive,
  }));
  const model = runDualCoordinateAscent(standardisedSamples, positiveCount / samples.length);
  return unstandardiseModel(model, standardisation);
}

/**
 * The weights are the sum of cost * dualVariable * features over the samples, and at the optimum each dual variable
 * equals its sample's residual. Each step moves one dual variable towards that residual without overshooting it.
 */
function runDualCoordinateAscent(samples: Sample[], positiveFraction: number): LogisticModel {
  const model: LogisticModel = { weights: Array.from(samples[0].features, () => 0), bias: 0 };
  const dualVariables = new Float64Array(samples.length);
  const squaredNorms = samples.map(({ features }) => features.reduce((sum, value) => sum + value * value, BIAS_SCALE));

  for (let epoch = 1; epoch <= MAX_EPOCH_COUNT; epoch++) {
    let maxStep = 0;
    // A fixed order converges far more slowly than a new permutation in each epoch.
    for (const sampleIndex of shuffleIndices(samples.length, epoch)) {
      const { features, isPositive } = samples[sampleIndex];
      const classFraction = isPositive ? positiveFraction : 1 - positiveFraction;
      const cost = INVERSE_REGULARISATION_STRENGTH / (2 * classFraction);
      const residual = Number(isPositive) - predictProbability(model, features);
      const step = (residual - dualVariables[sampleIndex]) / (1 + MAX_SIGMOID_SLOPE * cost * squaredNorms[sampleIndex]);

      maxStep = Math.max(maxStep, Math.abs(step));
      dualVariables[sampleIndex] += step;
      model.bias += cost * step * BIAS_SCALE;
      for (let index = 0; index < features.length; index++) {
        model.weights[index] += cost * step * features[index];
      }
    }
    if (maxStep < STEP_TOLERANCE) {
      return model;
    }
  }
  throw new Error(`Logistic regression did not converge in ${MAX_EPOCH_COUNT} epochs`);
}
