import { CORE_EXERCISES } from '@/constants/exercises/core';
import { HINGE_EXERCISES } from '@/constants/exercises/hinge';
import { PULL_EXERCISES } from '@/constants/exercises/pull';
import { PUSH_EXERCISES } from '@/constants/exercises/push';
import { SQUAT_EXERCISES } from '@/constants/exercises/squat';
import type { Exercise } from '@/types/exercise';

/** Order is significant: among exercises with the same pattern and equipment, the first is the default. */
export const EXERCISES: readonly Exercise[] = [
  ...SQUAT_EXERCISES,
  ...HINGE_EXERCISES,
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...CORE_EXERCISES,
];
