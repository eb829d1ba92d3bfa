import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';

const POSTER_GAP = 14;

/** The line along the bottom of a row, from its text to the screen's edge. */
export function RowDivider({ posterWidth }: { posterWidth: number }) {
  const left = spacing.gutter + posterWidth + POSTER_GAP;
  return <View style={[styles.divider, { left }]} />;
}

const styles = StyleSheet.create({
  divider: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
});
