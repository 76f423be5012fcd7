import type { WindDown, WindDownStep } from '@/types/rest';
import { MS_PER_SECOND } from '@/utils/localTime';
import { computeSum } from '@/utils/numbers';

export interface Breath {
  phase: 'inhale' | 'exhale';
  remainingMs: number;
}

interface WindDownPosition {
  stepIndex: number;
  step: WindDownStep;
  /** Null in a step without a breathing pattern. */
  breath: Breath | null;
}

export function getStepStartMs({ steps }: WindDown, stepIndex: number): number {
  return computeSum(steps.slice(0, Math.max(0, stepIndex)).map((step) => step.durationSeconds)) * MS_PER_SECOND;
}

function getBreath({ breathing }: WindDownStep, stepElapsedMs: number): Breath | null {
  if (!breathing) return null;
  const inhaleMs = breathing.inhaleSeconds * MS_PER_SECOND;
  const cycleMs = inhaleMs + breathing.exhaleSeconds * MS_PER_SECOND;
  const cycleElapsedMs = stepElapsedMs % cycleMs;
  return cycleElapsedMs < inhaleMs
    ? { phase: 'inhale', remainingMs: inhaleMs - cycleElapsedMs }
    : { phase: 'exhale', remainingMs: cycleMs - cycleElapsedMs };
}

/** Returns null once the last step has ended. */
export function findWindDownPosition(windDown: WindDown, elapsedMs: number): WindDownPosition | null {
  const stepIndex = windDown.steps.findIndex((_step, index) => elapsedMs < getStepStartMs(windDown, index + 1));
  const step = windDown.steps[stepIndex];
  return step ? { stepIndex, step, breath: getBreath(step, elapsedMs - getStepStartMs(windDown, stepIndex)) } : null;
}
