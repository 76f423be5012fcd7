import type { LocalDate } from './calendar';

/** A pausable timer that is read from the clock, so it stays correct while JS timers are suspended. */
export interface Stopwatch {
  accumulatedMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
}

export interface ActiveWalk {
  date: LocalDate;
  actionId: string;
  stopwatch: Stopwatch;
}
