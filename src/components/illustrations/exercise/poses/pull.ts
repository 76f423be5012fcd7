import {
  buildBench,
  buildChair,
  buildDoorFrame,
  buildPulley,
  buildWeightStack,
} from '@/components/illustrations/exercise/fixtures';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

export const PULL_ANIMATIONS: Record<string, ExerciseAnimation> = {
  'towel-row': {
    start: {
      pivot: { x: 154, y: 115 },
      torsoRotation: 42,
      headRotation: -6,
      nearArm: { x: 186, y: 138 },
      nearLeg: { x: 172, y: 192 },
    },
    end: { nearArm: { x: 180, y: 112 } },
    attachment: { type: 'towel' },
  },
  'shoulder-blade-squeeze': {
    start: {
      pivot: { x: 170, y: 110 },
      torsoRotation: 0,
      nearArm: { upperAngle: 76, lowerAngle: 84 },
      nearLeg: { x: 170, y: 192 },
    },
    end: { nearArm: { upperAngle: -48, lowerAngle: 78 } },
  },
  'door-frame-row': {
    pivotJoint: 'ankle',
    start: { pivot: { x: 174, y: 192 }, torsoRotation: -3, nearArm: { x: 199, y: 84 }, nearLeg: { x: 174, y: 192 } },
    end: { torsoRotation: -14 },
    fixtures: [buildDoorFrame(199)],
  },
  'one-arm-dumbbell-row': {
    start: {
      pivot: { x: 132, y: 117 },
      torsoRotation: 68,
      headRotation: -8,
      nearArm: { x: 171, y: 157 },
      farArm: { x: 190, y: 156 },
      nearLeg: { x: 110, y: 192 },
      farLeg: { x: 148, y: 193 },
    },
    end: { nearArm: { x: 152, y: 122 } },
    fixtures: [buildChair(214, 'left')],
    attachment: { type: 'dumbbell', rotation: 0 },
  },
  'bent-over-dumbbell-row': {
    start: {
      pivot: { x: 150, y: 117 },
      torsoRotation: 55,
      headRotation: -6,
      nearArm: { x: 187, y: 148.5 },
      nearLeg: { x: 171, y: 192 },
    },
    end: { nearArm: { x: 170, y: 119 } },
    attachment: { type: 'dumbbellPair' },
  },
  'seated-band-row': {
    start: {
      pivot: { x: 146, y: 146 },
      torsoRotation: 0,
      nearArm: { x: 194, y: 131 },
      nearLeg: { x: 212, y: 191 },
      nearFootRotation: -35,
    },
    end: { nearArm: { x: 155, y: 128 } },
    fixtures: [buildChair(138)],
    attachment: { type: 'band', anchor: { x: 223, y: 194 } },
  },
  'bent-over-band-row': {
    start: {
      pivot: { x: 150, y: 117 },
      torsoRotation: 52,
      headRotation: -6,
      nearArm: { x: 185, y: 146.5 },
      nearLeg: { x: 171, y: 192 },
    },
    end: { nearArm: { x: 171, y: 118 } },
    attachment: { type: 'band', anchor: { x: 178, y: 200 } },
  },
  'seated-cable-row': {
    start: {
      pivot: { x: 122, y: 146 },
      torsoRotation: 4,
      nearArm: { x: 178, y: 123 },
      nearLeg: { x: 197, y: 168 },
      nearFootRotation: -70,
    },
    end: { torsoRotation: -3, nearArm: { x: 140, y: 125 } },
    fixtures: [
      buildBench(88, 158),
      buildWeightStack(240),
      buildPulley({ x: 234, y: 125 }),
      { strokePath: 'M217 151L205 184V199H240M212 168H240' },
    ],
    attachment: { type: 'cable', anchor: { x: 234, y: 125 }, handleWidth: 12 },
  },
  'lat-pulldown': {
    start: {
      pivot: { x: 150, y: 146 },
      torsoRotation: -6,
      headRotation: -4,
      nearArm: { x: 168, y: 48.5 },
      nearLeg: { x: 192, y: 192 },
    },
    end: { torsoRotation: -14, nearArm: { x: 163, y: 104 } },
    fixtures: [
      buildBench(130, 176),
      buildWeightStack(222),
      buildPulley({ x: 170, y: 27 }),
      { strokePath: 'M170 22H222M176 136H222M176 132h12v6h-12Z' },
    ],
    attachment: { type: 'cable', anchor: { x: 170, y: 27 }, handleWidth: 40 },
  },
};
