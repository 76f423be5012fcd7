import { createHighPass, createLowPass, createOnePoleLowPass } from './filters';
import { generateFilteredNoise } from './noise';
import { createRandomGenerator } from './random';
import type { Signal } from './signal';

const RANDOM_SEED = 3;

/** The 6 dB per octave slope starts here. Lower frequencies consume headroom and are inaudible on a phone speaker. */
const SLOPE_CUTOFF_HZ = 140;

export function synthesizeBrownNoise(): Signal {
  return generateFilteredNoise(createRandomGenerator(RANDOM_SEED), [
    createHighPass(45),
    createOnePoleLowPass(SLOPE_CUTOFF_HZ),
    createLowPass(6000),
  ]);
}
