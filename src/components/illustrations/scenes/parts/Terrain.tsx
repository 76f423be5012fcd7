import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { LAYER_BOTTOM_Y } from '@/components/illustrations/scenes/parts/dimensions';

interface TerrainProps {
  /** Open SVG path data from x = 0 to x = SCENE_WIDTH. */
  topEdge: string;
  color: string;
}

/** Draws a layer of hills or water by filling the area below topEdge. */
export function Terrain({ topEdge, color }: TerrainProps): ReactElement {
  return <Path d={`${topEdge}V${LAYER_BOTTOM_Y}H0Z`} fill={color} />;
}
