import type { LocalDate } from './calendar';

export const SCHEDULES = ['normal', 'busy', 'travel'] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** `hunger`, `energy` and `sleepQuality` are ratings from 1 to 5. */
export interface CheckInAnswers {
  hunger: number;
  energy: number;
  sleepQuality: number;
  sleepHours: number;
  schedule: Schedule;
  period: boolean;
}

export interface CheckIn extends CheckInAnswers {
  date: LocalDate;
}

/** Each average is null when no check-in was saved. */
export interface CheckInAverages {
  avgHunger: number | null;
  avgEnergy: number | null;
  avgSleep: number | null;
}
