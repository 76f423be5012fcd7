import { EXERCISES } from '@/constants/exercises';
import type { Exercise, MovementPattern } from '@/types/exercise';
import { EQUIPMENT } from '@/types/profile';

const PATTERNS: MovementPattern[] = ['squat', 'hinge', 'push', 'pull', 'core'];
const DISALLOWED_TEXT = /\b(should|must|behind|failed|missed)\b|['.]/i;

function isUnrestricted(exercise: Exercise): boolean {
  return exercise.equipment.length === 0 && !exercise.floor && !exercise.loadsKnees;
}

function getAlternatives(exercise: Exercise): Exercise[] {
  return EXERCISES.filter(({ id }) => id !== exercise.id && exercise.alternatives.includes(id));
}

function findExerciseIds(predicate: (exercise: Exercise) => boolean): string[] {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

describe('EXERCISES', () => {
  it('has unique ids', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(EXERCISES.length);
  });

  it('has kebab-case ids', () => {
    expect(findExerciseIds(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('limits names to 24 characters', () => {
    expect(findExerciseIds(({ name }) => name.length > 24)).toEqual([]);
  });

  it('limits cues to 46 characters', () => {
    expect(findExerciseIds(({ cues }) => cues.some((cue) => cue.length > 46))).toEqual([]);
  });

  it('contains no disallowed words or punctuation', () => {
    expect(findExerciseIds(({ name, cues }) => DISALLOWED_TEXT.test([name, ...cues].join(' ')))).toEqual([]);
  });

  it('requires at most one equipment type per exercise', () => {
    expect(findExerciseIds(({ equipment }) => equipment.length > 1)).toEqual([]);
  });
});

describe('alternatives', () => {
  it('are distinct ids of other exercises', () => {
    expect(findExerciseIds((exercise) => getAlternatives(exercise).length !== exercise.alternatives.length)).toEqual(
      [],
    );
  });

  it('have the same pattern', () => {
    const invalidIds = findExerciseIds((exercise) =>
      getAlternatives(exercise).some(({ pattern }) => pattern !== exercise.pattern),
    );

    expect(invalidIds).toEqual([]);
  });

  it('have an equal or lower difficulty', () => {
    const invalidIds = findExerciseIds((exercise) =>
      getAlternatives(exercise).some(({ difficulty }) => difficulty > exercise.difficulty),
    );

    expect(invalidIds).toEqual([]);
  });

  it('include an unrestricted exercise', () => {
    expect(findExerciseIds((exercise) => !getAlternatives(exercise).some(isUnrestricted))).toEqual([]);
  });
});

describe.each(PATTERNS)('%s pattern', (pattern) => {
  const exercises = EXERCISES.filter((exercise) => exercise.pattern === pattern);
  const unrestrictedExercises = exercises.filter(isUnrestricted);

  it('has an unrestricted exercise of difficulty 1', () => {
    expect(unrestrictedExercises.map(({ difficulty }) => difficulty)).toContain(1);
  });

  it('has two unrestricted exercises that list each other as alternatives', () => {
    const hasMutualPair = unrestrictedExercises.some((exercise) =>
      getAlternatives(exercise).some((other) => isUnrestricted(other) && other.alternatives.includes(exercise.id)),
    );

    expect(hasMutualPair).toBe(true);
  });

  it.each(EQUIPMENT)('has a non-floor exercise for %s', (equipment) => {
    expect(exercises.some((exercise) => !exercise.floor && exercise.equipment.includes(equipment))).toBe(true);
  });
});
