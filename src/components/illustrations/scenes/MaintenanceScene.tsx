import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Birds } from '@/components/illustrations/scenes/parts/Birds';
import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Reeds } from '@/components/illustrations/scenes/parts/Reeds';
import { Reflection } from '@/components/illustrations/scenes/parts/Reflection';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const MAINTENANCE_SURFACE_COLOR = '#0D3448';

/** Draws a sailing boat on a still lake with a level horizon. */
export function MaintenanceScene(): ReactElement {
  return (
    <>
      <Sky topColor="#12335A" middleColor="#2F6C8C" bottomColor="#FAD0A0" height={108} />
      <Sun x={292} y={80} radius={22} />
      <Terrain topEdge="M0 72C30 64 56 68 84 75S130 80 160 82H350" color="#2A667E" />
      <Terrain topEdge="M0 82H350" color="#2B8494" />
      <Terrain topEdge="M0 103H350" color="#227084" />
      <Reflection x={292} horizonY={82} />
      <Path
        d="M62 91H98M120 97H150M200 102H252M212 108H240"
        stroke="#CCFBF1"
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.3}
      />
      <Boat />
      <Birds x={304} y={36} />
      <Reeds x={32} y={118} color={MAINTENANCE_SURFACE_COLOR} />
      <Ground variant="low" color={MAINTENANCE_SURFACE_COLOR} />
    </>
  );
}

function Boat(): ReactElement {
  return (
    <>
      <Path d="M228 33V90" stroke={MAINTENANCE_SURFACE_COLOR} strokeWidth={1.8} strokeLinecap="round" />
      <Path d="M226 35C212 48 202 66 199 84H226Z" fill="#FFF7ED" />
      <Path d="M230 44C242 56 249 70 251 84H230Z" fill="#5EEAD4" />
      <Path d="M196 88H257C253 95 248 99 242 99H208C202 98 198 94 196 88Z" fill="#F59E5B" />
      <Path d="M196 88H257L255 91H197.2Z" fill="#FFD9AE" />
    </>
  );
}
