import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';

interface PinnedFooterProps {
  /** A line above the button. */
  status?: string;
  action: ButtonProps;
}

export function PinnedFooter({ status, action }: PinnedFooterProps) {
  return (
    <View style={styles.footer}>
      {status !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
        >
          {status}
        </AppText>
      )}
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gridGap,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
