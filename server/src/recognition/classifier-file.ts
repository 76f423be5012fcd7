import { readFileSync } from 'node:fs';
import type { Classifier } from './classifier.js';

/** The output of `npm run train`. */
export const CLASSIFIER_FILE_URL = new URL('../../model/classifier.json', import.meta.url);

export function readClassifier(): Classifier {
  return JSON.parse(readFileSync(CLASSIFIER_FILE_URL, 'utf8'));
}
