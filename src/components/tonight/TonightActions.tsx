import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { ToastClearance } from '../common/ToastClearance';
import { WatchButton } from '../title/WatchButton';
import { WatchlistButton } from '../title/WatchlistButton';

interface TonightActionsProps {
  title: Title;
  onSkip: () => void;
}

/** At a larger scale the four secondary buttons would stack and leave the pick no room. */
const MAX_SECONDARY_FONT_SCALE = 1.3;

export function TonightActions({ title, onSkip }: TonightActionsProps) {
  const { dismissTitle } = useLibraryActions();
  const { logViewing } = useRatingSheet();
  const size = useIsShortWindow() ? 'compact' : 'regular';
  const secondaryProps = {
    maxFontSizeMultiplier: MAX_SECONDARY_FONT_SCALE,
    style: styles.button,
  };

  return (
    <ToastClearance style={styles.actions}>
      <WatchButton title={title} size={size} />
      <View style={[styles.row, styles.secondRow]}>
        <Button
          label="Another"
          icon={Shuffle}
          variant="secondary"
          size={size}
          onPress={() => onSkip()}
          {...secondaryProps}
        />
        <WatchlistButton title={title} size={size} {...secondaryProps} />
      </View>
      <View style={styles.row}>
        <Button
          label="Seen it"
          icon={Check}
          variant="plain"
          size="compact"
          onPress={() => logViewing(title)}
          {...secondaryProps}
        />
        <Button
          label="Not interested"
          icon={EyeOff}
          variant="plain"
          size="compact"
          onPress={() => dismissTitle(title)}
          {...secondaryProps}
        />
      </View>
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  secondRow: { marginTop: spacing.gridGap, marginBottom: spacing.xs },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
