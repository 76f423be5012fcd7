import type { MovementPattern } from '@/types/exercise';

export interface SessionTemplate {
  id: string;
  name: string;
  patterns: MovementPattern[];
  /** The index of the first choice in each pattern's ranked exercises. It makes the sessions of a week differ. */
  choiceOffset: number;
}

export const FULL_BODY_TEMPLATE: SessionTemplate = {
  id: 'full-body',
  name: 'Full-body strength',
  patterns: ['squat', 'push', 'pull', 'hinge', 'core'],
  choiceOffset: 0,
};

const FULL_BODY_MIX_TEMPLATE: SessionTemplate = {
  id: 'full-body-mix',
  name: 'Full-body mix',
  patterns: ['hinge', 'pull', 'push', 'squat', 'core'],
  choiceOffset: 1,
};

const BACK_AND_HIPS_TEMPLATE: SessionTemplate = {
  id: 'back-and-hips',
  name: 'Back and hips',
  patterns: ['hinge', 'pull', 'core', 'hinge', 'pull'],
  choiceOffset: 1,
};

const LEGS_AND_CHEST_TEMPLATE: SessionTemplate = {
  id: 'legs-and-chest',
  name: 'Legs and arms',
  patterns: ['squat', 'push', 'core', 'squat', 'push'],
  choiceOffset: 0,
};

const UPPER_BODY_TEMPLATE: SessionTemplate = {
  id: 'upper-body',
  name: 'Upper body and core',
  patterns: ['push', 'pull', 'core', 'push', 'pull'],
  choiceOffset: 1,
};

const LOWER_BODY_TEMPLATE: SessionTemplate = {
  id: 'lower-body',
  name: 'Lower body and core',
  patterns: ['squat', 'hinge', 'core', 'squat', 'hinge'],
  choiceOffset: 0,
};

/** The templates of a week with 1 to 5 sessions. Weeks with consecutive training days alternate muscle groups. */
export const WEEK_TEMPLATES: readonly (readonly SessionTemplate[])[] = [
  [FULL_BODY_TEMPLATE],
  [FULL_BODY_TEMPLATE, FULL_BODY_MIX_TEMPLATE],
  [FULL_BODY_TEMPLATE, BACK_AND_HIPS_TEMPLATE, LEGS_AND_CHEST_TEMPLATE],
  [LOWER_BODY_TEMPLATE, UPPER_BODY_TEMPLATE, FULL_BODY_TEMPLATE, FULL_BODY_MIX_TEMPLATE],
  [FULL_BODY_TEMPLATE, BACK_AND_HIPS_TEMPLATE, LOWER_BODY_TEMPLATE, UPPER_BODY_TEMPLATE, LEGS_AND_CHEST_TEMPLATE],
];
