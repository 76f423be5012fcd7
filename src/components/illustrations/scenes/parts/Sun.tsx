import type { ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { useGradientId } from '@/components/illustrations/scenes/parts/useGradientId';

const HALO_RADIUS_RATIO = 2.6;

interface SunProps {
  x: number;
  y: number;
  radius: number;
}

export function Sun({ x, y, radius }: SunProps): ReactElement {
  const gradientId = useGradientId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#FFF1D6" />
          <Stop offset={1} stopColor="#FDBA74" />
        </LinearGradient>
      </Defs>
      <Halo x={x} y={y} radius={radius * HALO_RADIUS_RATIO} color="#FFE3B8" />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
