import type { Point } from '@/components/illustrations/exercise/types';

// Worklet functions are not hoisted: in this directory, declare each one above its callers.

export function interpolateNumber(start: number, end: number, progress: number): number {
  'worklet';
  return start + (end - start) * progress;
}

export function interpolatePoint(start: Point, end: Point, progress: number): Point {
  'worklet';
  return { x: interpolateNumber(start.x, end.x, progress), y: interpolateNumber(start.y, end.y, progress) };
}

export function computeDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction from `start` to `end` in degrees: 0 is down and 90 is right. */
export function computeAngle(start: Point, end: Point): number {
  'worklet';
  return (Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI;
}

/** Returns `origin` plus the offset (x, y) rotated clockwise by `rotation` degrees. */
export function offsetPoint(origin: Point, x: number, y: number, rotation = 0): Point {
  'worklet';
  const sine = Math.sin((rotation * Math.PI) / 180);
  const cosine = Math.cos((rotation * Math.PI) / 180);
  return { x: origin.x + x * cosine - y * sine, y: origin.y + x * sine + y * cosine };
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildLinePath(start: Point, end: Point): string {
  'worklet';
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** Returns a tapered capsule outline. All capsules have the same winding, so concatenated ones fill as a union. */
export function buildCapsulePath(start: Point, end: Point, startRadius: number, endRadius: number): string {
  'worklet';
  const rotation = -computeAngle(start, end);
  return (
    `M${formatPoint(offsetPoint(start, -startRadius, 0, rotation))}` +
    `A${startRadius} ${startRadius} 0 0 1 ${formatPoint(offsetPoint(start, 0, -startRadius, rotation))}` +
    `A${startRadius} ${startRadius} 0 0 1 ${formatPoint(offsetPoint(start, startRadius, 0, rotation))}` +
    `L${formatPoint(offsetPoint(end, endRadius, 0, rotation))}` +
    `A${endRadius} ${endRadius} 0 0 1 ${formatPoint(offsetPoint(end, 0, endRadius, rotation))}` +
    `A${endRadius} ${endRadius} 0 0 1 ${formatPoint(offsetPoint(end, -endRadius, 0, rotation))}Z`
  );
}

export function buildCirclePath(center: Point, radius: number): string {
  'worklet';
  return buildCapsulePath(center, center, radius, radius);
}
