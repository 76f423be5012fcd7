import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const WORKOUT_SURFACE_COLOR = '#172B63';

/** Draws a kettlebell, a dumbbell and a water bottle. */
export function WorkoutScene(): ReactElement {
  return (
    <>
      <Sky topColor="#1B2F73" middleColor="#2F5BC0" bottomColor="#78AEF5" height={124} />
      <Halo x={254} y={70} radius={88} color="#DBEAFE" />
      <Terrain topEdge="M0 96C60 78 120 102 190 96S300 84 350 94" color="#25459A" />
      <Path d="M236 62C226 30 284 30 274 62" fill="none" stroke="#F59E5B" strokeWidth={9} strokeLinecap="round" />
      <Path d="M238 108A30 30 0 1 1 272 108Z" fill="#FDBA74" />
      <Path d="M236 78A20 20 0 0 1 249 64" fill="none" stroke="#FFEDD5" strokeWidth={4} strokeLinecap="round" />
      <Rect x={160} y={93} width={48} height={7} rx={3} fill="#CCFBF1" />
      <Rect x={152} y={83} width={16} height={27} rx={6} fill="#2DD4BF" />
      <Rect x={198} y={83} width={16} height={27} rx={6} fill="#2DD4BF" />
      <Rect x={298} y={68} width={19} height={42} rx={7} fill="#DBEAFE" />
      <Rect x={302} y={60} width={11} height={9} rx={3} fill="#2DD4BF" />
      <Ground variant="level" color={WORKOUT_SURFACE_COLOR} />
    </>
  );
}
