import { useWindowDimensions } from 'react-native';

/** The largest scale of a fixed-size tile and of the text on it. */
export const MAX_TILE_FONT_SCALE = 1.4;

/** Returns the factor by which a tile grows with the system text size. */
export function useTileScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(1, fontScale), MAX_TILE_FONT_SCALE);
}
