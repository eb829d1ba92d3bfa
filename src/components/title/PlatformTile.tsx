import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../../constants/theme';
import type { Platform } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformMark } from './PlatformMark';

interface PlatformTileProps {
  platform: Platform;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

const TILE_ASPECT_RATIO = 110 / 78;

export function PlatformTile({
  platform,
  width,
  isSelected,
  onPress,
}: PlatformTileProps) {
  const fontSize = (width * 1.35) / Math.max(platform.wordmark.length, 7);

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={platform.name}
      onPress={() => onPress()}
      style={[styles.container, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Gradient
          colors={[platform.color, platform.gradientEndColor]}
          direction="diagonal"
          style={[styles.tile, isSelected && styles.selectedTile]}
        >
          {platform.markPath === null ? (
            <AppText
              allowFontScaling={false}
              style={[
                styles.wordmark,
                { fontSize, lineHeight: fontSize * 1.3 },
              ]}
            >
              {platform.wordmark}
            </AppText>
          ) : (
            <PlatformMark path={platform.markPath} size={width * 0.38} />
          )}
        </Gradient>
      </View>
      {isSelected && (
        <View style={styles.tick}>
          <Icon icon={Check} size={14} color="onAccent" />
        </View>
      )}
      <AppText
        variant="caption"
        align="center"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        style={isSelected && styles.selectedName}
      >
        {platform.name}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  ring: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radii.card },
  selectedRing: { padding: 2, borderWidth: 2, borderColor: colors.accent },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  selectedTile: { borderRadius: radii.poster },
  wordmark: { fontFamily: fonts.headingExtraBold },
  tick: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  selectedName: { fontFamily: fonts.semiBold },
});
