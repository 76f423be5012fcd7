import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface ReedsProps {
  x: number;
  y: number;
  color: string;
}

export function Reeds({ x, y, color }: ReedsProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill="none" stroke={color} strokeLinecap="round">
      <Path d="M0 0Q0-16-2-32M5 0Q5-12 8-25M-3 0Q-5-12-11-17M8 0Q10-8 16-12" strokeWidth={1.4} />
      <Path d="M-1-21L-1.6-28M6.3-16L7.3-21" strokeWidth={4} />
    </G>
  );
}
