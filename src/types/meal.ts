import type { Timestamp } from './calendar';

export interface MealAnalysis {
  id: string;
  takenAt: Timestamp;
  suggestion: string;
  reason: string;
  /** Relative to the documents directory, whose absolute path changes between iOS updates. */
  photoUri: string | null;
  saved: boolean;
}
