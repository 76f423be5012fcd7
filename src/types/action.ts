import type { Stage } from './plan';
import type { BodyPattern } from './profile';
import type { WindDownId } from './rest';
import type { SourceTopic } from './sourceNote';

/** A condition of a plan day that actions are matched against. */
export type Situation =
  | 'restart'
  | 'recovery'
  | 'hunger'
  | 'poorSleep'
  | 'travel'
  | 'period'
  | 'premenstrual'
  | 'rapidLoss'
  | 'levelTrend'
  | 'nightShift'
  | BodyPattern;

/** When in the day an action happens. The checklist avoids two actions of one type and occasion. */
type ActionOccasion = 'waking' | 'breakfast' | 'lunch' | 'dinner' | 'anyMeal' | 'snack' | 'beforeBed' | 'anyTime';

export const ACTION_ICONS = [
  'egg',
  'bean',
  'apple',
  'carrot',
  'salad',
  'soup',
  'wheat',
  'water',
  'coffee',
  'basket',
  'utensils',
  'footprints',
  'sun',
  'trees',
  'stretch',
  'music',
  'luggage',
  'moon',
  'wind',
  'bed',
  'book',
  'phone',
  'pen',
  'heart',
  'dumbbell',
  'scale',
] as const;
export type ActionIcon = (typeof ACTION_ICONS)[number];

/**
 * `title` and `detail` may hold placeholders: `{breakfast}`, `{lunch}` and `{dinner}` for meal names, and
 * `{wake+N}` or `{bed-N}` for a time N minutes from the user's wake or bed time.
 */
export interface ActionVariant {
  title: string;
  detail: string;
  /** The time that the action adds to the day. */
  durationMinutes: number;
}

export interface DailyAction extends ActionVariant {
  /** Stored in completions and day plans, so a released id never changes. */
  id: string;
  type: 'meal' | 'walk' | 'winddown';
  occasion: ActionOccasion;
  icon: ActionIcon;
  /** Takes at most 5 minutes. It has its own benefit where that of the full action does not fit. */
  reducedVariant: ActionVariant & { benefit?: string };
  /** A lower-case clause that completes the reason: "<cause>, and <benefit>." It may hold placeholders. */
  benefit: string;
  /** The action is preferred when one of these situations holds. */
  suits: Situation[];
  /** When true, the action is offered only when a situation in `suits` holds. */
  isSituational?: boolean;
  /** The action is never offered when one of these situations holds. */
  excludedBy?: Situation[];
  stages: readonly Stage[];
  sourceTopic: SourceTopic;
  /** The guided wind-down that the priority card opens. */
  windDownId?: WindDownId;
}

export const WEEKLY_FOCUS_IDS = [
  'steadyMeals',
  'easyMovement',
  'protein',
  'vegetables',
  'walking',
  'sleep',
  'fibre',
  'portions',
  'snacksAndDrinks',
  'planning',
  'freshLook',
  'anchors',
  'enjoyableMovement',
  'flexibleEating',
  'eatingEnough',
  'fillingMeals',
  'smallSteps',
] as const;
export type WeeklyFocusId = (typeof WEEKLY_FOCUS_IDS)[number];

export interface WeeklyFocus {
  id: WeeklyFocusId;
  title: string;
  /** A lower-case phrase that completes "This week is about <subject>". */
  subject: string;
  /** One sentence that says what the week asks. */
  summary: string;
  /** Selects the illustration. */
  type: DailyAction['type'];
  /** The checklist item that repeats all week. */
  habitActionId: string;
  /** The candidates for the daily priority. */
  actionIds: string[];
  sourceTopic: SourceTopic;
}
