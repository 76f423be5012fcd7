import { applyEnvelope, computeSine, generateSignal, type Signal } from './signal';

const DURATION_SECONDS = 2.5;
const ATTACK_SECONDS = 0.025;
const RELEASE_SECONDS = 0.8;
const FUNDAMENTAL_HZ = 523.25;

/** The detuned second partial produces beating at 2 Hz. The inharmonic partials produce the bell timbre. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.75 },
  { frequencyRatio: 1.004, amplitude: 0.18, decaySeconds: 0.75 },
  { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.45 },
  { frequencyRatio: 2.76, amplitude: 0.1, decaySeconds: 0.3 },
  { frequencyRatio: 5.4, amplitude: 0.02, decaySeconds: 0.12 },
];

/** Returns a raised-cosine gain from 0 to 1. progress is clamped to at most 1. */
function computeFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, progress))) / 2;
}

export function synthesizeTone(): Signal {
  const partialSum = generateSignal(DURATION_SECONDS, (timeSeconds) =>
    PARTIALS.reduce(
      (sum, { frequencyRatio, amplitude, decaySeconds }) =>
        sum +
        amplitude * Math.exp(-timeSeconds / decaySeconds) * computeSine(FUNDAMENTAL_HZ * frequencyRatio, timeSeconds),
      0,
    ),
  );
  return applyEnvelope(
    partialSum,
    (timeSeconds) =>
      computeFadeGain(timeSeconds / ATTACK_SECONDS) *
      computeFadeGain((DURATION_SECONDS - timeSeconds) / RELEASE_SECONDS),
  );
}
