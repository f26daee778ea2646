import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;
/** Wider than a phone in portrait, whose window is also short while the keyboard is open. */
const MIN_LANDSCAPE_WIDTH = 560;

/** True for a phone in landscape, or a desktop browser zoomed to 200%. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_HEIGHT && width >= MIN_LANDSCAPE_WIDTH;
}
