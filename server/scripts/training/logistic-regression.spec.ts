import { describe, expect, it } from 'vitest';
import { predictProbability } from '../../src/recognition/logistic-model.js';
import { fitLogisticRegression, type Sample } from './logistic-regression.js';

/** One sample in five is positive. Feature 0 is 110 for a positive and 100 otherwise; feature 1 is constant. */
const SAMPLES: Sample[] = Array.from({ length: 5000 }, (_, index) => {
  const isPositive = index % 5 === 0;
  return { features: Float32Array.of(isPositive ? 110 : 100, 7), isPositive };
});

describe('fitLogisticRegression', () => {
  it('separates the classes on unstandardised features', () => {
    const model = fitLogisticRegression(SAMPLES);

    expect(predictProbability(model, [110, 7])).toBeGreaterThan(0.8);
    expect(predictProbability(model, [100, 7])).toBeLessThan(0.2);
  });

  it('puts the decision boundary midway between imbalanced classes', () => {
    expect(predictProbability(fitLogisticRegression(SAMPLES), [105, 7])).toBeCloseTo(0.5, 1);
  });

  it('converges to the same model for any sample order', () => {
    const overlappingSamples = SAMPLES.map(({ isPositive }, index) => ({
      features: Float32Array.of(Math.sin(index) + Number(isPositive)),
      isPositive,
    }));
    const sortedSamples = overlappingSamples.toSorted((left, right) => left.features[0] - right.features[0]);

    const expectedProbability = predictProbability(fitLogisticRegression(overlappingSamples), [0.5]);

    expect(predictProbability(fitLogisticRegression(sortedSamples), [0.5])).toBeCloseTo(expectedProbability, 2);
  });

  it('throws when a class has no samples', () => {
    expect(() => fitLogisticRegression(SAMPLES.filter((sample) => sample.isPositive))).toThrow('expected both classes');
  });
});
