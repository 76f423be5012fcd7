import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';

export const MEAL_SURFACE_COLOR = '#3E2620';

/** Draws a bowl of leaves, egg and tomato. */
export function MealScene(): ReactElement {
  return (
    <>
      <Sky topColor="#4A2A22" middleColor="#954F2B" bottomColor="#E8975A" height={122} />
      <Halo x={248} y={70} radius={94} color="#FFEDD5" />
      <Path d="M214 70C200 54 206 40 208 36C224 42 230 56 228 70Z" fill="#34C79A" />
      <Path d="M226 70C220 50 230 36 236 32C246 44 246 60 240 70Z" fill="#6EE7B7" />
      <Circle cx={280} cy={64} r={13} fill="#F87157" />
      <Ellipse cx={256} cy={60} rx={14} ry={17} fill="#FFF7ED" />
      <Circle cx={256} cy={61} r={7} fill="#FBBF24" />
      <Path d="M196 68H302C302 92 286 104 270 110H228C212 104 196 92 196 68Z" fill="#CCFBF1" />
      <Path d="M197.5 80H300.5L298.1 87H199.9Z" fill="#14B8A6" />
      <Ground variant="level" color={MEAL_SURFACE_COLOR} />
    </>
  );
}
