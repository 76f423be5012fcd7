import type { ActionIcon, WeeklyFocusId } from './action';
import type { LocalDate, LocalTime, Timestamp } from './calendar';
import type { WindDownId } from './rest';
import type { SourceTopic } from './sourceNote';

export const PRIORITY_TYPES = ['meal', 'workout', 'weigh', 'winddown', 'walk'] as const;
export type PriorityType = (typeof PRIORITY_TYPES)[number];

/** `single` is the size of a priority that has no reduced variant. */
export const PRIORITY_SIZES = ['full', 'reduced', 'reducedForBusyDay', 'single'] as const;
export type PrioritySize = (typeof PRIORITY_SIZES)[number];

export interface PriorityDetails {
  detail: string;
  durationMinutes: number;
  size: PrioritySize;
  sourceTopic: SourceTopic;
  /** False for an action that no screen of the app carries out, such as writing a shopping list. */
  hasFlow: boolean;
  windDownId?: WindDownId;
}

export interface PlannedItem {
  id: string;
  type: PriorityType;
  text: string;
  detail: string;
  icon: ActionIcon;
  durationMinutes: number;
  sourceTopic: SourceTopic;
}

export const PLAN_FACTOR_KINDS = [
  'checkIn',
  'sleep',
  'energy',
  'hunger',
  'schedule',
  'cycle',
  'trend',
  'bodyPattern',
  'weeklyFocus',
] as const;

/** One input that shaped the plan, in the user's words. */
export interface PlanFactor {
  kind: (typeof PLAN_FACTOR_KINDS)[number];
  input: string;
  effect: string;
}

export interface GeneratedDayPlan {
  date: LocalDate;
  priorityId: string;
  priorityAction: string;
  priorityType: PriorityType;
  priorityReason: string;
  priorityDetails: PriorityDetails;
  items: PlannedItem[];
  factors: PlanFactor[];
  weeklyFocusId: WeeklyFocusId;
  isRestart: boolean;
}

export interface StoredDayPlan extends GeneratedDayPlan {
  /**
   * The time of the day's first open, or of its latest check-in or replaced priority. Actions are selected for the rest of
   * the day from then, so the plan does not change as the clock advances.
   */
  planningTime: LocalTime;
  generatedAt: Timestamp;
  inputsHash: string;
}

interface DayPlanItem extends PlannedItem {
  done: boolean;
}

/** A stored plan joined with the completions of its date. */
export interface DayPlan extends StoredDayPlan {
  items: DayPlanItem[];
  isPriorityDone: boolean;
}

export interface Completion {
  date: LocalDate;
  actionId: string;
  text: string;
  /** True when the action was the priority at or after its completion. */
  isPriority: boolean;
}

export const PRIORITY_CHOICE_KINDS = ['reduced', 'restored', 'declined'] as const;

export interface PriorityChoice {
  date: LocalDate;
  actionId: string;
  kind: (typeof PRIORITY_CHOICE_KINDS)[number];
}

/** An earlier plan day on which the app was opened. */
export interface OpenedDay {
  date: LocalDate;
  priorityId: string;
  itemIds: string[];
  hasCompletion: boolean;
}
