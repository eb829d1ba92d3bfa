import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ToastClearance } from './ToastClearance';

interface PinnedFooterProps {
  /** A line above the button. */
  status?: string;
  action: ButtonProps;
}

/** A screen's main button, under its scrolling content. */
export function PinnedFooter({ status, action }: PinnedFooterProps) {
  return (
    <ToastClearance style={styles.footer}>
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
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
