import { readClassifier } from '../src/recognition/classifier-file.js';
import { classifyFeatures } from '../src/recognition/classifier.js';
import { extractExamples } from './dataset/examples.js';
import { readLabelledPhotos } from './dataset/labels.js';
import { getPhotoDirectoryArgument } from './dataset/photo-directory.js';
import { computeMetrics, formatMetrics, type Metrics } from './evaluation/metrics.js';

const SAMPLE_SIZE = 200;

// The committed classifier was trained on the sample, so these detect a regression and do not estimate accuracy.
const MINIMUM_RATES: [keyof Metrics, number][] = [
  ['foodAccepted', 0.95],
  ['nonFoodRejected', 0.95],
  ['coverage', 0.54],
  ['precision', 0.92],
];

const photoDirectory = getPhotoDirectoryArgument();
const photos = await readLabelledPhotos(photoDirectory);
const examples = await extractExamples(photoDirectory, photos.slice(0, SAMPLE_SIZE));
const classifier = readClassifier();
const metrics = computeMetrics(
  examples.map((example) => ({ ...example, category: classifyFeatures(classifier, example.features) })),
);

console.table(formatMetrics(metrics));
for (const [metricName, minimumRate] of MINIMUM_RATES) {
  const { count, total } = metrics[metricName];
  if (total === 0 || count / total < minimumRate) {
    console.error(`Regression: ${metricName} is ${count}/${total}; expected a rate of at least ${minimumRate}`);
    process.exitCode = 1;
  }
}
