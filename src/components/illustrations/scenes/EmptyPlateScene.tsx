import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';

export const EMPTY_PLATE_SURFACE_COLOR = '#3E2620';

/** Draws an empty plate between a fork and a knife. */
export function EmptyPlateScene(): ReactElement {
  return (
    <>
      <Sky topColor="#42262A" middleColor="#8C4C34" bottomColor="#E0925E" height={122} />
      <Halo x={258} y={72} radius={92} color="#FFEDD5" />
      <Plate />
      <Cutlery />
      <Ground variant="level" color={EMPTY_PLATE_SURFACE_COLOR} />
    </>
  );
}

function Plate(): ReactElement {
  return (
    <>
      <Circle cx={258} cy={71} r={38} fill="#FFF7ED" />
      <Circle cx={258} cy={71} r={33} fill="none" stroke="#2DD4BF" strokeWidth={2} />
      <Circle cx={258} cy={71} r={25} fill="#F6DFC4" />
      <Path d="M240 68A18 18 0 0 1 254 53" fill="none" stroke="#FFFFFF" strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

function Cutlery(): ReactElement {
  return (
    <>
      <Path d="M198 42V56M204 42V56M210 42V56" stroke="#FFEDD5" strokeWidth={3} strokeLinecap="round" />
      <Path d="M196.5 55H211.5Q211.5 63 206 65V80H202V65Q196.5 63 196.5 55Z" fill="#FFEDD5" />
      <Rect x={200.5} y={76} width={7} height={35} rx={3.5} fill="#2DD4BF" />
      <Path d="M308 42Q308 39 311 41C318 47 320 60 319 70L313 73V80H308Z" fill="#FFEDD5" />
      <Rect x={307} y={76} width={7} height={35} rx={3.5} fill="#2DD4BF" />
    </>
  );
}
