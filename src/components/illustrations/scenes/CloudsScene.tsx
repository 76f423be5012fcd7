import type { ReactElement } from 'react';

import { Cloud } from '@/components/illustrations/scenes/parts/Cloud';
import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const CLOUDS_SURFACE_COLOR = '#1A2C48';

/** Draws clouds that partly cover the sun, over hills. */
export function CloudsScene(): ReactElement {
  return (
    <>
      <Sky topColor="#1A2C50" middleColor="#3E5C88" bottomColor="#A6BEDC" height={120} />
      <Sun x={282} y={48} radius={19} />
      <Cloud x={310} y={76} scale={0.9} color="#B4C8E4" />
      <Cloud x={248} y={74} scale={1.4} color="#E8F0FB" />
      <Cloud x={160} y={82} scale={0.55} color="#C7D7EE" opacity={0.6} />
      <Terrain topEdge="M0 88C44 70 92 78 140 92S270 82 350 90" color="#42608C" />
      <Terrain topEdge="M0 104C70 90 140 110 210 103S310 94 350 102" color="#2B446C" />
      <Tree x={44} y={97} scale={0.75} color={CLOUDS_SURFACE_COLOR} />
      <Tree x={58} y={98} scale={0.55} color={CLOUDS_SURFACE_COLOR} />
      <Ground variant="low" color={CLOUDS_SURFACE_COLOR} />
    </>
  );
}
