import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface BirdsProps {
  x: number;
  y: number;
}

export function Birds({ x, y }: BirdsProps): ReactElement {
  return (
    <Path
      d="M-6-1Q-2-3 0 1Q2-3 6-2M9 8Q12 6 13.5 9Q15 6 18 7"
      transform={`translate(${x} ${y})`}
      fill="none"
      stroke="#FFEDD5"
      strokeWidth={1.2}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={0.8}
    />
  );
}
