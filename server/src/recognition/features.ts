import { concat, max, mean, sqrt, type Tensor, tensor, tidy } from '@tensorflow/tfjs-core';
import type { BaseModel } from './base-model.js';
import { isBlankFrame } from './blank-frame.js';
import { INPUT_SHAPE, type ModelInput } from './model-input.js';

const INPUT_NODE = 'Preprocessor/sub';
const CLASS_LOGITS_NODE = 'concat_1';
const FEATURE_MAP_NODES = [
  'FeatureExtractor/MobilenetV2/Conv_1/Relu6',
  'FeatureExtractor/MobilenetV2/expanded_conv_13/expand/Relu6',
];

const ANCHOR_AXIS = 1;
const SPATIAL_AXES = [1, 2];

/** COCO's banana, apple, sandwich, orange, broccoli, carrot, hot dog, pizza, donut and cake. */
const FOOD_CLASS_IDS = [52, 53, 54, 55, 56, 57, 58, 59, 60, 61];
/** The background, tableware and dining table classes, which are evidence neither for nor against food. */
const NEUTRAL_CLASS_IDS = [0, 44, 45, 46, 47, 48, 49, 50, 51, 67];

export type PhotoFeatures = {
  isBlank: boolean;
  /** The detector's highest logit for a food class, then its highest for a class that is neither food nor neutral. */
  detectorLogits: Float32Array;
  /** Square roots of the average-pooled FEATURE_MAP_NODES. */
  embedding: Float32Array;
};

/** Runs baseModel on input. Blocks the calling thread for the whole inference. */
export function computeFeatures(baseModel: BaseModel, input: ModelInput): PhotoFeatures {
  const normalisedPixels = new Float32Array(input).map((value) => value / 127.5 - 1);

  return tidy(() => {
    const inputs = { [INPUT_NODE]: tensor(normalisedPixels, INPUT_SHAPE) };
    const outputs = baseModel.execute(inputs, [CLASS_LOGITS_NODE, ...FEATURE_MAP_NODES]) as Tensor[];
    const [anchorLogits, ...featureMaps] = outputs;
    const pooledMaps = featureMaps.map((featureMap) => mean(featureMap, SPATIAL_AXES));
    return {
      isBlank: isBlankFrame(input),
      detectorLogits: summariseClassLogits(max(anchorLogits, ANCHOR_AXIS).dataSync<'float32'>()),
      embedding: sqrt(concat(pooledMaps, 1)).dataSync<'float32'>(),
    };
  });
}

function summariseClassLogits(classLogits: Float32Array): Float32Array {
  const foodLogits = classLogits.filter((_, id) => FOOD_CLASS_IDS.includes(id));
  const otherLogits = classLogits.filter((_, id) => !FOOD_CLASS_IDS.includes(id) && !NEUTRAL_CLASS_IDS.includes(id));
  return Float32Array.of(Math.max(...foodLogits), Math.max(...otherLogits));
}
