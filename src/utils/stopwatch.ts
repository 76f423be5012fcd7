import type { Stopwatch } from '@/types/timer';

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.resumedAtMs !== null;
}

export function getElapsedMs({ accumulatedMs, resumedAtMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (resumedAtMs === null ? 0 : Math.max(0, nowMs - resumedAtMs));
}

export function toggleStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), resumedAtMs: isStopwatchRunning(stopwatch) ? null : nowMs };
}

export function seekStopwatch(stopwatch: Stopwatch, elapsedMs: number, nowMs: number): Stopwatch {
  return { accumulatedMs: elapsedMs, resumedAtMs: isStopwatchRunning(stopwatch) ? nowMs : null };
}
