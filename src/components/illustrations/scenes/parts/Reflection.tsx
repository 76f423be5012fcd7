import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface ReflectionProps {
  x: number;
  horizonY: number;
}

/** Draws the sun's reflection on water, centred on x below horizonY. */
export function Reflection({ x, horizonY }: ReflectionProps): ReactElement {
  return (
    <G transform={`translate(${x} ${horizonY})`} stroke="#FFE3B8" strokeWidth={2} strokeLinecap="round">
      <Path d="M-19 4H19" opacity={0.75} />
      <Path d="M-13 10H13" opacity={0.5} />
      <Path d="M-6 16H6" opacity={0.3} />
    </G>
  );
}
