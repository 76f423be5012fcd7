import { MS_PER_MINUTE } from '@/utils/localTime';
import { clampNumber } from '@/utils/numbers';

const FADE_DURATION_MS = 20_000;

/** Returns null without a timer. */
export function computeDeadlineMs(timerMinutes: number | null, nowMs: number): number | null {
  return timerMinutes === null ? null : nowMs + timerMinutes * MS_PER_MINUTE;
}

export function hasDeadlinePassed(deadlineMs: number | null, nowMs: number): boolean {
  return deadlineMs !== null && nowMs >= deadlineMs;
}

/** Returns a volume from 1 to 0 that reaches 0 at deadlineMs. It is squared, so that the fade sounds even. */
export function getFadeVolume(deadlineMs: number | null, nowMs: number): number {
  return deadlineMs === null ? 1 : clampNumber((deadlineMs - nowMs) / FADE_DURATION_MS, 0, 1) ** 2;
}
