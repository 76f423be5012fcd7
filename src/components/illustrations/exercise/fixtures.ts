import { buildCirclePath } from '@/components/illustrations/exercise/geometry';
import type { Fixture, Point } from '@/components/illustrations/exercise/types';

type Direction = 'left' | 'right';

const DIRECTION_SIGNS: Record<Direction, number> = { left: -1, right: 1 };

export const MAT: Fixture = { strokePath: 'M66 200.5H284' };

/** A seated hip is at (hipX, 146). */
export function buildChair(hipX: number, facing: Direction = 'right'): Fixture {
  const getX = (offset: number): number => hipX + offset * DIRECTION_SIGNS[facing];
  return {
    strokePath: `M${getX(-23)} 104L${getX(-18)} 160H${getX(26)}M${getX(-16)} 160L${getX(-20)} 199M${getX(22)} 160L${getX(25)} 199`,
  };
}

/** The seat has the same height as the chair's. */
export function buildBench(leftX: number, rightX: number): Fixture {
  return { strokePath: `M${leftX} 160H${rightX}v3H${leftX}ZM${leftX + 8} 163V199M${rightX - 8} 163V199` };
}

export function buildWall(surfaceX: number, facing: Direction): Fixture {
  const x = surfaceX - 2.5 * DIRECTION_SIGNS[facing];
  return { strokePath: `M${x} 14V199`, fillPath: `M${x} 12V201h${-18 * DIRECTION_SIGNS[facing]}V12Z` };
}

/** A hand that rests on the counter is at y = 112. */
export function buildCounter(edgeX: number): Fixture {
  return {
    strokePath: `M${edgeX} 118h66M${edgeX + 9} 118V199h52V118M${edgeX + 28} 134h14`,
    fillPath: `M${edgeX + 9} 118V199h52V118Z`,
  };
}

export function buildDoorFrame(leftX: number): Fixture {
  return { strokePath: `M${leftX} 199V10h62V199`, fillPath: `M${leftX} 201V10h62V201Z` };
}

export function buildWeightStack(leftX: number): Fixture {
  const plates = [164, 172, 180, 188].map((y) => `M${leftX + 9} ${y}h16`).join('');
  return { strokePath: `M${leftX} 199V22h34V199Z${plates}`, fillPath: `M${leftX} 199V22h34V199Z` };
}

export function buildPulley(center: Point): Fixture {
  return { strokePath: buildCirclePath(center, 4) };
}
