import type { SourceNote, SourceTopic } from '@/types/sourceNote';

import { CYCLE_EXERCISE_NOTE, CYCLE_WATER_NOTE, PERIMENOPAUSE_NOTE } from './cycle';
import { HABITS_NOTE, IF_THEN_PLANS_NOTE } from './habits';
import { FIBRE_NOTE, PROTEIN_NOTE, VEGETABLES_NOTE } from './meals';
import { STRENGTH_NOTE, WALKING_NOTE } from './movement';
import { NOISE_NOTE, RELAXATION_NOTE, SLEEP_NOTE } from './sleep';
import { MAINTENANCE_NOTE, PLATEAUS_NOTE, RATE_OF_LOSS_NOTE, SAFE_GOALS_NOTE, SELF_WEIGHING_NOTE } from './weight';

/**
 * Findings were checked against each source's abstract or opening text, or against a secondary report where `summary`
 * says so. No clinician has reviewed them, and `evidenceStrength` is not a formal grading.
 */
export const SOURCE_NOTES: Record<SourceTopic, SourceNote> = {
  rateOfLoss: RATE_OF_LOSS_NOTE,
  selfWeighing: SELF_WEIGHING_NOTE,
  protein: PROTEIN_NOTE,
  fibre: FIBRE_NOTE,
  vegetables: VEGETABLES_NOTE,
  sleep: SLEEP_NOTE,
  strength: STRENGTH_NOTE,
  walking: WALKING_NOTE,
  cycleWater: CYCLE_WATER_NOTE,
  cycleExercise: CYCLE_EXERCISE_NOTE,
  perimenopause: PERIMENOPAUSE_NOTE,
  plateaus: PLATEAUS_NOTE,
  maintenance: MAINTENANCE_NOTE,
  habits: HABITS_NOTE,
  ifThenPlans: IF_THEN_PLANS_NOTE,
  relaxation: RELAXATION_NOTE,
  noise: NOISE_NOTE,
  safeGoals: SAFE_GOALS_NOTE,
};
