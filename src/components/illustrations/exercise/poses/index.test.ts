import { EXERCISE_ANIMATIONS } from '@/components/illustrations/exercise/poses';
import { EXERCISES } from '@/constants/exercises';

describe('EXERCISE_ANIMATIONS', () => {
  it('has exactly one entry per exercise', () => {
    const expectedIds = EXERCISES.map(({ id }) => id).sort();

    expect(Object.keys(EXERCISE_ANIMATIONS).sort()).toEqual(expectedIds);
  });
});
