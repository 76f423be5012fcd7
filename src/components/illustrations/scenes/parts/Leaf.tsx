import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface LeafProps {
  x: number;
  y: number;
  scale: number;
  rotationDegrees: number;
  color: string;
}

/** Draws a leaf with its base at (x, y), rotated clockwise from vertical by rotationDegrees. */
export function Leaf({ x, y, scale, rotationDegrees, color }: LeafProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`}>
      <Path d="M0 0C-12-8-10-23 0-32C10-23 12-8 0 0Z" fill={color} />
      <Path d="M0-32C10-23 12-8 0 0Z" fill="#042F2E" opacity={0.14} />
    </G>
  );
}
