import {
  computeAngle,
  computeDistance,
  interpolateNumber,
  interpolatePoint,
  offsetPoint,
} from '@/components/illustrations/exercise/geometry';
import type {
  ExerciseAnimation,
  Limb,
  LimbPose,
  Point,
  Pose,
  Skeleton,
} from '@/components/illustrations/exercise/types';

const ARM_BONE_LENGTH = 29;
const LEG_BONE_LENGTH = 41;
const TORSO_LENGTH = 45;
const SHOULDER_TO_HEAD_LENGTH = 30;
const PIVOT_TO_HIP_LENGTHS = { hip: 0, shoulder: -TORSO_LENGTH, knee: LEG_BONE_LENGTH, ankle: 2 * LEG_BONE_LENGTH };
/** Keeps a far limb visible when it has the same pose as the near limb. */
const FAR_ARM_OFFSET: Point = { x: 4, y: -3 };
const FAR_LEG_OFFSET: Point = { x: 5, y: -1 };

function buildLimb(root: Point, boneLength: number, upperAngle: number, lowerAngle: number): Limb {
  'worklet';
  const middle = offsetPoint(root, 0, boneLength, -upperAngle);
  return { root, middle, tip: offsetPoint(middle, 0, boneLength, -lowerAngle) };
}

function solveLimb(type: 'arm' | 'leg', root: Point, start: LimbPose, end: LimbPose, progress: number): Limb {
  'worklet';
  const boneLength = type === 'arm' ? ARM_BONE_LENGTH : LEG_BONE_LENGTH;

  if ('upperAngle' in start && 'upperAngle' in end) {
    const upperAngle = interpolateNumber(start.upperAngle, end.upperAngle, progress);
    const lowerAngle = interpolateNumber(start.lowerAngle, end.lowerAngle, progress);
    return buildLimb(root, boneLength, upperAngle, lowerAngle);
  }

  if ('x' in start && 'x' in end) {
    // Two equal bones and the line to the target form an isosceles triangle.
    // Elbows and knees bend in opposite directions.
    const target = interpolatePoint(start, end, progress);
    const extension = Math.min(1, computeDistance(root, target) / (2 * boneLength));
    const bendAngle = ((Math.acos(extension) * 180) / Math.PI) * (type === 'arm' ? -1 : 1);
    const targetAngle = computeAngle(root, target);
    return buildLimb(root, boneLength, targetAngle + bendAngle, targetAngle - bendAngle);
  }

  throw new Error(`Expected start and end of the ${type} to use the same LimbPose variant`);
}

function translateLimb({ root, middle, tip }: Limb, { x, y }: Point): Limb {
  'worklet';
  return { root: offsetPoint(root, x, y), middle: offsetPoint(middle, x, y), tip: offsetPoint(tip, x, y) };
}

function getFarFootRotation(pose: Pose): number {
  'worklet';
  return (pose.farLeg ? pose.farFootRotation : pose.nearFootRotation) ?? 0;
}

/** Returns the joint positions at `progress`, from 0 (start pose) to 1 (end pose). */
export function computeSkeleton(animation: ExerciseAnimation, progress: number): Skeleton {
  'worklet';
  const { start, pivotJoint = 'hip' } = animation;
  const end = { ...start, ...animation.end };

  const torsoRotation = interpolateNumber(start.torsoRotation, end.torsoRotation, progress);
  const headRotation = torsoRotation + interpolateNumber(start.headRotation ?? 0, end.headRotation ?? 0, progress);
  const pivot = interpolatePoint(start.pivot, end.pivot, progress);
  const hip = offsetPoint(pivot, 0, -PIVOT_TO_HIP_LENGTHS[pivotJoint], torsoRotation);
  const shoulder = offsetPoint(hip, 0, -TORSO_LENGTH, torsoRotation);
  const farArm = solveLimb('arm', shoulder, start.farArm ?? start.nearArm, end.farArm ?? end.nearArm, progress);
  const farLeg = solveLimb('leg', hip, start.farLeg ?? start.nearLeg, end.farLeg ?? end.nearLeg, progress);

  return {
    hip,
    shoulder,
    head: offsetPoint(shoulder, 0, -SHOULDER_TO_HEAD_LENGTH, headRotation),
    headRotation,
    nearArm: solveLimb('arm', shoulder, start.nearArm, end.nearArm, progress),
    farArm: translateLimb(farArm, FAR_ARM_OFFSET),
    nearLeg: solveLimb('leg', hip, start.nearLeg, end.nearLeg, progress),
    farLeg: translateLimb(farLeg, FAR_LEG_OFFSET),
    nearFootRotation: interpolateNumber(start.nearFootRotation ?? 0, end.nearFootRotation ?? 0, progress),
    farFootRotation: interpolateNumber(getFarFootRotation(start), getFarFootRotation(end), progress),
  };
}
