import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Ground } from '@/components/illustrations/scenes/parts/Ground';
import { Halo } from '@/components/illustrations/scenes/parts/Halo';
import { Leaf } from '@/components/illustrations/scenes/parts/Leaf';
import { Sky } from '@/components/illustrations/scenes/parts/Sky';
import { Terrain } from '@/components/illustrations/scenes/parts/Terrain';

export const WEIGH_SURFACE_COLOR = '#0E3350';

/** Draws a bathroom scale between folded towels and a potted plant. */
export function WeighScene(): ReactElement {
  return (
    <>
      <Sky topColor="#0F3050" middleColor="#1B6488" bottomColor="#6CC8D6" height={124} />
      <Halo x={246} y={74} radius={88} color="#CFFAFE" />
      <Terrain topEdge="M0 94C60 82 120 102 190 96S300 86 350 94" color="#18587C" />
      <Rect x={156} y={97} width={42} height={11} rx={5.5} fill="#2DD4BF" />
      <Rect x={160} y={87} width={35} height={10} rx={5} fill="#CCFBF1" />
      <Path d="M168 92H194M165 102.5H197" stroke="#0D9488" strokeWidth={1.2} strokeLinecap="round" opacity={0.6} />
      <BathroomScale />
      <PottedPlant />
      <Ground variant="level" color={WEIGH_SURFACE_COLOR} />
    </>
  );
}

function BathroomScale(): ReactElement {
  return (
    <>
      <Rect x={213} y={40} width={69} height={69} rx={16} fill="#9AD5DE" />
      <Rect x={209} y={40} width={68} height={69} rx={16} fill="#E6FBFA" />
      <Path
        d="M223 55Q243 41 263 55L256 70H230Z"
        fill="#14577A"
        stroke="#14577A"
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M228 56L230 59M235 53L236 56M243 52V55M251 53L250 56M258 56L256 59"
        stroke="#A5F3FC"
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Path d="M240.5 68L243 57L245.5 68A2.5 2.5 0 0 1 240.5 68Z" fill="#FDBA74" />
      <Rect x={222} y={78} width={16} height={23} rx={8} fill="#8EE3D8" />
      <Rect x={248} y={78} width={16} height={23} rx={8} fill="#8EE3D8" />
    </>
  );
}

function PottedPlant(): ReactElement {
  return (
    <>
      <Leaf x={310} y={86} scale={1.25} rotationDegrees={2} color="#6EE7B7" />
      <Leaf x={309} y={88} scale={0.95} rotationDegrees={-36} color="#34C79A" />
      <Leaf x={311} y={88} scale={1} rotationDegrees={38} color="#34C79A" />
      <Path d="M298 88H322L318 110H302Z" fill="#F59E5B" />
      <Rect x={295} y={84} width={30} height={7} rx={3} fill="#FDBA74" />
    </>
  );
}
