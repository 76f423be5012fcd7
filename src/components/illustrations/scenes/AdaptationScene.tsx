import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Birds } from '@/components/illustrations/scenes/parts/Birds';
import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Reeds } from '@/components/illustrations/scenes/parts/Reeds';
import { Reflection } from '@/components/illustrations/scenes/parts/Reflection';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const ADAPTATION_SURFACE_COLOR = '#1B2650';

/** Draws stepping stones across water at dawn. */
export function AdaptationScene(): ReactElement {
  return (
    <>
      <Sky topColor="#1F2858" middleColor="#625490" bottomColor="#FBB5A0" height={104} />
      <Sun x={290} y={66} radius={19} />
      <Birds x={226} y={40} />
      <Terrain topEdge="M0 72C34 60 66 64 104 72S180 76 250 76C300 76 320 62 350 62" color="#5A5494" />
      <Terrain topEdge="M0 76H350" color="#4A5C9E" />
      <Terrain topEdge="M0 98C80 92 160 100 230 98S320 94 350 97" color="#3E4F90" />
      <Reflection x={292} horizonY={76} />
      <Path
        d="M58 86H92M104 92H122M138 84H164M258 105H282"
        stroke="#A5B4FC"
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.35}
      />
      <Stone x={258} y={80} scale={0.34} />
      <Stone x={234} y={85} scale={0.48} />
      <Stone x={246} y={96} scale={0.64} />
      <Stone x={205} y={101} scale={0.82} />
      <Stone x={154} y={108} scale={1.05} />
      <Reeds x={322} y={116} color={ADAPTATION_SURFACE_COLOR} />
      <Reeds x={34} y={118} color={ADAPTATION_SURFACE_COLOR} />
      <Ground variant="low" color={ADAPTATION_SURFACE_COLOR} />
    </>
  );
}

interface StoneProps {
  x: number;
  y: number;
  scale: number;
}

function Stone({ x, y, scale }: StoneProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={1} rx={28} ry={6} fill="#C7D2FE" opacity={0.18} />
      <Path d="M-22 0C-22-8-12-14 0-14S21-8 22 0C18 5-18 5-22 0Z" fill="#8F88B8" />
      <Path d="M-15-10C-8-15 10-17 19-6C12-2-10-3-15-10Z" fill="#F3D5CE" />
    </G>
  );
}
