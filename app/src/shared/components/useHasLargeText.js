import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's font size is so large that a pinned footer could fill the screen. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
