export interface LogisticModel {
  weights: number[];
  bias: number;
}

export function predictProbability({ weights, bias }: LogisticModel, features: ArrayLike<number>): number {
  if (features.length !== weights.length) {
    throw new Error(`features has length ${features.length}; expected ${weights.length}`);
  }
  let logit = bias;
  for (let index = 0; index < weights.length; index++) {
    logit += weights[index] * features[index];
  }
  return 1 / (1 + Math.exp(-logit));
}
