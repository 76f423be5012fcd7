import { createHighPass, createLowPass, createOnePoleLowPass } from './filters';
import { normalizeLoudness } from './levels';
import { generateFilteredNoise, LOOP_DURATION_SECONDS } from './noise';
import { createRandomGenerator, type RandomGenerator } from './random';
import { applyEnvelope, computeSine, generateSignal, mixSignals, type Signal } from './signal';

const RANDOM_SEED = 2;
const ROTATION_FREQUENCY_HZ = 22;
const BLADE_COUNT = 5;
const AIRFLOW_MODULATION_DEPTH = 0.07;
const HUM_RELATIVE_LOUDNESS_DB = -7;

/** Harmonics 3 to 6 (330 to 660 Hz) convey the pitch on speakers that cannot reproduce the 110 Hz fundamental. */
const HARMONIC_AMPLITUDES = [1, 0.8, 0.6, 0.55, 0.35, 0.3];

function synthesizeAirflow(getRandom: RandomGenerator): Signal {
  const noise = generateFilteredNoise(getRandom, [createHighPass(160), createOnePoleLowPass(700), createLowPass(2600)]);
  return applyEnvelope(
    noise,
    (timeSeconds) => 1 + AIRFLOW_MODULATION_DEPTH * computeSine(ROTATION_FREQUENCY_HZ, timeSeconds),
  );
}

function synthesizeHum(getRandom: RandomGenerator): Signal {
  const harmonics = HARMONIC_AMPLITUDES.map((amplitude, index) => ({
    amplitude,
    frequencyHz: ROTATION_FREQUENCY_HZ * BLADE_COUNT * (index + 1),
    phaseRadians: getRandom(0, 2 * Math.PI),
  }));
  return generateSignal(LOOP_DURATION_SECONDS, (timeSeconds) =>
    harmonics.reduce(
      (sum, { amplitude, frequencyHz, phaseRadians }) =>
        sum + amplitude * computeSine(frequencyHz, timeSeconds, phaseRadians),
      0,
    ),
  );
}

export function synthesizeFan(): Signal {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  return mixSignals(
    normalizeLoudness(synthesizeAirflow(getRandom), 0),
    normalizeLoudness(synthesizeHum(getRandom), HUM_RELATIVE_LOUDNESS_DB),
  );
}
