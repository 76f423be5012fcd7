import {
  buildBench,
  buildChair,
  buildCounter,
  buildWall,
  buildWeightStack,
  MAT,
} from '@/components/illustrations/exercise/fixtures';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

export const PUSH_ANIMATIONS: Record<string, ExerciseAnimation> = {
  'wall-press-up': {
    pivotJoint: 'ankle',
    start: { pivot: { x: 135, y: 192 }, torsoRotation: 11, nearArm: { x: 215, y: 82 }, nearLeg: { x: 135, y: 192 } },
    end: { torsoRotation: 23 },
    fixtures: [buildWall(221, 'left')],
  },
  'counter-press-up': {
    pivotJoint: 'ankle',
    start: {
      pivot: { x: 105, y: 188 },
      torsoRotation: 27,
      nearArm: { x: 205, y: 112 },
      nearLeg: { x: 105, y: 188 },
      nearFootRotation: 18,
    },
    end: { torsoRotation: 39 },
    fixtures: [buildCounter(203)],
  },
  'kneeling-press-up': {
    pivotJoint: 'knee',
    start: {
      pivot: { x: 146, y: 190 },
      torsoRotation: 51,
      nearArm: { x: 214, y: 193.5 },
      nearLeg: { upperAngle: -51, lowerAngle: -90 },
      nearFootRotation: 155,
    },
    end: { torsoRotation: 73, nearLeg: { upperAngle: -73, lowerAngle: -90 } },
    fixtures: [MAT],
  },
  'seated-shoulder-press': {
    start: {
      pivot: { x: 160, y: 146 },
      torsoRotation: 0,
      headRotation: -4,
      nearArm: { x: 187, y: 94 },
      nearLeg: { x: 202, y: 192 },
    },
    end: { nearArm: { x: 174, y: 45 } },
    fixtures: [buildChair(162)],
    attachment: { type: 'dumbbellPair' },
  },
  'dumbbell-floor-press': {
    start: {
      pivot: { x: 175, y: 185 },
      torsoRotation: -90,
      headRotation: 10,
      nearArm: { upperAngle: 74, lowerAngle: 180 },
      nearLeg: { x: 218, y: 190 },
    },
    end: { nearArm: { upperAngle: 166, lowerAngle: 180 } },
    fixtures: [MAT],
    attachment: { type: 'dumbbellPair' },
  },
  'band-chest-press': {
    start: {
      pivot: { x: 162, y: 111 },
      torsoRotation: 0,
      nearArm: { x: 180, y: 82 },
      nearLeg: { x: 151, y: 192 },
      farLeg: { x: 172, y: 193 },
    },
    end: { nearArm: { x: 219, y: 73 } },
    attachment: { type: 'band', anchor: { x: 149, y: 77 } },
  },
  'band-shoulder-press': {
    start: {
      pivot: { x: 160, y: 146 },
      torsoRotation: 0,
      headRotation: -4,
      nearArm: { x: 182, y: 97 },
      nearLeg: { x: 202, y: 192 },
    },
    end: { nearArm: { x: 175, y: 45.5 } },
    fixtures: [buildChair(162)],
    attachment: { type: 'band', anchor: { x: 166, y: 158 } },
  },
  'machine-chest-press': {
    start: {
      pivot: { x: 168, y: 146 },
      torsoRotation: -4,
      headRotation: 10,
      nearArm: { x: 187, y: 116 },
      nearLeg: { x: 211, y: 192 },
    },
    end: { nearArm: { x: 220, y: 114 } },
    fixtures: [
      buildWeightStack(92),
      buildBench(150, 194),
      { strokePath: 'M153 158L149 92h-3L150 158ZM126 22H200M126 199H186' },
    ],
    attachment: { type: 'lever', anchor: { x: 200, y: 22 } },
  },
  'incline-dumbbell-press': {
    start: {
      pivot: { x: 180, y: 146 },
      torsoRotation: -50,
      headRotation: 10,
      nearArm: { upperAngle: 30, lowerAngle: 176 },
      nearLeg: { x: 224, y: 192 },
    },
    end: { nearArm: { upperAngle: 168, lowerAngle: 180 } },
    fixtures: [buildBench(168, 208), { strokePath: 'M172 160L104 103l-2 2.5L170 162.5ZM134 132V199' }],
    attachment: { type: 'dumbbellPair' },
  },
};
