import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MovieNightButton } from './MovieNightButton';
import { TonightButton } from './TonightButton';

/** Below this window width, at normal text size, the buttons stack. */
const MIN_WINDOW_WIDTH_FOR_ROW = 300;
const MOVIE_NIGHT_BUTTON_WIDTH = 122;

export function HomeShortcuts() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const isRow = width / textScale >= MIN_WINDOW_WIDTH_FOR_ROW;

  return (
    <View style={[styles.shortcuts, isRow && styles.row]}>
      <TonightButton />
      <MovieNightButton
        width={isRow ? MOVIE_NIGHT_BUTTON_WIDTH * textScale : '100%'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcuts: {
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
