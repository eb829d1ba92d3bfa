import { useWindowDimensions } from 'react-native';

import { scaleLayoutHeight } from '../utils/scaleLayoutHeight';

const SHORT_WINDOW_HEIGHT = 700;

/** Whether a screen needs its compact layout: on a small phone, or with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < scaleLayoutHeight(SHORT_WINDOW_HEIGHT, fontScale);
}
