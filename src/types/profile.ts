import type { IsoWeekday, LocalDate, LocalTime, Timestamp } from './calendar';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const HEIGHT_UNITS = ['cm', 'ft'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

/** An empty equipment list means bodyweight only. `gym` includes `dumbbells` and `bands`. */
export const EQUIPMENT = ['dumbbells', 'bands', 'gym'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const BODY_PATTERNS = [
  'eveningHunger',
  'stressEating',
  'differentWeekends',
  'cycleBloating',
  'nightWaking',
  'perimenopause',
  'sensitiveKnees',
] as const;
export type BodyPattern = (typeof BODY_PATTERNS)[number];

export interface SleepSchedule {
  wakeTime: LocalTime;
  bedTime: LocalTime;
}

export interface Profile extends SleepSchedule {
  id: string;
  units: WeightUnit;
  heightUnit: HeightUnit;
  heightCm: number;
  startWeightKg: number;
  goalWeightKg: number;
  trainingDaysPerWeek: number;
  /** Has `trainingDaysPerWeek` elements, in ascending order. */
  trainingWeekdays: IsoWeekday[];
  equipment: Equipment[];
  /** True when exercises on the floor are allowed. */
  floorWork: boolean;
  cycleEnabled: boolean;
  lastPeriodStart: LocalDate | null;
  /** Null when the length varies or is unknown. */
  cycleLengthDays: number | null;
  bodyPatterns: BodyPattern[];
  disclaimerAcceptedAt: Timestamp;
  createdAt: Timestamp;
}

/** The profile fields that the user enters. */
export type ProfileAnswers = Omit<Profile, 'id' | 'trainingDaysPerWeek' | 'disclaimerAcceptedAt' | 'createdAt'>;
