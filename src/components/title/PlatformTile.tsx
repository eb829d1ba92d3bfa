import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../../constants/theme';
import type { Platform } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { ScalePressable } from '../common/ScalePressable';
import { SelectionTick } from '../common/SelectionTick';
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
          <PlatformMark platform={platform} size={width * 0.42} />
        </Gradient>
      </View>
      {isSelected && <SelectionTick inset={-5} />}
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
  selectedName: { fontFamily: fonts.semiBold },
});
