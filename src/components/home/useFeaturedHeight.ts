import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.605;
const MIN_HEIGHT = 390;
const MAX_HEIGHT = 580;
const HEIGHT_PER_FONT_SCALE = 100;

/** Returns the carousel's height, which its skeleton shares so that rows do not move. */
export function useFeaturedHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const baseHeight = Math.min(
    MAX_HEIGHT,
    Math.max(MIN_HEIGHT, height * WINDOW_HEIGHT_RATIO),
  );
  return Math.round(
    baseHeight + Math.max(0, fontScale - 1) * HEIGHT_PER_FONT_SCALE,
  );
}
