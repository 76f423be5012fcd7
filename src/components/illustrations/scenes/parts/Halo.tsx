import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

const RING_RADIUS_RATIOS = [1, 0.73, 0.54];

interface HaloProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

export function Halo({ x, y, radius, color }: HaloProps): ReactElement {
  return (
    <G fill={color} fillOpacity={0.07}>
      {RING_RADIUS_RATIOS.map((ratio) => (
        <Circle key={ratio} cx={x} cy={y} r={radius * ratio} />
      ))}
    </G>
  );
}
