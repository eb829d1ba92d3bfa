import { StyleSheet, View } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import type { Platform } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { PlatformMark } from './PlatformMark';

interface PlatformBadgeProps {
  platform: Platform;
  size?: 18 | 24 | 28;
}

/** Decorative: name the platform in the label of the control that holds it. */
export function PlatformBadge({ platform, size = 18 }: PlatformBadgeProps) {
  const square = { width: size, height: size, borderRadius: size * 0.28 };
  const fontSize = size * (platform.monogram.length > 1 ? 0.5 : 0.6);

  return (
    <View
      aria-hidden
      style={[styles.badge, square, { backgroundColor: platform.color }]}
    >
      {platform.markPath !== null && size > 18 ? (
        <PlatformMark path={platform.markPath} size={size * 0.68} />
      ) : (
        <AppText
          allowFontScaling={false}
          style={[styles.monogram, { fontSize, lineHeight: size - 2 }]}
        >
          {platform.monogram}
        </AppText>
      )}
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
  monogram: { fontFamily: fonts.headingExtraBold },
});
