import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton, type IconButtonVariant } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** With `onBack` or `onClose` the title is small and centred, else large. */
  onBack?: () => void;
  onClose?: () => void;
  maxTitleLines?: number;
  buttonVariant?: IconButtonVariant;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Replaces the centred title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  maxTitleLines = 1,
  buttonVariant = 'filled',
  action,
  style,
  children,
}: ScreenHeaderProps) {
  const leaveScreen = onBack ?? onClose;

  if (!leaveScreen) {
    return (
      <View style={[styles.header, styles.largeHeader, style]}>
        <AppText variant="title" role="heading" style={styles.largeTitle}>
          {title}
        </AppText>
        {action}
      </View>
    );
  }
  return (
    <View style={[styles.header, style]}>
      <IconButton
        icon={onBack ? ChevronLeft : X}
        variant={buttonVariant}
        accessibilityLabel={onBack ? 'Back' : 'Close'}
        onPress={() => leaveScreen()}
      />
      <View style={styles.center}>
        {children}
        {title !== undefined && (
          <AppText
            variant="subheading"
            role="heading"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={maxTitleLines}
            style={styles.centeredTitle}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.lg,
  },
  largeHeader: { paddingHorizontal: spacing.gutter },
  largeTitle: { flex: 1 },
  center: { flex: 1, alignItems: 'center' },
  centeredTitle: { maxWidth: '100%' },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
