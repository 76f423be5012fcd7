import {
  buildCapsulePath,
  buildCirclePath,
  buildLinePath,
  formatPoint,
  interpolatePoint,
  offsetPoint,
} from '@/components/illustrations/exercise/geometry';
import { computeSkeleton } from '@/components/illustrations/exercise/skeleton';
import type { Attachment, ExerciseAnimation, Limb, Point, Skeleton } from '@/components/illustrations/exercise/types';

/** One Path per layer, in painting order. */
export const LAYERS = [
  { name: 'farBand', paint: { stroke: '#C77DAA', strokeWidth: 3 } },
  { name: 'farArm', paint: { fill: '#C98B62' } },
  { name: 'farDumbbell', paint: { fill: '#8FA5D1' } },
  { name: 'farLeg', paint: { fill: '#0D9488' } },
  { name: 'farShoe', paint: { stroke: '#B6C6E2', strokeWidth: 8 } },
  { name: 'cable', paint: { stroke: '#D5E2EE', strokeWidth: 2 } },
  { name: 'head', paint: { fill: '#E8AE84' } },
  { name: 'hair', paint: { fill: '#4A2C2A' } },
  { name: 'torso', paint: { stroke: '#FB923C', strokeWidth: 27 } },
  { name: 'nearLeg', paint: { fill: '#2DD4BF' } },
  { name: 'nearShoe', paint: { stroke: '#FFFFFF', strokeWidth: 8 } },
  { name: 'machinePart', paint: { stroke: '#A9BDE6', strokeWidth: 5 } },
  { name: 'nearBand', paint: { stroke: '#F9A8D4', strokeWidth: 3 } },
  { name: 'towel', paint: { fill: '#E4ECF9' } },
  { name: 'nearArmOutline', paint: { stroke: '#C98B62', strokeWidth: 1.6 } },
  { name: 'nearArm', paint: { fill: '#E8AE84' } },
  { name: 'nearDumbbell', paint: { fill: '#E4ECF9' } },
] as const;

export type Layer = (typeof LAYERS)[number];
export type LayerPaths = Partial<Record<Layer['name'], string>>;

function buildArmPath({ root, middle, tip }: Limb): string {
  'worklet';
  return buildCapsulePath(root, middle, 5.5, 4.8) + buildCapsulePath(middle, tip, 4.8, 4.3);
}

function buildLegPath(hip: Point, { middle, tip }: Limb): string {
  'worklet';
  return buildCapsulePath(hip, middle, 13, 8) + buildCapsulePath(middle, tip, 8, 5.5);
}

function buildShoePath(ankle: Point, rotation: number): string {
  'worklet';
  return buildLinePath(offsetPoint(ankle, -3, 5, rotation), offsetPoint(ankle, 14, 5, rotation));
}

function buildHairPath(head: Point, rotation: number): string {
  'worklet';
  const formatOffset = (x: number, y: number): string => formatPoint(offsetPoint(head, x, y, rotation));
  return (
    `M${formatOffset(12, -6)}` +
    `C${formatOffset(-3, -4)} ${formatOffset(-1, 4)} ${formatOffset(-8, 10)}` +
    `C${formatOffset(-12, 8)} ${formatOffset(-14, 4)} ${formatOffset(-14, -2)}` +
    `C${formatOffset(-13, -18)} ${formatOffset(9, -20)} ${formatOffset(12, -6)}Z` +
    buildCirclePath(offsetPoint(head, -13, -13, rotation), 6.5)
  );
}

/** The handle has a gap at `hand`, so that the hand appears closed around it. */
function buildDumbbellPath(hand: Point, rotation: number): string {
  'worklet';
  const buildHalfPath = (halfRotation: number): string =>
    buildCapsulePath(offsetPoint(hand, 6, 0, halfRotation), offsetPoint(hand, 10, 0, halfRotation), 2, 2) +
    buildCapsulePath(offsetPoint(hand, 10, -4, halfRotation), offsetPoint(hand, 10, 4, halfRotation), 3.5, 3.5);
  return buildHalfPath(rotation) + buildHalfPath(rotation + 180);
}

function buildAttachmentPaths(attachment: Attachment, skeleton: Skeleton): LayerPaths {
  'worklet';
  const nearHand = skeleton.nearArm.tip;
  const farHand = skeleton.farArm.tip;

  switch (attachment.type) {
    case 'dumbbell':
      return { nearDumbbell: buildDumbbellPath(nearHand, attachment.rotation) };
    case 'dumbbellPair':
      return { nearDumbbell: buildDumbbellPath(nearHand, 0), farDumbbell: buildDumbbellPath(farHand, 0) };
    case 'towel':
      return { towel: `M${formatPoint(nearHand)}m-9 3l24 -8q3 9 1 19q-6 -1 -11 3t-13 4q2 -9 0 -18Z` };
    case 'band':
      return {
        nearBand: buildLinePath(attachment.anchor, nearHand),
        farBand: buildLinePath(attachment.anchor, farHand),
      };
    case 'cable': {
      const halfWidth = attachment.handleWidth / 2;
      return {
        cable: buildLinePath(attachment.anchor, nearHand),
        machinePart: buildLinePath(offsetPoint(nearHand, -halfWidth, 0, -25), offsetPoint(nearHand, halfWidth, 0, -25)),
      };
    }
    case 'lever':
      return { machinePart: buildLinePath(attachment.anchor, interpolatePoint(attachment.anchor, nearHand, 1.12)) };
    case 'footPlate': {
      const heel = offsetPoint(skeleton.nearLeg.tip, -16, 13, skeleton.nearFootRotation);
      const toe = offsetPoint(skeleton.nearLeg.tip, 26, 13, skeleton.nearFootRotation);
      return {
        machinePart: buildLinePath(heel, toe) + buildLinePath(interpolatePoint(heel, toe, 0.5), attachment.anchor),
      };
    }
  }
}

/** Returns the path data of each layer that `animation` uses, at `progress` from 0 to 1. */
export function buildLayerPaths(animation: ExerciseAnimation, progress: number): LayerPaths {
  'worklet';
  const skeleton = computeSkeleton(animation, progress);
  const { hip, shoulder, head } = skeleton;
  const nearArmPath = buildArmPath(skeleton.nearArm);

  return {
    farArm: buildArmPath(skeleton.farArm),
    farLeg: buildLegPath(hip, skeleton.farLeg),
    farShoe: buildShoePath(skeleton.farLeg.tip, skeleton.farFootRotation),
    head: buildCapsulePath(shoulder, head, 4.5, 4.5) + buildCirclePath(head, 12.5),
    hair: buildHairPath(head, skeleton.headRotation),
    torso: buildLinePath(interpolatePoint(hip, shoulder, 0.14), shoulder),
    nearLeg: buildLegPath(hip, skeleton.nearLeg),
    nearShoe: buildShoePath(skeleton.nearLeg.tip, skeleton.nearFootRotation),
    nearArmOutline: nearArmPath,
    nearArm: nearArmPath,
    ...(animation.attachment && buildAttachmentPaths(animation.attachment, skeleton)),
  };
}
