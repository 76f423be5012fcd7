import { applyCircularFilters, type Biquad } from './filters';
import type { RandomGenerator } from './random';
import { generateSignal, type Signal } from './signal';

/** Every oscillator frequency in a loop is a multiple of 1 / LOOP_DURATION_SECONDS, so its phase is continuous. */
export const LOOP_DURATION_SECONDS = 40;

/** Returns one loop of white noise shaped by filters. */
export function generateFilteredNoise(getRandom: RandomGenerator, filters: Biquad[]): Signal {
  const whiteNoise = generateSignal(LOOP_DURATION_SECONDS, () => getRandom(-1, 1));
  return applyCircularFilters(whiteNoise, filters);
}
