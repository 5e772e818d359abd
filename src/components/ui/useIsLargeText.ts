import { useWindowDimensions } from 'react-native';

/** The window's width, in units that grow with the text. */
const MIN_SIDE_BY_SIDE_WIDTH = 240;

/** True when the text is too large for this phone to fit parts side by side, so that they stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
