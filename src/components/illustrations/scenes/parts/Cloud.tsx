import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface CloudProps {
  x: number;
  y: number;
  scale: number;
  color: string;
  opacity?: number;
}

/** Draws a cloud with the centre of its base at (x, y). */
export function Cloud({ x, y, scale, color, opacity = 1 }: CloudProps): ReactElement {
  return (
    <Path
      d="M-22 0A8 8 0 1 1-19-15.4A14 14 0 0 1 8-20A10 10 0 0 1 22-14A7 7 0 1 1 23 0Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
      opacity={opacity}
    />
  );
}
