import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

interface TreeProps {
  x: number;
  y: number;
  scale: number;
  color: string;
}

export function Tree({ x, y, scale, color }: TreeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Rect x={-1} y={-6} width={2} height={12} />
      <Path d="M0-30C8-20 9-4 0-3C-9-4-8-20 0-30Z" />
    </G>
  );
}
