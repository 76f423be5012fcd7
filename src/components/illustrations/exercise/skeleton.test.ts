import { computeDistance } from '@/components/illustrations/exercise/geometry';
import { EXERCISE_ANIMATIONS } from '@/components/illustrations/exercise/poses';
import { computeSkeleton } from '@/components/illustrations/exercise/skeleton';
import type { Point, Skeleton } from '@/components/illustrations/exercise/types';

const LIMB_NAMES = ['nearArm', 'farArm', 'nearLeg', 'farLeg'] as const;
const PROGRESS_SAMPLES = [0, 0.25, 0.5, 0.75, 1];
const MAX_TARGET_DRIFT = 0.5;

function computeBoneLengths(skeleton: Skeleton): number[] {
  const limbs = LIMB_NAMES.map((name) => skeleton[name]);
  return [
    computeDistance(skeleton.hip, skeleton.shoulder),
    ...limbs.flatMap(({ root, middle, tip }) => [computeDistance(root, middle), computeDistance(middle, tip)]),
  ];
}

function getJoints(skeleton: Skeleton): Point[] {
  return [skeleton.head, ...LIMB_NAMES.flatMap((name) => Object.values(skeleton[name]))];
}

describe.each(Object.entries(EXERCISE_ANIMATIONS))('computeSkeleton for %s', (_exerciseId, animation) => {
  const startSkeleton = computeSkeleton(animation, 0);
  const skeletons = PROGRESS_SAMPLES.map((progress) => computeSkeleton(animation, progress));

  it('keeps bone lengths constant', () => {
    const expectedLengths = computeBoneLengths(startSkeleton).map((length) => expect.closeTo(length));

    skeletons.forEach((skeleton) => expect(computeBoneLengths(skeleton)).toEqual(expectedLengths));
  });

  it('keeps hands and ankles with a constant target stationary', () => {
    const fixedLimbNames = LIMB_NAMES.filter((name) => 'x' in (animation.start[name] ?? {}) && !animation.end[name]);

    const drifts = fixedLimbNames.flatMap((name) =>
      skeletons.map((skeleton) => computeDistance(startSkeleton[name].tip, skeleton[name].tip)),
    );

    expect(Math.max(0, ...drifts)).toBeLessThan(MAX_TARGET_DRIFT);
  });

  it('keeps joints inside the thumbnail crop and above the floor', () => {
    const outOfBoundsJoints = skeletons.flatMap(getJoints).filter(({ x, y }) => x < 60 || x > 290 || y < 20 || y > 196);

    expect(outOfBoundsJoints).toEqual([]);
  });
});

describe('computeSkeleton', () => {
  it('does not apply nearFootRotation to a far leg with its own pose', () => {
    const skeleton = computeSkeleton(EXERCISE_ANIMATIONS['standing-kickback']!, 1);

    expect(skeleton.farFootRotation).toBe(0);
  });
});
