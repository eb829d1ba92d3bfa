import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { LibraryFilterControl } from './useLibraryFilter';

/** Compact, so that it stays above the keyboard. */
export function NoMatchesView({ filter }: { filter: LibraryFilterControl }) {
  const text = filter.text.trim();
  const scope = filter.isPlayableOnly ? 'on your platforms' : 'in this list';

  return (
    <View style={styles.view}>
      <AppText variant="heading" role="heading" align="center">
        No matches
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {text === ''
          ? 'None of these is on your platforms just now.'
          : `Nothing ${scope} matches “${text}”.`}
      </AppText>
      <Button
        label="Show everything"
        variant="tinted"
        size="compact"
        onPress={filter.clearFilter}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxxl,
  },
  message: { maxWidth: '100%' },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
