import { StyleSheet } from 'react-native';

import { gradients, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Gradient } from './Gradient';
import { ToastClearance } from './ToastClearance';

interface PinnedFooterProps {
  /** A line above the button. */
  status?: string;
  action: ButtonProps;
}

/** A screen's main button, under scrolling content that fades into it. */
export function PinnedFooter({ status, action }: PinnedFooterProps) {
  return (
    <ToastClearance style={styles.footer}>
      <Gradient colors={gradients.fadeToBackground} style={styles.fade} />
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
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
