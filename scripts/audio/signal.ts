export const SAMPLE_RATE_HZ = 32_000;

/** Mono samples at SAMPLE_RATE_HZ. Full scale is [-1, 1]. */
export type Signal = Float64Array;

export function countSamples(durationSeconds: number): number {
  return Math.round(durationSeconds * SAMPLE_RATE_HZ);
}

export function generateSignal(durationSeconds: number, computeSample: (timeSeconds: number) => number): Signal {
  return new Float64Array(countSamples(durationSeconds)).map((_, index) => computeSample(index / SAMPLE_RATE_HZ));
}

export function computeSine(frequencyHz: number, timeSeconds: number, phaseRadians = 0): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSeconds + phaseRadians);
}

export function applyEnvelope(signal: Signal, computeGain: (timeSeconds: number) => number): Signal {
  return signal.map((sample, index) => sample * computeGain(index / SAMPLE_RATE_HZ));
}

export function applyGain(signal: Signal, gainDb: number): Signal {
  const linearGain = 10 ** (gainDb / 20);
  return signal.map((sample) => sample * linearGain);
}

/** Returns the sample-wise sum, with the length of baseSignal. */
export function mixSignals(baseSignal: Signal, ...layers: Signal[]): Signal {
  return baseSignal.map((sample, index) => layers.reduce((sum, layer) => sum + (layer[index] ?? 0), sample));
}
