import { useWindowDimensions } from 'react-native';

/** At the default text size. */
const MIN_TALL_WINDOW_HEIGHT = 640;

/** False when decoration would push a screen's text out of view. */
export function useIsWindowTall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height >= MIN_TALL_WINDOW_HEIGHT * fontScale;
}
