import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { History } from '../../types/history';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PosterStack } from '../title/PosterStack';
import { SOURCE_NAMES } from './importText';

/** Shows that the bar has started before the first response. */
const MIN_FILL_PERCENT = 3;

interface MatchingProgressProps {
  history: History;
  fraction: number;
  onCancel: () => void;
}

export function MatchingProgress({
  history,
  fraction,
  onCancel,
}: MatchingProgressProps) {
  const isShortWindow = useIsShortWindow();
  const percent = Math.round(fraction * 100);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PosterStack
        content={['jaws', 'casablanca', 'alien']}
        width={isShortWindow ? 64 : 108}
      />
      <AppText
        variant="titleSmall"
        role="heading"
        align="center"
        style={styles.title}
      >
        Finding your titles
      </AppText>
      <AppText color="textSecondary" align="center">
        {formatCount(history.rows.length, 'row')} from{' '}
        {SOURCE_NAMES[history.source]}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label="Finding your titles"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            { width: `${Math.max(percent, MIN_FILL_PERCENT)}%` },
          ]}
        />
      </View>
      <AppText variant="label" color="textSecondary">
        {percent}%
      </AppText>
      <Button label="Cancel" variant="link" size="compact" onPress={onCancel} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: '20%',
  },
  title: { marginTop: spacing.lg },
  track: {
    width: '80%',
    height: 6,
    marginTop: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackgroundRaised,
  },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
});
