import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoFeatures } from '../../src/recognition/features.js';
import { createInferencePool } from '../../src/recognition/inference-pool.js';
import { decodeModelInput } from '../../src/recognition/model-input.js';
import type { LabelledPhoto } from './labels.js';

const WORKER_COUNT = 2;
const BATCH_SIZE = 100;

export interface Example extends LabelledPhoto {
  features: PhotoFeatures;
}

/** Computes the features of photos with the decoder and the worker that serve requests. */
export async function extractExamples(photoDirectory: string, photos: LabelledPhoto[]): Promise<Example[]> {
  const pool = createInferencePool(WORKER_COUNT, BATCH_SIZE);

  async function extractExample(photo: LabelledPhoto): Promise<Example> {
    const input = await decodeModelInput(await readFile(join(photoDirectory, photo.path)));
    return { ...photo, features: await pool.run(input) };
  }

  try {
    const examples: Example[] = [];
    for (let startIndex = 0; startIndex < photos.length; startIndex += BATCH_SIZE) {
      const batch = photos.slice(startIndex, startIndex + BATCH_SIZE);
      examples.push(...(await Promise.all(batch.map(extractExample))));
      console.error(`Extracted features from ${examples.length} of ${photos.length} photos`);
    }
    return examples;
  } finally {
    await pool.destroy();
  }
}
