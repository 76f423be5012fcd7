import { writeFile } from 'node:fs/promises';
import { CLASSIFIER_FILE_URL } from '../src/recognition/classifier-file.js';
import { extractExamples } from './dataset/examples.js';
import { readLabelledPhotos } from './dataset/labels.js';
import { getPhotoDirectoryArgument } from './dataset/photo-directory.js';
import { trainClassifier } from './training/train-classifier.js';

const SIGNIFICANT_DIGIT_COUNT = 5;

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
}

const photoDirectory = getPhotoDirectoryArgument();
const examples = await extractExamples(photoDirectory, await readLabelledPhotos(photoDirectory));
const classifier = trainClassifier(examples);

await writeFile(CLASSIFIER_FILE_URL, `${JSON.stringify(classifier, roundNumber)}\n`);
console.log('Wrote model/classifier.json with thresholds', classifier.thresholds);
