import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Leaf } from '@/components/illustrations/scenes/parts/Leaf';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Stars } from '@/components/illustrations/scenes/parts/Stars';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const REMINDERS_SURFACE_COLOR = '#251E4C';

/** Draws a bell that hangs from a post at dusk. */
export function RemindersScene(): ReactElement {
  return (
    <>
      <Sky topColor="#1C1C50" middleColor="#54408A" bottomColor="#EE9C94" height={120} />
      <Stars />
      <Halo x={256} y={66} radius={66} color="#FFE3B8" />
      <Terrain topEdge="M0 90C50 74 100 82 150 94S280 94 350 82" color="#5C448C" />
      <Terrain topEdge="M0 106C70 92 140 110 210 105S310 96 350 102" color="#3B2E6C" />
      <Tree x={44} y={98} scale={0.7} color={REMINDERS_SURFACE_COLOR} />
      <Path
        d="M304 118V48C304 20 258 20 257 38"
        fill="none"
        stroke={REMINDERS_SURFACE_COLOR}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Leaf x={304} y={114} scale={0.6} rotationDegrees={46} color={REMINDERS_SURFACE_COLOR} />
      <Leaf x={304} y={116} scale={0.5} rotationDegrees={-48} color={REMINDERS_SURFACE_COLOR} />
      <Bell />
      <Ground variant="low" color={REMINDERS_SURFACE_COLOR} />
    </>
  );
}

function Bell(): ReactElement {
  return (
    <G transform="translate(257 40) rotate(8)">
      <Circle r={3.5} fill="none" stroke="#F59E5B" strokeWidth={2.5} />
      <Circle cx={2} cy={45} r={6} fill="#FFF1D6" />
      <Path d="M-22 39C-12 29-22 4 0 4S12 29 22 39Z" fill="#FDBA74" />
      <Rect x={-25} y={37} width={50} height={7} rx={3.5} fill="#F59E5B" />
      <G fill="none" stroke="#FFEDD5" strokeLinecap="round">
        <Path d="M-10 25Q-10 13-4 11" strokeWidth={3} />
        <Path d="M-25 13Q-30 20-28 28M25 13Q30 20 28 28" strokeWidth={2} opacity={0.6} />
      </G>
    </G>
  );
}
