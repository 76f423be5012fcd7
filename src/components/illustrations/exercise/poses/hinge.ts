import {
  buildCounter,
  buildPulley,
  buildWall,
  buildWeightStack,
  MAT,
} from '@/components/illustrations/exercise/fixtures';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

export const HINGE_ANIMATIONS: Record<string, ExerciseAnimation> = {
  'wall-hip-hinge': {
    start: {
      pivot: { x: 172, y: 110.5 },
      torsoRotation: 0,
      nearArm: { upperAngle: -32, lowerAngle: 40 },
      nearLeg: { x: 172, y: 192 },
    },
    end: {
      pivot: { x: 145, y: 117 },
      torsoRotation: 58,
      headRotation: -8,
      nearArm: { upperAngle: -94, lowerAngle: -20 },
    },
    fixtures: [buildWall(132, 'right')],
  },
  'standing-kickback': {
    start: {
      pivot: { x: 168, y: 110 },
      torsoRotation: 6,
      nearArm: { x: 204, y: 112 },
      nearLeg: { upperAngle: 0, lowerAngle: 0 },
      farLeg: { x: 168, y: 192 },
    },
    end: { torsoRotation: 10, nearLeg: { upperAngle: -26, lowerAngle: -26 }, nearFootRotation: 26 },
    fixtures: [buildCounter(198)],
  },
  'glute-bridge': {
    pivotJoint: 'shoulder',
    start: {
      pivot: { x: 130, y: 185 },
      torsoRotation: -90,
      headRotation: 10,
      nearArm: { upperAngle: 75, lowerAngle: 88 },
      nearLeg: { x: 212, y: 190 },
    },
    end: { torsoRotation: -115, headRotation: 35 },
    fixtures: [MAT],
  },
  'good-morning': {
    start: {
      pivot: { x: 174, y: 110.5 },
      torsoRotation: 0,
      nearArm: { upperAngle: 8, lowerAngle: 166 },
      nearLeg: { x: 174, y: 192 },
    },
    end: {
      pivot: { x: 149, y: 117 },
      torsoRotation: 66,
      headRotation: -8,
      nearArm: { upperAngle: -52, lowerAngle: 104 },
    },
  },
  'single-leg-hinge': {
    start: {
      pivot: { x: 156, y: 111 },
      torsoRotation: 7,
      nearArm: { x: 195, y: 112 },
      nearLeg: { upperAngle: -2, lowerAngle: -10 },
      farLeg: { x: 156, y: 193 },
    },
    end: {
      pivot: { x: 148, y: 112 },
      torsoRotation: 54,
      headRotation: -6,
      nearLeg: { upperAngle: -54, lowerAngle: -58 },
      nearFootRotation: 58,
    },
    fixtures: [buildCounter(191)],
  },
  'dumbbell-deadlift': {
    start: {
      pivot: { x: 174, y: 110.5 },
      torsoRotation: 0,
      nearArm: { upperAngle: 11, lowerAngle: 11 },
      nearLeg: { x: 174, y: 192 },
    },
    end: {
      pivot: { x: 148, y: 117 },
      torsoRotation: 60,
      headRotation: -8,
      nearArm: { upperAngle: -5, lowerAngle: -5 },
    },
    attachment: { type: 'dumbbellPair' },
  },
  'dumbbell-glute-bridge': {
    pivotJoint: 'shoulder',
    start: {
      pivot: { x: 130, y: 185 },
      torsoRotation: -90,
      headRotation: 10,
      nearArm: { x: 176, y: 166 },
      nearLeg: { x: 212, y: 190 },
    },
    end: { torsoRotation: -115, headRotation: 35, nearArm: { x: 166, y: 147 } },
    fixtures: [MAT],
    attachment: { type: 'dumbbell', rotation: -20 },
  },
  'band-deadlift': {
    start: {
      pivot: { x: 174, y: 110.5 },
      torsoRotation: 0,
      nearArm: { upperAngle: 8, lowerAngle: 8 },
      nearLeg: { x: 174, y: 192 },
    },
    end: {
      pivot: { x: 148, y: 119 },
      torsoRotation: 56,
      headRotation: -8,
      nearArm: { upperAngle: -3, lowerAngle: -3 },
    },
    attachment: { type: 'band', anchor: { x: 180, y: 200 } },
  },
  'cable-pull-through': {
    start: {
      pivot: { x: 205, y: 110.5 },
      torsoRotation: 4,
      nearArm: { upperAngle: 11, lowerAngle: 11 },
      nearLeg: { x: 203, y: 192 },
    },
    end: {
      pivot: { x: 178, y: 118 },
      torsoRotation: 58,
      headRotation: -8,
      nearArm: { upperAngle: -22, lowerAngle: -22 },
    },
    fixtures: [buildWeightStack(72), buildPulley({ x: 112, y: 182 })],
    attachment: { type: 'cable', anchor: { x: 112, y: 182 }, handleWidth: 10 },
  },
};
