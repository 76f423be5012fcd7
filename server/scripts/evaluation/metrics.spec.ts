import { describe, expect, it } from 'vitest';
import { computeMetrics } from './metrics.js';

describe('computeMetrics', () => {
  const metrics = computeMetrics([
    { source: 'a', category: 'sweet', labels: { isFood: true, isSweet: true } },
    { source: 'a', category: 'sweet', labels: { isFood: true, isSweet: false } },
    { source: 'a', category: 'sweet', labels: { isFood: true } },
    { source: 'a', category: 'general', labels: { isFood: true } },
    { source: 'a', category: 'noFood', labels: { isFood: true } },
    { source: 'a', category: 'noFood', labels: { isFood: false } },
    { source: 'a', category: 'fruit', labels: { isFood: false } },
  ]);

  it('counts a general suggestion as accepted food', () => {
    expect(metrics.foodAccepted).toEqual({ count: 4, total: 5 });
  });

  it('counts only non-food photos in nonFoodRejected', () => {
    expect(metrics.nonFoodRejected).toEqual({ count: 1, total: 2 });
  });

  it('includes rejected meals in the total of coverage', () => {
    expect(metrics.coverage).toEqual({ count: 3, total: 5 });
  });

  it('excludes unverifiable suggestions from precision', () => {
    expect(metrics.precision).toEqual({ count: 1, total: 2 });
  });

  it('includes unverifiable suggestions in the total of precisionLowerBound', () => {
    expect(metrics.precisionLowerBound).toEqual({ count: 1, total: 3 });
  });
});
