import { buildBench, buildChair, buildCounter, MAT } from '@/components/illustrations/exercise/fixtures';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

export const CORE_ANIMATIONS: Record<string, ExerciseAnimation> = {
  'standing-march': {
    start: {
      pivot: { x: 168, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 0, lowerAngle: 12 },
      farArm: { upperAngle: 0, lowerAngle: 12 },
      nearLeg: { upperAngle: 0, lowerAngle: 0 },
      farLeg: { x: 168, y: 192 },
    },
    end: {
      nearArm: { upperAngle: -28, lowerAngle: 24 },
      farArm: { upperAngle: 28, lowerAngle: 110 },
      nearLeg: { upperAngle: 82, lowerAngle: -4 },
      nearFootRotation: 12,
    },
  },
  'counter-plank': {
    pivotJoint: 'ankle',
    start: {
      pivot: { x: 102, y: 188 },
      torsoRotation: 30.5,
      nearArm: { x: 214, y: 112 },
      nearLeg: { x: 102, y: 188 },
      nearFootRotation: 18,
    },
    end: { headRotation: 4 },
    fixtures: [buildCounter(212)],
  },
  'seated-knee-lift': {
    start: {
      pivot: { x: 160, y: 146 },
      torsoRotation: 0,
      nearArm: { x: 165, y: 157 },
      nearLeg: { upperAngle: 83, lowerAngle: 0 },
      farLeg: { x: 201, y: 192 },
    },
    end: { nearLeg: { upperAngle: 116, lowerAngle: 12 }, nearFootRotation: 8 },
    fixtures: [buildChair(156)],
  },
  'dead-bug': {
    start: {
      pivot: { x: 182, y: 185 },
      torsoRotation: -90,
      headRotation: 10,
      nearArm: { upperAngle: 178, lowerAngle: 178 },
      farArm: { upperAngle: 178, lowerAngle: 178 },
      nearLeg: { upperAngle: 176, lowerAngle: 90 },
      farLeg: { upperAngle: 176, lowerAngle: 90 },
      nearFootRotation: -75,
      farFootRotation: -75,
    },
    end: { farArm: { upperAngle: 248, lowerAngle: 248 }, nearLeg: { upperAngle: 108, lowerAngle: 102 } },
    fixtures: [MAT],
  },
  'bird-dog': {
    start: {
      pivot: { x: 158, y: 149 },
      torsoRotation: 72.5,
      headRotation: 8,
      nearArm: { upperAngle: 0, lowerAngle: 0 },
      farArm: { upperAngle: 0, lowerAngle: 0 },
      nearLeg: { upperAngle: 0, lowerAngle: -90 },
      farLeg: { upperAngle: 0, lowerAngle: -90 },
      nearFootRotation: 155,
      farFootRotation: 155,
    },
    end: {
      farArm: { upperAngle: 94, lowerAngle: 94 },
      nearLeg: { upperAngle: -82, lowerAngle: -82 },
      nearFootRotation: 95,
    },
    fixtures: [MAT],
  },
  'kneeling-plank': {
    pivotJoint: 'knee',
    start: {
      pivot: { x: 140, y: 190 },
      torsoRotation: 73,
      nearArm: { x: 251, y: 193.5 },
      nearLeg: { upperAngle: -73, lowerAngle: -90 },
      nearFootRotation: 155,
    },
    end: { headRotation: 4 },
    fixtures: [MAT],
  },
  'suitcase-march': {
    start: {
      pivot: { x: 168, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: -2, lowerAngle: -2 },
      farArm: { upperAngle: 4, lowerAngle: 10 },
      nearLeg: { x: 168, y: 192 },
      farLeg: { upperAngle: 0, lowerAngle: 0 },
    },
    end: { farLeg: { upperAngle: 72, lowerAngle: -6 }, farFootRotation: 12 },
    attachment: { type: 'dumbbell', rotation: 0 },
  },
  'band-lean-back': {
    start: {
      pivot: { x: 154, y: 146 },
      torsoRotation: 0,
      nearArm: { upperAngle: 48, lowerAngle: 56 },
      nearLeg: { x: 216, y: 191 },
      nearFootRotation: -35,
    },
    end: { torsoRotation: -22, headRotation: 6, nearArm: { upperAngle: 54, lowerAngle: 62 } },
    fixtures: [buildChair(138)],
    attachment: { type: 'band', anchor: { x: 227, y: 194 } },
  },
  'bench-knee-tuck': {
    start: {
      pivot: { x: 166, y: 146 },
      torsoRotation: -26,
      headRotation: 14,
      nearArm: { x: 140, y: 159 },
      nearLeg: { upperAngle: 80, lowerAngle: 22 },
      nearFootRotation: -20,
    },
    end: { torsoRotation: -28, nearLeg: { upperAngle: 130, lowerAngle: 42 }, nearFootRotation: -25 },
    fixtures: [buildBench(96, 184)],
  },
};
