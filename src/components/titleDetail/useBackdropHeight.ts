import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_HEIGHT = 400;
const WINDOW_HEIGHT_RATIO = 0.48;
const HEIGHT_WITHOUT_ARTWORK = 220;

/** How far the poster and name reach up into the backdrop. */
export const SUMMARY_OVERLAP = 130;

export function useBackdropHeight(hasArtwork: boolean): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return hasArtwork
    ? Math.min(MAX_HEIGHT, Math.round(height * WINDOW_HEIGHT_RATIO))
    : insets.top + HEIGHT_WITHOUT_ARTWORK;
}
