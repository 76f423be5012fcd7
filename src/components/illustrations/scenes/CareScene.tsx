import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Leaf } from '@/components/illustrations/scenes/parts/Leaf';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const CARE_SURFACE_COLOR = '#173347';

/** Draws a stethoscope around a heart. */
export function CareScene(): ReactElement {
  return (
    <>
      <Sky topColor="#173350" middleColor="#34637E" bottomColor="#9CCFCB" height={124} />
      <Halo x={254} y={68} radius={86} color="#E0F2FE" />
      <Terrain topEdge="M0 94C60 80 120 102 190 98S300 88 350 96" color="#2A5872" />
      <Leaf x={178} y={109} scale={0.62} rotationDegrees={-38} color="#34C79A" />
      <Leaf x={178} y={109} scale={0.82} rotationDegrees={16} color="#6EE7B7" />
      <Stethoscope />
      <Ground variant="level" color={CARE_SURFACE_COLOR} />
    </>
  );
}

function Stethoscope(): ReactElement {
  return (
    <>
      <G fill="none" strokeLinecap="round">
        <Path d="M232 31C214 30 212 42 215 58M260 31C278 30 280 42 277 58" stroke="#E0F2FE" strokeWidth={3.5} />
        <Path
          d="M215 58C219 78 232 86 246 86S273 78 277 58M246 86C246 110 308 112 308 80"
          stroke="#5EEAD4"
          strokeWidth={5.5}
        />
        <Path d="M231 31H235M257 31H261" stroke="#5EEAD4" strokeWidth={7} />
      </G>
      <Circle cx={308} cy={72} r={11} fill="#E0F2FE" />
      <Circle cx={308} cy={72} r={5.5} fill="#14B8A6" />
      <Path
        d="M246 75C236 68 228 62 228 54C228 44 241 41 246 50C251 41 264 44 264 54C264 62 256 68 246 75Z"
        fill="#FDBA74"
      />
      <Path d="M233 55Q233 50 238 49.5" fill="none" stroke="#FFEDD5" strokeWidth={2.4} strokeLinecap="round" />
    </>
  );
}
