import { useWindowDimensions } from 'react-native';

/** Returns true when the window is narrower than minWidth, measured relative to the user's font scale. */
export function useIsNarrowLayout(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
