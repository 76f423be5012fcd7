import { extractExamples } from './dataset/examples.js';
import { readLabelledPhotos } from './dataset/labels.js';
import { getPhotoDirectoryArgument } from './dataset/photo-directory.js';
import { predictHeldOutSources } from './evaluation/cross-validation.js';
import { computeMetrics, formatMetrics, type Metrics, type Prediction } from './evaluation/metrics.js';

function printGroupedMetrics(
  title: string,
  predictions: Prediction[],
  groupKey: 'source' | 'category',
  columns?: (keyof Metrics)[],
): void {
  const groupNames = [...new Set(predictions.map((prediction) => prediction[groupKey]))].toSorted();
  const rows = groupNames.map((groupName) => {
    const group = predictions.filter((prediction) => prediction[groupKey] === groupName);
    return [groupName, formatMetrics(computeMetrics(group))];
  });
  console.log(title);
  console.table(Object.fromEntries(rows), columns);
}

const photoDirectory = getPhotoDirectoryArgument();
const examples = await extractExamples(photoDirectory, await readLabelledPhotos(photoDirectory));
console.error('Running nested leave-one-source-out cross-validation');
const predictions = predictHeldOutSources(examples);
const nonSavouryPredictions = predictions.filter(({ labels }) => labels.isSavoury === false);

console.table(formatMetrics(computeMetrics(predictions)));
printGroupedMetrics('By held-out source', predictions, 'source');
printGroupedMetrics('By predicted category', predictions, 'category', ['precision', 'precisionLowerBound']);
printGroupedMetrics('Desserts and fruit, by predicted category', nonSavouryPredictions, 'category', ['precision']);
