export const NOISE_TRACK_IDS = ['rain', 'fan', 'brownNoise'] as const;
export type NoiseTrackId = (typeof NOISE_TRACK_IDS)[number];

export const WIND_DOWN_IDS = [
  'slowBreathing',
  'letTheDayGo',
  'headToToe',
  'backToSleep',
  'rideTheCraving',
  'warmthAndEase',
] as const;
export type WindDownId = (typeof WIND_DOWN_IDS)[number];

export interface BreathingPattern {
  inhaleSeconds: number;
  exhaleSeconds: number;
}

export interface WindDownStep {
  text: string;
  durationSeconds: number;
  /** When set, the player shows the breathing animation. `durationSeconds` is a whole number of breaths. */
  breathing?: BreathingPattern;
}

export interface WindDown {
  id: WindDownId;
  title: string;
  /** The kind of evening that it suits, in lower case: "for a busy mind". */
  occasion: string;
  /** Equals the sum of the step durations. */
  durationMinutes: number;
  steps: WindDownStep[];
}
