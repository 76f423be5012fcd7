import { applyCircularFilters, createOnePoleHighPass, createOnePoleLowPass } from './filters';
import { applyGain, computeSine, generateSignal, type Signal } from './signal';

/** Approximates the A-weighting curve with one first-order filter for each of its six poles. */
const A_WEIGHTING_FILTERS = [
  ...[20.6, 20.6, 107.7, 737.9].map(createOnePoleHighPass),
  ...[12_194, 12_194].map(createOnePoleLowPass),
];
const A_WEIGHTING_REFERENCE_HZ = 1000;

export function measureRmsDb(signal: Signal): number {
  return 10 * Math.log10(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

export function measurePeakDb(signal: Signal): number {
  return 20 * Math.log10(signal.map(Math.abs).reduce((peak, magnitude) => (magnitude > peak ? magnitude : peak), 0));
}

/** Returns the A-weighted RMS level in dBFS, which approximates perceived loudness at a low playback volume. */
export function measureLoudnessDb(signal: Signal): number {
  const reference = generateSignal(1, (timeSeconds) => computeSine(A_WEIGHTING_REFERENCE_HZ, timeSeconds));
  const referenceGainDb = measureRmsDb(applyCircularFilters(reference, A_WEIGHTING_FILTERS)) - measureRmsDb(reference);
  return measureRmsDb(applyCircularFilters(signal, A_WEIGHTING_FILTERS)) - referenceGainDb;
}

export function normalizeLoudness(signal: Signal, loudnessDb: number): Signal {
  return applyGain(signal, loudnessDb - measureLoudnessDb(signal));
}
