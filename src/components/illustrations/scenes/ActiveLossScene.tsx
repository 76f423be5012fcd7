import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const ACTIVE_LOSS_SURFACE_COLOR = '#0C3636';

/** Draws a footpath that winds down through hills. */
export function ActiveLossScene(): ReactElement {
  return (
    <>
      <Sky topColor="#10344C" middleColor="#1E6272" bottomColor="#D9E6A8" height={120} />
      <Sun x={300} y={70} radius={20} />
      <Terrain topEdge="M0 82C40 66 80 72 120 80S260 84 300 78 336 74 350 76" color="#4BA58C" />
      <Terrain topEdge="M0 100C70 98 130 84 176 66C200 56 214 52 230 54C270 60 290 92 350 94" color="#278570" />
      <Terrain topEdge="M0 92C50 82 100 100 160 94S240 80 280 90 330 102 350 100" color="#17635A" />
      <Path
        d="M222 53.5C204 60 208 65 228 68C244 71 236 74 218 78C190 85 196 95 232 99C256 102 258 108 248 120H306C308 102 278 95 244 91C218 88 218 84 238 79C262 72 250 66 232 64C216 62 216 59 226 53.6Z"
        fill="#F5DDAE"
        opacity={0.85}
      />
      <Tree x={252} y={60} scale={0.55} color="#0F4541" />
      <Tree x={166} y={86} scale={0.7} color="#125049" />
      <Tree x={150} y={95} scale={0.95} color="#0F4541" />
      <Tree x={326} y={104} scale={1.15} color={ACTIVE_LOSS_SURFACE_COLOR} />
      <Tree x={40} y={92} scale={0.7} color="#0F4541" />
      <Ground variant="rolling" color={ACTIVE_LOSS_SURFACE_COLOR} />
    </>
  );
}
