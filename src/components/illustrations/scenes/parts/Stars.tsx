import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

const STARS = [
  { cx: 40, cy: 66, r: 1.4 },
  { cx: 96, cy: 70, r: 1 },
  { cx: 152, cy: 65, r: 1 },
  { cx: 198, cy: 54, r: 1.6 },
  { cx: 214, cy: 26, r: 1 },
  { cx: 318, cy: 24, r: 1 },
  { cx: 334, cy: 48, r: 1.6 },
];

export function Stars(): ReactElement {
  return (
    <G fill="#E0E7FF" fillOpacity={0.8}>
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} />
      ))}
    </G>
  );
}
