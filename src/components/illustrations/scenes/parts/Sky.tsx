import type { ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCENE_WIDTH } from '@/components/illustrations/scenes/parts/dimensions';
import { useGradientId } from '@/components/illustrations/scenes/parts/useGradientId';

interface SkyProps {
  topColor: string;
  middleColor: string;
  bottomColor: string;
  height: number;
  width?: number;
}

export function Sky({ topColor, middleColor, bottomColor, height, width = SCENE_WIDTH }: SkyProps): ReactElement {
  const gradientId = useGradientId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={0.5} stopColor={middleColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}
