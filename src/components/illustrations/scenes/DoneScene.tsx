import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const DONE_SURFACE_COLOR = '#3B2026';

/** Draws a bench under a tree at sunset, with a check mark on the sun. */
export function DoneScene(): ReactElement {
  return (
    <>
      <Sky topColor="#43223A" middleColor="#8C4338" bottomColor="#FCC66E" height={116} />
      <Sun x={226} y={66} radius={27} />
      <Path
        d="M215 65L223 73L237 57"
        fill="none"
        stroke="#D9773F"
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Terrain topEdge="M0 86C44 70 92 74 140 86S214 90 262 84 326 76 350 80" color="#B8643F" />
      <Terrain topEdge="M0 102C60 86 120 106 184 101S296 92 350 98" color="#7A3D33" />
      <Tree x={42} y={94} scale={0.7} color="#5A2D2C" />
      <Tree x={55} y={95} scale={0.5} color="#5A2D2C" />
      <RoundTree />
      <Bench />
      <Ground variant="rolling" color={DONE_SURFACE_COLOR} />
    </>
  );
}

function RoundTree(): ReactElement {
  return (
    <>
      <Path d="M306 70A13 13 0 0 1 301 45A19 19 0 0 1 337 42A14.5 14.5 0 0 1 334 70Z" fill="#5A2D2C" />
      <Path
        d="M321 112V52M321 70L311 58M321 64L330 55"
        fill="none"
        stroke={DONE_SURFACE_COLOR}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}

function Bench(): ReactElement {
  return (
    <>
      <Path d="M264 80V114M299 80V114" stroke={DONE_SURFACE_COLOR} strokeWidth={3} strokeLinecap="round" />
      <Rect x={257} y={82} width={49} height={5} rx={2} fill="#FDBA74" />
      <Rect x={257} y={89} width={49} height={5} rx={2} fill="#FDBA74" />
      <Rect x={253} y={98} width={57} height={5} rx={2.5} fill="#FFE3B8" />
    </>
  );
}
