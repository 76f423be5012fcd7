import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readBaseModelFiles } from './base-model.js';

// model/classifier.json is valid only for this base model. Retrain it if either checksum changes.
const EXPECTED_WEIGHTS_SHA256 = '1b212bebce840387e0aab9c708b0b262e787faf9c24b448b407311dc903364a5';
const EXPECTED_GRAPH_SHA256 = '5fb8a3ce023524014bac355c64f6e244331b713083f0f918fa8d8f3f33e7b22c';

function computeSha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}

describe('readBaseModelFiles', () => {
  it('returns the pinned weights', async () => {
    const { weights } = await readBaseModelFiles();

    expect(computeSha256(weights)).toBe(EXPECTED_WEIGHTS_SHA256);
  });

  it('returns the pinned graph', async () => {
    const { modelJson } = await readBaseModelFiles();

    expect(computeSha256(JSON.stringify(modelJson))).toBe(EXPECTED_GRAPH_SHA256);
  });
});
