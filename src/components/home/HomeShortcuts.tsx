import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MovieNightButton } from './MovieNightButton';
import { TonightButton } from './TonightButton';

export function HomeShortcuts() {
  return (
    <View style={styles.row}>
      <TonightButton />
      <MovieNightButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
