import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True when the window is short for its text size, so that map panels must drop detail. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
