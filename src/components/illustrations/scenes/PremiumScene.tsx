import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Cloud } from '@/components/illustrations/scenes/parts/Cloud';
import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const PREMIUM_SURFACE_COLOR = '#1B2550';

/** Draws a hot-air balloon over hills at sunrise. */
export function PremiumScene(): ReactElement {
  return (
    <>
      <Sky topColor="#1A2660" middleColor="#5A5096" bottomColor="#FFBC86" height={116} />
      <Sun x={306} y={92} radius={22} />
      <Cloud x={196} y={82} scale={0.62} color="#FFE4D6" opacity={0.5} />
      <Cloud x={316} y={52} scale={0.55} color="#FFE4D6" opacity={0.4} />
      <Terrain topEdge="M0 90C44 74 96 82 146 96S250 104 290 98 332 90 350 90" color="#5A5498" />
      <Terrain topEdge="M0 106C60 92 130 112 200 110S310 100 350 104" color="#353A78" />
      <Tree x={48} y={100} scale={0.55} color={PREMIUM_SURFACE_COLOR} />
      <Tree x={59} y={102} scale={0.42} color={PREMIUM_SURFACE_COLOR} />
      <Balloon />
      <Ground variant="low" color={PREMIUM_SURFACE_COLOR} />
    </>
  );
}

function Balloon(): ReactElement {
  return (
    <G transform="translate(252 24)">
      <Path d="M-7 58L-5 67M7 58L5 67" stroke="#FFF1D6" strokeWidth={1} />
      <Path d="M0 0C16 0 27 11 27 25C27 38 14 47 8 56H-8C-14 47-27 38-27 25C-27 11-16 0 0 0Z" fill="#FB9A56" />
      <Path d="M0 0C11 0 18 11 18 25C18 38 9 47 5 56H-5C-9 47-18 38-18 25C-18 11-11 0 0 0Z" fill="#FFF1D6" />
      <Path d="M0 0C4 0 7 11 7 25C7 38 4 47 2 56H-2C-4 47-7 38-7 25C-7 11-4 0 0 0Z" fill="#2DD4BF" />
      <Rect x={-9} y={55} width={18} height={4} rx={2} fill="#0D9488" />
      <Path d="M-7 66H7L6 73Q6 75 4 75H-4Q-6 75-6 73Z" fill="#5A3040" />
    </G>
  );
}
