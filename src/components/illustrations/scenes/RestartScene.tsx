import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Leaf } from '@/components/illustrations/scenes/parts/Leaf';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const RESTART_SURFACE_COLOR = '#0E3833';

/** Draws a seedling in front of the rising sun. */
export function RestartScene(): ReactElement {
  return (
    <>
      <Sky topColor="#12364A" middleColor="#2C6568" bottomColor="#FBC083" height={116} />
      <Sun x={258} y={68} radius={37} />
      <Terrain topEdge="M0 88C44 72 90 78 140 90S230 98 272 94 326 80 350 82" color="#2F8470" />
      <Terrain topEdge="M0 104C60 90 120 110 180 108C216 107 230 98 258 98S310 108 350 102" color="#1A5E51" />
      <Seedling />
      <Leaf x={184} y={112} scale={0.4} rotationDegrees={-44} color="#6EE7B7" />
      <Leaf x={184} y={112} scale={0.5} rotationDegrees={34} color="#34C79A" />
      <Leaf x={320} y={110} scale={0.44} rotationDegrees={-30} color="#34C79A" />
      <Leaf x={320} y={110} scale={0.34} rotationDegrees={46} color="#6EE7B7" />
      <Ground variant="rolling" color={RESTART_SURFACE_COLOR} />
    </>
  );
}

function Seedling(): ReactElement {
  return (
    <>
      <Path
        d="M257 108C260 94 254 84 260 70M257 84Q256 78 251 75"
        fill="none"
        stroke="#22B086"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Leaf x={253} y={77} scale={0.92} rotationDegrees={-56} color="#22B086" />
      <Leaf x={259} y={73} scale={1.1} rotationDegrees={40} color="#12977A" />
      <Path d="M220 119C236 113 242 104 258 104S280 110 298 114Z" fill={RESTART_SURFACE_COLOR} />
    </>
  );
}
