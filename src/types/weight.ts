import type { LocalDate, Timestamp } from './calendar';

export interface DatedWeight {
  date: LocalDate;
  weightKg: number;
}

export interface WeightEntry extends DatedWeight {
  id: number;
  createdAt: Timestamp;
}

/** One weigh-in day: its last entry, and the trend after that entry. */
export interface TrendPoint extends DatedWeight {
  trendKg: number;
}

export interface WeightEntryWithTrend extends WeightEntry {
  trendKg: number;
}
