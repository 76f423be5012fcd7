import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const WALK_SURFACE_COLOR = '#0F3D49';

/** Draws a footpath across hills towards a low sun. */
export function WalkScene(): ReactElement {
  return (
    <>
      <Sky topColor="#123A56" middleColor="#2C7480" bottomColor="#F3B27A" height={112} />
      <Sun x={252} y={64} radius={22} />
      <Terrain topEdge="M0 78C40 58 84 60 130 76S214 90 262 78 326 62 350 68" color="#24767C" />
      <Terrain topEdge="M0 98C60 78 110 104 176 96S292 78 350 94" color="#175B66" />
      <Tree x={306} y={84} scale={0.8} color="#124854" />
      <Tree x={322} y={88} scale={1.05} color={WALK_SURFACE_COLOR} />
      <Tree x={38} y={88} scale={0.7} color="#124854" />
      <Path
        d="M262 87C232 92 250 98 226 103S176 112 160 122H222C226 112 262 108 262 100S250 92 268 87Z"
        fill="#F5CFA0"
        opacity={0.55}
      />
      <Ground variant="rolling" color={WALK_SURFACE_COLOR} />
    </>
  );
}
