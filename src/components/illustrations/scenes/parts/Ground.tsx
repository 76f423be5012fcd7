import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SCENE_HEIGHT } from '@/components/illustrations/scenes/parts/dimensions';

const TOP_EDGES = {
  level: 'M0 114C80 104 200 108 350 108',
  rolling: 'M0 116C70 100 130 122 200 118S310 106 350 114',
  low: 'M0 120C90 106 200 126 350 112',
};

interface GroundProps {
  variant: keyof typeof TOP_EDGES;
  color: string;
}

/** Draws a scene's lowest layer. It overflows the viewBox by one unit to prevent a seam above the card body. */
export function Ground({ variant, color }: GroundProps): ReactElement {
  return <Path d={`${TOP_EDGES[variant]}V${SCENE_HEIGHT + 1}H0Z`} fill={color} />;
}
