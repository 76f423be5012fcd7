import { describe, expect, it } from 'vitest';
import type { Example } from './examples.js';
import { splitBySource } from './folds.js';

function buildExample(path: string, source: string): Example {
  return {
    path,
    source,
    labels: {},
    features: { isBlank: false, detectorLogits: new Float32Array(), embedding: new Float32Array() },
  };
}

describe('splitBySource', () => {
  it('excludes the whole held-out source from the training examples of each fold', () => {
    const [a1, b1, a2] = [buildExample('1.jpg', 'a'), buildExample('2.jpg', 'b'), buildExample('3.jpg', 'a')];

    expect(splitBySource([a1, b1, a2])).toEqual([
      { source: 'a', trainingExamples: [b1], heldOutExamples: [a1, a2] },
      { source: 'b', trainingExamples: [a1, a2], heldOutExamples: [b1] },
    ]);
  });
});
