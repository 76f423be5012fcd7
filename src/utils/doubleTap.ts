/** The double-tap timeout of Android. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Returns false when a tap has no position, as with a TalkBack or keyboard activation. */
export function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const distance = Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y);
  return Math.abs(secondTap.timeMs - firstTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS;
}
