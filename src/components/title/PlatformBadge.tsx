import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Platform } from '../../types/catalogue';
import { PlatformMark } from './PlatformMark';

interface PlatformBadgeProps {
  platform: Platform;
  size?: 18 | 24 | 28;
}

/** Decorative: name the platform in the label of the control that holds it. */
export function PlatformBadge({ platform, size = 18 }: PlatformBadgeProps) {
  const square = { width: size, height: size, borderRadius: size * 0.28 };

  return (
    <View
      aria-hidden
      style={[styles.badge, square, { backgroundColor: platform.color }]}
    >
      <PlatformMark platform={platform} size={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.posterEdge,
  },
});
