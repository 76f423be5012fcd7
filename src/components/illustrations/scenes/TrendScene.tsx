import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const TREND_SURFACE_COLOR = '#0E2C44';

const DATA_POINTS = [
  { cx: 32, cy: 71 },
  { cx: 58, cy: 87 },
  { cx: 92, cy: 74 },
  { cx: 112, cy: 92 },
  { cx: 140, cy: 89 },
  { cx: 170, cy: 73 },
  { cx: 202, cy: 74 },
  { cx: 218, cy: 98 },
  { cx: 246, cy: 83 },
  { cx: 270, cy: 101 },
];

/** Draws data points around a smoothed line, over hills. */
export function TrendScene(): ReactElement {
  return (
    <>
      <Sky topColor="#10284A" middleColor="#1D5F7C" bottomColor="#62C4BC" height={100} />
      <Sun x={268} y={52} radius={17} />
      <Terrain topEdge="M0 68C50 58 110 72 160 68S210 52 240 58 310 70 350 52" color="#174C66" />
      <Terrain topEdge="M0 100C60 88 120 104 190 103S300 96 350 88" color="#123B54" />
      <G fill="#CCFBF1" fillOpacity={0.6}>
        {DATA_POINTS.map((point) => (
          <Circle key={point.cx} {...point} r={2.4} />
        ))}
      </G>
      <Path
        d="M0 81C40 72 76 83 106 83S156 78 186 83 222 92 250 92 284 94 302 96"
        fill="none"
        stroke="#2DD4BF"
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Halo x={302} y={96} radius={20} color="#5EEAD4" />
      <Circle cx={302} cy={96} r={5.5} fill="#FFFFFF" stroke="#2DD4BF" strokeWidth={3} />
      <Ground variant="low" color={TREND_SURFACE_COLOR} />
    </>
  );
}
