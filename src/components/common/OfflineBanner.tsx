import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Notice } from './Notice';

interface OfflineBannerProps {
  message?: string;
  isRetrying?: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({
  message = 'Showing what we saved earlier',
  isRetrying,
  onRetry,
  style,
}: OfflineBannerProps) {
  useAnnouncement(`You’re offline. ${message}`);
  return (
    <Notice
      icon={WifiOff}
      title="You’re offline"
      message={message}
      style={[styles.banner, style]}
      trailing={
        <Button
          label="Retry"
          variant="link"
          size="compact"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.button}
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  button: { marginVertical: -spacing.xs },
});
