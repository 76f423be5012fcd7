import {
  buildBench,
  buildChair,
  buildCounter,
  buildWall,
  buildWeightStack,
} from '@/components/illustrations/exercise/fixtures';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

export const SQUAT_ANIMATIONS: Record<string, ExerciseAnimation> = {
  'chair-squat': {
    start: {
      pivot: { x: 185, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 4, lowerAngle: 10 },
      nearLeg: { x: 185, y: 192 },
    },
    end: {
      pivot: { x: 150, y: 145 },
      torsoRotation: 36,
      headRotation: -20,
      nearArm: { upperAngle: 78, lowerAngle: 92 },
    },
    fixtures: [buildChair(140)],
  },
  'counter-mini-squat': {
    start: { pivot: { x: 160, y: 110 }, torsoRotation: 2, nearArm: { x: 192, y: 112 }, nearLeg: { x: 160, y: 192 } },
    end: { pivot: { x: 144, y: 118.5 }, torsoRotation: 22, headRotation: -14 },
    fixtures: [buildCounter(186)],
  },
  'shallow-wall-slide': {
    start: {
      pivot: { x: 159, y: 115 },
      torsoRotation: 0,
      headRotation: 12,
      nearArm: { upperAngle: 6, lowerAngle: 14 },
      nearLeg: { x: 186, y: 192 },
    },
    end: { pivot: { x: 159, y: 123 } },
    fixtures: [buildWall(146, 'right')],
  },
  'bodyweight-squat': {
    start: {
      pivot: { x: 178, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 4, lowerAngle: 10 },
      nearLeg: { x: 178, y: 192 },
    },
    end: {
      pivot: { x: 149, y: 149 },
      torsoRotation: 36,
      headRotation: -22,
      nearArm: { upperAngle: 84, lowerAngle: 92 },
    },
  },
  'supported-split-squat': {
    start: {
      pivot: { x: 153, y: 120 },
      torsoRotation: 7,
      nearArm: { x: 201, y: 112 },
      nearLeg: { x: 185, y: 192 },
      farLeg: { x: 106, y: 184 },
      farFootRotation: 50,
    },
    end: { pivot: { x: 149, y: 143 } },
    fixtures: [buildCounter(200)],
  },
  'goblet-squat': {
    start: {
      pivot: { x: 178, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 14, lowerAngle: 146 },
      nearLeg: { x: 178, y: 192 },
    },
    end: {
      pivot: { x: 151, y: 148 },
      torsoRotation: 30,
      headRotation: -20,
      nearArm: { upperAngle: 10, lowerAngle: 140 },
    },
    attachment: { type: 'dumbbell', rotation: 90 },
  },
  'dumbbell-mini-squat': {
    start: {
      pivot: { x: 178, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 0, lowerAngle: 2 },
      nearLeg: { x: 178, y: 192 },
    },
    end: { pivot: { x: 162, y: 119 }, torsoRotation: 22, headRotation: -14 },
    attachment: { type: 'dumbbellPair' },
  },
  'band-squat': {
    start: {
      pivot: { x: 178, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 26, lowerAngle: 178 },
      nearLeg: { x: 178, y: 192 },
    },
    end: {
      pivot: { x: 151, y: 146 },
      torsoRotation: 32,
      headRotation: -20,
      nearArm: { upperAngle: 18, lowerAngle: 172 },
    },
    attachment: { type: 'band', anchor: { x: 184, y: 200 } },
  },
  'band-mini-squat': {
    start: {
      pivot: { x: 178, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 2, lowerAngle: 6 },
      nearLeg: { x: 178, y: 192 },
    },
    end: { pivot: { x: 162, y: 119 }, torsoRotation: 22, headRotation: -14 },
    attachment: { type: 'band', anchor: { x: 184, y: 200 } },
  },
  'leg-press': {
    start: {
      pivot: { x: 116, y: 146 },
      torsoRotation: -26,
      headRotation: 14,
      nearArm: { x: 122, y: 156 },
      nearLeg: { x: 195, y: 134 },
      nearFootRotation: -99,
    },
    end: { nearLeg: { x: 174, y: 137.5 } },
    fixtures: [
      buildBench(98, 138),
      { strokePath: 'M102 156L72 94l-3 1.5L99 157.5ZM106 199H250' },
      buildWeightStack(250),
    ],
    attachment: { type: 'footPlate', anchor: { x: 250, y: 120 } },
  },
};
