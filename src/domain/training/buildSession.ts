import { EXERCISES } from '@/constants/exercises';
import { FULL_BODY_TEMPLATE, WEEK_TEMPLATES, type SessionTemplate } from '@/constants/sessionTemplates';
import { WARM_UP_STEPS } from '@/constants/warmUp';
import type { LocalDate } from '@/types/calendar';
import type { CheckInAnswers } from '@/types/checkIn';
import type { Exercise, MovementPattern } from '@/types/exercise';
import type { Stage } from '@/types/plan';
import type { Profile } from '@/types/profile';
import type { Session, SessionExercise, SessionModifiers, WorkoutLog } from '@/types/workout';
import { getCyclicElement, narrowByPreferences } from '@/utils/collections';
import { computeSum } from '@/utils/numbers';

import type { Access } from '../access';

import { getExercise, getTrainingPreferences, isExerciseAllowed, type TrainingPreferences } from './exerciseFilter';
import { getRepTarget } from './progression';

const USUAL_SET_COUNT = 3;
const ADAPTATION_SET_COUNT = 2;
const USUAL_REST_SECONDS = 60;
const SHORT_REST_SECONDS = 30;
const REDUCED_INTENSITY_EXTRA_REST_SECONDS = 30;
const SHORT_EXERCISE_COUNT = 3;
const SHORT_SET_COUNT = 2;
const SHORT_SESSION_MAX_MINUTES = 10;
const SECONDS_PER_REP = 3;
const SESSIONS_PER_DIFFICULTY_LEVEL = 12;

export const USUAL_SESSION_MODIFIERS: SessionModifiers = { isShort: false, isTravel: false, reducedIntensity: false };

export interface SessionInputs {
  date: LocalDate;
  profile: TrainingPreferences & Pick<Profile, 'trainingDaysPerWeek'>;
  stage: Stage;
  access: Access;
  /** Recent logs, newest first. */
  logs: readonly WorkoutLog[];
}

export function getSessionModifiers(checkIn: CheckInAnswers | null, cycleEnabled: boolean): SessionModifiers {
  return {
    isShort: checkIn?.schedule === 'busy',
    isTravel: checkIn?.schedule === 'travel',
    reducedIntensity: cycleEnabled && checkIn?.period === true,
  };
}

function selectTemplate(sessionIndex: number, { profile, access }: SessionInputs): SessionTemplate {
  if (!access.trainingVariety) return FULL_BODY_TEMPLATE;
  return getCyclicElement(getCyclicElement(WEEK_TEMPLATES, profile.trainingDaysPerWeek - 1), sessionIndex);
}

/** Ranks exercises with the user's equipment first, then the harder ones, then by catalogue order. */
function rankExercises(pattern: MovementPattern, preferences: TrainingPreferences): Exercise[] {
  return EXERCISES.filter((exercise) => exercise.pattern === pattern && isExerciseAllowed(exercise, preferences)).sort(
    (first, second) => second.equipment.length - first.equipment.length || second.difficulty - first.difficulty,
  );
}

function selectExercises(template: SessionTemplate, inputs: SessionInputs, isTravel: boolean): Exercise[] {
  const preferences = getTrainingPreferences(inputs.profile, isTravel);
  const maxDifficulty = 1 + Math.floor(inputs.logs.length / SESSIONS_PER_DIFFICULTY_LEVEL);
  const exercises: Exercise[] = [];
  for (const pattern of template.patterns) {
    const candidates = narrowByPreferences(rankExercises(pattern, preferences), [
      (exercise) => !exercises.includes(exercise),
      (exercise) => exercise.difficulty <= maxDifficulty,
      (exercise) => template.choiceOffset === 0 && exercise.equipment.includes('gym'),
    ]);
    const isPatternRepeated = exercises.some((exercise) => exercise.pattern === pattern);
    exercises.push(getCyclicElement(candidates, isPatternRepeated ? 0 : template.choiceOffset));
  }
  return exercises;
}

function estimateSetSeconds({ exerciseId, reps }: SessionExercise): number {
  const { measure, isPerSide } = getExercise(exerciseId);
  return (measure === 'reps' ? reps * SECONDS_PER_REP : reps) * (isPerSide ? 2 : 1);
}

function estimateDurationMinutes(exercises: readonly SessionExercise[], restSeconds: number): number {
  const warmUpSeconds = computeSum(WARM_UP_STEPS.map((step) => step.durationSeconds));
  const setSeconds = computeSum(exercises.map((exercise) => exercise.sets * estimateSetSeconds(exercise)));
  const restCount = computeSum(exercises.map((exercise) => exercise.sets)) - 1;
  return Math.ceil((warmUpSeconds + setSeconds + restCount * restSeconds) / 60);
}

function getSetCount(stage: Stage, { isShort, reducedIntensity }: SessionModifiers): number {
  const stageSetCount = stage === 'adaptation' ? ADAPTATION_SET_COUNT : USUAL_SET_COUNT;
  return (isShort ? SHORT_SET_COUNT : stageSetCount) - (reducedIntensity ? 1 : 0);
}

function getRestSeconds({ isShort, reducedIntensity }: SessionModifiers): number {
  const restSeconds = isShort ? SHORT_REST_SECONDS : USUAL_REST_SECONDS;
  return reducedIntensity ? restSeconds + REDUCED_INTENSITY_EXTRA_REST_SECONDS : restSeconds;
}

export function buildSession(sessionIndex: number, inputs: SessionInputs, modifiers: SessionModifiers): Session {
  const template = selectTemplate(sessionIndex, inputs);
  const restSeconds = getRestSeconds(modifiers);
  const sets = getSetCount(inputs.stage, modifiers);
  const plannedExercises = selectExercises(template, inputs, modifiers.isTravel)
    .slice(0, modifiers.isShort ? SHORT_EXERCISE_COUNT : undefined)
    .map((exercise) => ({ exerciseId: exercise.id, sets, ...getRepTarget(exercise, inputs.logs, inputs.date) }));

  const isTooLong =
    modifiers.isShort && estimateDurationMinutes(plannedExercises, restSeconds) > SHORT_SESSION_MAX_MINUTES;
  const exercises = isTooLong ? plannedExercises.map((exercise) => ({ ...exercise, sets: 1 })) : plannedExercises;
  const durationMinutes = estimateDurationMinutes(exercises, restSeconds);
  return { id: template.id, name: template.name, exercises, restSeconds, durationMinutes };
}
