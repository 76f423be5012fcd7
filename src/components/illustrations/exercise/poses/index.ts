import { CORE_ANIMATIONS } from '@/components/illustrations/exercise/poses/core';
import { HINGE_ANIMATIONS } from '@/components/illustrations/exercise/poses/hinge';
import { PULL_ANIMATIONS } from '@/components/illustrations/exercise/poses/pull';
import { PUSH_ANIMATIONS } from '@/components/illustrations/exercise/poses/push';
import { SQUAT_ANIMATIONS } from '@/components/illustrations/exercise/poses/squat';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

/** Keyed by Exercise.id. */
export const EXERCISE_ANIMATIONS: Record<string, ExerciseAnimation> = {
  ...SQUAT_ANIMATIONS,
  ...HINGE_ANIMATIONS,
  ...PUSH_ANIMATIONS,
  ...PULL_ANIMATIONS,
  ...CORE_ANIMATIONS,
};
