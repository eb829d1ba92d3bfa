import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import type { Platform } from '../../types/catalogue';
import { AppText } from '../common/AppText';

interface PlatformMarkProps {
  platform: Platform;
  size: number;
}

/** The font size, as a fraction of the mark's size, for monograms of one, two and three characters. */
const FONT_SIZE_RATIOS = [0.88, 0.72, 0.52];

/** The platform's logo, else its monogram. Every badge and tile draws this, whatever its size. */
export function PlatformMark({
  platform: { markPath, monogram },
  size,
}: PlatformMarkProps) {
  if (markPath !== null) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={markPath} fill={colors.textPrimary} />
      </Svg>
    );
  }
  const fontSize =
    size *
    (FONT_SIZE_RATIOS[monogram.length - 1] ?? Math.min(...FONT_SIZE_RATIOS));
  return (
    <AppText
      allowFontScaling={false}
      style={[styles.monogram, { fontSize, lineHeight: size * 1.2 }]}
    >
      {monogram}
    </AppText>
  );
}

const styles = StyleSheet.create({
  monogram: { fontFamily: fonts.headingExtraBold },
});
