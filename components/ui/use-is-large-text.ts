import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when the system font scale is so large that rows must stack or omit their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
