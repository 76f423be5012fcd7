import type { LogisticModel } from '../../src/recognition/logistic-model.js';

/** Keeps the scale of a constant feature above zero. */
const SCALE_EPSILON = 0.001;

interface Standardisation {
  means: Float64Array;
  scales: Float64Array;
}

export function fitStandardisation(rows: Float32Array[]): Standardisation {
  const featureCount = rows[0].length;
  const means = new Float64Array(featureCount);
  const meanSquares = new Float64Array(featureCount);
  for (const row of rows) {
    for (let index = 0; index < featureCount; index++) {
      means[index] += row[index] / rows.length;
      meanSquares[index] += (row[index] * row[index]) / rows.length;
    }
  }
  const variances = meanSquares.map((meanSquare, index) => Math.max(0, meanSquare - means[index] ** 2));
  return { means, scales: variances.map((variance) => Math.sqrt(variance) + SCALE_EPSILON) };
}

export function standardiseRow(row: Float32Array, { means, scales }: Standardisation): Float32Array {
  return row.map((value, index) => (value - means[index]) / scales[index]);
}

/** Converts a model of standardised features into the equivalent model of raw features. */
export function unstandardiseModel(model: LogisticModel, { means, scales }: Standardisation): LogisticModel {
  const weights = model.weights.map((weight, index) => weight / scales[index]);
  const meanLogit = weights.reduce((sum, weight, index) => sum + weight * means[index], 0);
  return { weights, bias: model.bias - meanLogit };
}
