import { applyCircularFilters, createHighPass, createLowPass, createOnePoleLowPass } from './filters';
import { measurePeakDb, normalizeLoudness } from './levels';
import { generateFilteredNoise, LOOP_DURATION_SECONDS } from './noise';
import { createRandomGenerator, type RandomGenerator } from './random';
import { applyEnvelope, applyGain, computeSine, countSamples, generateSignal, mixSignals, type Signal } from './signal';

type Range = [minimum: number, maximum: number];

interface DropLayer {
  dropsPerSecond: number;
  centerFrequencyHz: Range;
  decaySeconds: Range;
  /** Loudness relative to the background noise. */
  relativeLoudnessDb: number;
}

const RANDOM_SEED = 1;
const DROP_ATTACK_SECONDS = 0.0004;
const DROP_GAIN_DB: Range = [-14, 0];
/** Drop duration in multiples of decaySeconds. The envelope ends at -61 dB. */
const DROP_TIME_CONSTANT_COUNT = 7;
const OUTPUT_CUTOFF_HZ = 7500;

const DROP_LAYERS: DropLayer[] = [
  { dropsPerSecond: 260, centerFrequencyHz: [1500, 6000], decaySeconds: [0.001, 0.003], relativeLoudnessDb: -3 },
  { dropsPerSecond: 36, centerFrequencyHz: [900, 3800], decaySeconds: [0.002, 0.006], relativeLoudnessDb: -3 },
  { dropsPerSecond: 6, centerFrequencyHz: [500, 1800], decaySeconds: [0.006, 0.014], relativeLoudnessDb: -7 },
];

function synthesizeBackground(getRandom: RandomGenerator): Signal {
  const noise = generateFilteredNoise(getRandom, [createHighPass(180), createOnePoleLowPass(1400)]);
  return applyEnvelope(
    noise,
    (timeSeconds) => 1 + 0.06 * computeSine(0.075, timeSeconds) + 0.04 * computeSine(0.175, timeSeconds),
  );
}

/** Returns a band-limited noise burst with an exponential decay. */
function synthesizeDrop(getRandom: RandomGenerator, layer: DropLayer): Signal {
  const centerFrequencyHz = getRandom(...layer.centerFrequencyHz);
  const decaySeconds = getRandom(...layer.decaySeconds);
  const noise = generateSignal(decaySeconds * DROP_TIME_CONSTANT_COUNT, () => getRandom(-1, 1));
  const drop = applyEnvelope(
    applyCircularFilters(noise, [createHighPass(centerFrequencyHz), createLowPass(centerFrequencyHz)]),
    (timeSeconds) => Math.min(1, timeSeconds / DROP_ATTACK_SECONDS) * Math.exp(-timeSeconds / decaySeconds),
  );
  return applyGain(drop, getRandom(...DROP_GAIN_DB) - measurePeakDb(drop));
}

/** Adds drops at random offsets. A drop that overruns the loop wraps to index 0. */
function synthesizeDropLayer(getRandom: RandomGenerator, layer: DropLayer): Signal {
  const output = new Float64Array(countSamples(LOOP_DURATION_SECONDS));
  for (let dropIndex = 0; dropIndex < layer.dropsPerSecond * LOOP_DURATION_SECONDS; dropIndex += 1) {
    const startIndex = Math.floor(getRandom(0, output.length));
    synthesizeDrop(getRandom, layer).forEach((sample, offset) => {
      const outputIndex = (startIndex + offset) % output.length;
      output[outputIndex] = (output[outputIndex] ?? 0) + sample;
    });
  }
  return normalizeLoudness(output, layer.relativeLoudnessDb);
}

export function synthesizeRain(): Signal {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const background = normalizeLoudness(synthesizeBackground(getRandom), 0);
  const dropLayers = DROP_LAYERS.map((layer) => synthesizeDropLayer(getRandom, layer));
  return applyCircularFilters(mixSignals(background, ...dropLayers), [createLowPass(OUTPUT_CUTOFF_HZ)]);
}
