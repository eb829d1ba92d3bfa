import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '../../constants/theme';
import { MAX_TILE_FONT_SCALE } from '../../hooks/useTileScale';
import type { Collection } from '../../types/browse';
import { formatKindCount, joinMeta } from '../../utils/formatTitle';
import { blockRepeatPress } from '../../utils/repeatPress';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ArtworkTile } from '../title/ArtworkTile';
import { getCollectionEmblem } from './collectionIcons';

interface CollectionTileProps {
  collection: Collection;
  width: number;
  height: number;
  onPress: (collectionId: string) => void;
}

/** A tile that is taller than it is wide adds the tagline. */
export function CollectionTile({
  collection: { id, name, tagline, titleCount, coverTitle },
  width,
  height,
  onPress,
}: CollectionTileProps) {
  const isTall = height > width;
  const count = formatNumber(titleCount);

  return (
    <ArtworkTile
      testID="collection-tile"
      aria-label={`${name}, ${formatKindCount(titleCount)}`}
      title={coverTitle}
      emblem={getCollectionEmblem(id)}
      width={width}
      height={height}
      onPress={() => {
        blockRepeatPress();
        onPress(id);
      }}
    >
      <View style={isTall ? styles.tallText : styles.shortText}>
        <AppText
          variant={isTall ? 'heading' : 'label'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText
          variant="captionSmall"
          color="textBody"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {isTall ? joinMeta([tagline, count]) : count}
        </AppText>
      </View>
    </ArtworkTile>
  );
}

const styles = StyleSheet.create({
  tallText: { gap: spacing.xs, padding: spacing.md },
  shortText: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  name: { flexShrink: 1, fontFamily: fonts.headingBold },
});
