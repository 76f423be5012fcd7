import { loadBaseModel } from './base-model.js';
import { computeFeatures, type PhotoFeatures } from './features.js';
import type { ModelInput } from './model-input.js';

const baseModel = await loadBaseModel();

export default function runInference(input: ModelInput): PhotoFeatures {
  return computeFeatures(baseModel, input);
}
