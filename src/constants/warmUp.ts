import type { WarmUpStep } from '@/types/exercise';

/** Every step is standing and suits sensitive knees, so the list needs no filtering by profile. */
export const WARM_UP_STEPS: readonly WarmUpStep[] = [
  { name: 'Easy march', cue: 'Step on the spot and let your arms swing', durationSeconds: 60 },
  { name: 'Shoulder rolls', cue: 'Roll your shoulders up, back and down', durationSeconds: 30 },
  { name: 'Hip circles', cue: 'Hands on your hips, circle slowly each way', durationSeconds: 30 },
];
