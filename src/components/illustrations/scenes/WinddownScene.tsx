import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Stars } from '@/components/illustrations/scenes/parts/Stars';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const WINDDOWN_SURFACE_COLOR = '#1E2054';

/** Draws a crescent moon over hills at night. */
export function WinddownScene(): ReactElement {
  return (
    <>
      <Sky topColor="#151A4A" middleColor="#33348A" bottomColor="#7A68C4" height={112} />
      <Stars />
      <Halo x={262} y={48} radius={52} color="#E0E7FF" />
      <Path d="M266 27A21 21 0 1 0 283 55A17 17 0 0 1 266 27Z" fill="#FEF3D7" />
      <Terrain topEdge="M0 92C50 70 100 78 150 90S270 72 350 86" color="#3A3888" />
      <Terrain topEdge="M0 106C70 90 140 110 210 102S310 94 350 102" color="#2A2A6E" />
      <Ground variant="low" color={WINDDOWN_SURFACE_COLOR} />
    </>
  );
}
