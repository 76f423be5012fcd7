import { describe, expect, it } from 'vitest';
import { buildProbabilities } from '../../test/support/builders.js';
import { selectThresholds } from './thresholds.js';

describe('selectThresholds', () => {
  it('selects the lowest threshold that reaches the target precision', () => {
    const thresholds = selectThresholds([
      { labels: { isSweet: true }, probabilities: buildProbabilities({ isSweet: 0.9 }) },
      { labels: { isSweet: false }, probabilities: buildProbabilities({ isSweet: 0.62 }) },
    ]);

    expect(thresholds.sweet).toBe(0.65);
  });

  it('falls back to 0.9 when no threshold reaches the target precision', () => {
    const thresholds = selectThresholds([
      { labels: { isSweet: false }, probabilities: buildProbabilities({ isSweet: 0.7 }) },
    ]);

    expect(thresholds.sweet).toBe(0.9);
  });

  it('ignores meals that match an earlier category', () => {
    const thresholds = selectThresholds([
      { labels: { isSweet: true, isFruit: false }, probabilities: buildProbabilities({ isSweet: 0.9, isFruit: 0.8 }) },
      { labels: { isSweet: false, isFruit: true }, probabilities: buildProbabilities({ isFruit: 0.6 }) },
    ]);

    expect(thresholds.fruit).toBe(0.5);
  });
});
