import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { scaleLayoutHeight } from '../../utils/scaleLayoutHeight';

const MIN_POSTER_WIDTH = 96;

/** Returns the width of the largest poster that leaves `reservedHeight` free under the header. */
function usePosterWidth(maxWidth: number, reservedHeight: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scaledHeight = scaleLayoutHeight(reservedHeight, fontScale);
  const freeHeight =
    height - insets.top - insets.bottom - sizes.headerHeight - scaledHeight;
  const fittingWidth = Math.min(
    maxWidth,
    width - 2 * spacing.xxxl,
    freeHeight * sizes.posterAspectRatio,
  );
  return Math.max(MIN_POSTER_WIDTH, Math.floor(fittingWidth));
}

/** Leaves room for the caption and the choice buttons. */
export function useCardWidth(): number {
  return usePosterWidth(340, useIsShortWindow() ? 252 : 270);
}

/** Leaves room for the heading, the avatars, the caption and two buttons. */
export function useMatchPosterWidth(): number {
  return usePosterWidth(216, useIsShortWindow() ? 330 : 400);
}
