import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const TREND_SURFACE_COLOR = '#0E2C44';

const DATA_POINTS = [
  { cx: 42, cy: 67 },
  { cx: 64, cy: 81 },
  { cx: 92, cy: 69 },
  { cx: 116, cy: 86 },
  { cx: 144, cy: 69 },
  { cx: 170, cy: 84 },
  { cx: 198, cy: 70 },
  { cx: 218, cy: 93 },
  { cx: 246, cy: 79 },
  { cx: 270, cy: 96 },
];

/** Draws data points around a smoothed line, over hills. */
export function TrendScene(): ReactElement {
  return (
    <>
      <Sky topColor="#10284A" middleColor="#1D5A78" bottomColor="#62C4BC" height={120} />
      <Sun x={268} y={52} radius={17} />
      <Terrain topEdge="M0 78C50 62 110 70 160 68S210 52 240 58 310 70 350 52" color="#1A566E" />
      <Terrain topEdge="M0 100C60 88 120 104 190 103S300 96 350 88" color="#134058" />
      <G fill="#CCFBF1" fillOpacity={0.6}>
        {DATA_POINTS.map((point) => (
          <Circle key={point.cx} {...point} r={2.4} />
        ))}
      </G>
      <Path
        d="M24 73C56 70 76 78 106 78S156 73 186 78 222 87 250 87 284 89 302 91"
        fill="none"
        stroke="#2DD4BF"
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Halo x={302} y={91} radius={20} color="#5EEAD4" />
      <Circle cx={302} cy={91} r={5.5} fill="#FFFFFF" stroke="#2DD4BF" strokeWidth={3} />
      <Ground variant="low" color={TREND_SURFACE_COLOR} />
    </>
  );
}
