export interface Limit {
  min: number;
  max: number;
}

/** The inclusive range of each number that the user enters. Forms, use cases and the backup file share them. */
export const LIMITS = {
  weightKg: { min: 30, max: 300 },
  heightCm: { min: 101, max: 229 },
  cycleLengthDays: { min: 21, max: 90 },
  trainingDays: { min: 1, max: 5 },
  hoursInBed: { min: 3, max: 16 },
  sleepHours: { min: 0, max: 16 },
  rating: { min: 1, max: 5 },
  reps: { min: 1, max: 50 },
  seconds: { min: 5, max: 180 },
} satisfies Record<string, Limit>;
