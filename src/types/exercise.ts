import type { Equipment } from './profile';

export type MovementPattern = 'squat' | 'hinge' | 'push' | 'pull' | 'core';

export interface Exercise {
  /** Stored in workout logs, so a released id never changes. */
  id: string;
  name: string;
  cues: [string, string, string];
  /** Everything that the exercise needs. A wall, chair, counter, door frame or towel is not equipment. */
  equipment: Equipment[];
  /** True when the user lies, sits or kneels on the floor. */
  floor: boolean;
  pattern: MovementPattern;
  /** Ids of easier or equivalent exercises of the same pattern, closest first. */
  alternatives: string[];
  /** True when the exercise is unsuitable for sensitive knees. */
  loadsKnees: boolean;
  /** 1 suits a complete beginner. */
  difficulty: 1 | 2 | 3;
  measure: 'reps' | 'seconds';
  /** True when the reps or seconds apply to each side. */
  isPerSide: boolean;
}

export interface WarmUpStep {
  name: string;
  cue: string;
  durationSeconds: number;
}
