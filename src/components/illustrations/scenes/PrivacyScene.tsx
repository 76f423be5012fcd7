import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Stars } from '@/components/illustrations/scenes/parts/Stars';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';

export const PRIVACY_SURFACE_COLOR = '#0E2840';

/** Draws a small house with one lit window at night. */
export function PrivacyScene(): ReactElement {
  return (
    <>
      <Sky topColor="#0F2044" middleColor="#1F4C74" bottomColor="#58A6AE" height={116} />
      <Stars />
      <Halo x={258} y={78} radius={72} color="#FFE3B8" />
      <Terrain topEdge="M0 90C50 72 100 80 150 90S280 76 350 84" color="#205A76" />
      <Terrain topEdge="M0 106C70 92 130 108 200 102S310 96 350 102" color="#16405C" />
      <House />
      <Tree x={204} y={100} scale={0.9} color={PRIVACY_SURFACE_COLOR} />
      <Tree x={308} y={99} scale={1.4} color={PRIVACY_SURFACE_COLOR} />
      <Tree x={326} y={102} scale={0.95} color={PRIVACY_SURFACE_COLOR} />
      <Ground variant="low" color={PRIVACY_SURFACE_COLOR} />
    </>
  );
}

function House(): ReactElement {
  return (
    <>
      <Rect x={271} y={42} width={8} height={20} rx={1.5} fill={PRIVACY_SURFACE_COLOR} />
      <Path d="M230 68L258 44L286 68V104H230Z" fill="#7FA9C2" />
      <Path
        d="M224 71L258 42L292 71"
        fill="none"
        stroke={PRIVACY_SURFACE_COLOR}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M237 104V84A7 7 0 0 1 251 84V104Z" fill="#0F6E72" />
      <Circle cx={248} cy={93} r={1} fill="#CCFBF1" />
      <Halo x={269} y={83} radius={17} color="#FFE3B8" />
      <Rect x={260} y={74} width={18} height={18} rx={2.5} fill="#FFDB94" />
      <Path d="M269 74V92M260 83H278" stroke="#E08E4A" strokeWidth={1.5} />
      <Path d="M237 104C234 110 220 112 210 120H240C244 114 251 110 251 104Z" fill="#7FA9C2" opacity={0.35} />
    </>
  );
}
