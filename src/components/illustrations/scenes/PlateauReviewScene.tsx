import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Sun } from '@/components/illustrations/scenes/parts/Sun';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const PLATEAU_REVIEW_SURFACE_COLOR = '#34203C';

/** Draws a signpost on top of a mesa. */
export function PlateauReviewScene(): ReactElement {
  return (
    <>
      <Sky topColor="#2C2250" middleColor="#7A4672" bottomColor="#F9B07C" height={116} />
      <Sun x={304} y={85} radius={23} />
      <Terrain topEdge="M0 96L24 92L34 78H72L82 92L112 96L120 86H142L152 98H300L318 92L324 82H350" color="#9A566C" />
      <Mesa />
      <Signpost />
      <Terrain topEdge="M0 104C60 94 110 108 180 109S300 104 350 100" color="#5A3050" />
      <Ground variant="low" color={PLATEAU_REVIEW_SURFACE_COLOR} />
    </>
  );
}

function Mesa(): ReactElement {
  return (
    <>
      <Path d="M160 112L194 98L204 77H286L296 98L330 112Z" fill="#D27A58" />
      <Path d="M266 77H286L296 98L330 112H280L270 97Z" fill="#EB9A66" />
      <Path d="M200 86H242M224 94H262M194 101H218" stroke="#A85A50" strokeWidth={1.6} strokeLinecap="round" />
      <Rect x={202} y={74} width={86} height={5} rx={2.5} fill="#FDC893" />
    </>
  );
}

function Signpost(): ReactElement {
  return (
    <>
      <Rect x={242} y={26} width={4} height={49} rx={2} fill={PLATEAU_REVIEW_SURFACE_COLOR} />
      <Path d="M232 32H262L268 37L262 42H232Z" fill="#5EEAD4" stroke="#5EEAD4" strokeWidth={2} strokeLinejoin="round" />
      <Path d="M256 48H226L220 53L226 58H256Z" fill="#FFEDD5" stroke="#FFEDD5" strokeWidth={2} strokeLinejoin="round" />
      <Path
        d="M238 37H257M231 53H250"
        stroke={PLATEAU_REVIEW_SURFACE_COLOR}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.35}
      />
    </>
  );
}
