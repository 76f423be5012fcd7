import type { ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Tree } from '@/components/illustrations/scenes/parts/Tree';
import { useGradientId } from '@/components/illustrations/scenes/parts/useGradientId';
import { colors } from '@/constants/theme';

/** Renders a decorative sunrise that fills its parent and fades to colors.backgroundDeep at the bottom edge. */
export function WelcomeScene(): ReactElement {
  const fadeGradientId = useGradientId();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="xMidYMax slice" aria-hidden>
      <Defs>
        <LinearGradient id={fadeGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.backgroundDeep} stopOpacity={0} />
          <Stop offset={0.25} stopColor={colors.backgroundDeep} stopOpacity={0.16} />
          <Stop offset={0.7} stopColor={colors.backgroundDeep} stopOpacity={0.8} />
          <Stop offset={0.92} stopColor={colors.backgroundDeep} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Sky topColor="#123A56" middleColor="#2C7480" bottomColor="#F3B27A" width={390} height={290} />
      <Sun x={266} y={196} radius={67} />
      <Path d="M0 262C60 256 110 274 180 263S320 232 390 217V396H0Z" fill="#24767C" />
      <Path d="M0 298C90 292 170 268 260 263S360 263 390 266V396H0Z" fill="#175B66" />
      <Tree x={44} y={290} scale={1.7} color="#124854" />
      <Tree x={70} y={288} scale={1.2} color="#124854" />
      <Path
        d="M290 262C236 268 218 280 240 294C262 310 110 318 30 376H204C236 346 312 328 296 302C286 286 226 278 302 262Z"
        fill="#F5CFA0"
        opacity={0.55}
      />
      <Path d="M0 362C110 368 250 350 390 341V396H0Z" fill="#0F3D49" />
      <Rect y={311} width={390} height={90} fill={`url(#${fadeGradientId})`} />
    </Svg>
  );
}
