import { SAMPLE_RATE_HZ, type Signal } from './signal';

/** Biquad coefficients. The second-order designs follow Robert Bristow-Johnson's Audio EQ Cookbook. */
export interface Biquad {
  numerator: [number, number, number];
  denominator: [number, number, number];
}

const BUTTERWORTH_Q = Math.SQRT1_2;

function computeAngularFrequency(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
}

function computeBiquadTerms(cutoffHz: number): { cosine: number; alpha: number } {
  const angularFrequency = computeAngularFrequency(cutoffHz);
  return { cosine: Math.cos(angularFrequency), alpha: Math.sin(angularFrequency) / (2 * BUTTERWORTH_Q) };
}

/** Attenuates by 6 dB per octave above cutoffHz. */
export function createOnePoleLowPass(cutoffHz: number): Biquad {
  const pole = Math.exp(-computeAngularFrequency(cutoffHz));
  return { numerator: [1 - pole, 0, 0], denominator: [1, -pole, 0] };
}

/** Attenuates by 6 dB per octave below cutoffHz. */
export function createOnePoleHighPass(cutoffHz: number): Biquad {
  const pole = Math.exp(-computeAngularFrequency(cutoffHz));
  return { numerator: [(1 + pole) / 2, -(1 + pole) / 2, 0], denominator: [1, -pole, 0] };
}

/** Attenuates by 12 dB per octave above cutoffHz. */
export function createLowPass(cutoffHz: number): Biquad {
  const { cosine, alpha } = computeBiquadTerms(cutoffHz);
  return {
    numerator: [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2],
    denominator: [1 + alpha, -2 * cosine, 1 - alpha],
  };
}

/** Attenuates by 12 dB per octave below cutoffHz. */
export function createHighPass(cutoffHz: number): Biquad {
  const { cosine, alpha } = computeBiquadTerms(cutoffHz);
  return {
    numerator: [(1 + cosine) / 2, -(1 + cosine), (1 + cosine) / 2],
    denominator: [1 + alpha, -2 * cosine, 1 - alpha],
  };
}

function applyCircularFilter(signal: Signal, { numerator: [b0, b1, b2], denominator: [a0, a1, a2] }: Biquad): Signal {
  let firstDelay = 0;
  let secondDelay = 0;
  const filterSample = (input: number): number => {
    const output = (b0 * input + firstDelay) / a0;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b2 * input - a2 * output;
    return output;
  };

  // The first pass only initialises the filter state to its value at the end of the period.
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

/** Applies filters in series, treating signal as one period, so the output is continuous across the loop boundary. */
export function applyCircularFilters(signal: Signal, filters: Biquad[]): Signal {
  return filters.reduce(applyCircularFilter, signal);
}
