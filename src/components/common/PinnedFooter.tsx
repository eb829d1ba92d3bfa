import { StyleSheet } from 'react-native';

import { gradients, spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Gradient } from './Gradient';
import { StatusText } from './StatusText';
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
        <StatusText
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {status}
        </StatusText>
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
