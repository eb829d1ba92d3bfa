import { useIsShortWindow } from '../../hooks/useIsShortWindow';

/** Returns the height of the pick's artwork above its text. A short window keeps Watch in view. */
export function usePickArtworkHeight(): number {
  return useIsShortWindow() ? 150 : 232;
}
