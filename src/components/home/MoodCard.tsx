import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, radii, spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import { MAX_TILE_FONT_SCALE, useTileScale } from '../../hooks/useTileScale';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { ArtworkTile } from '../title/ArtworkTile';

const WIDTH = 104;
const HEIGHT = 132;

export const MoodCard = memo(function MemoizedMoodCard({
  title,
}: {
  title: Title;
}) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const scale = useTileScale();

  return (
    <ArtworkTile
      testID="mood-card"
      aria-label={describeTitle(title, platform?.name)}
      title={title}
      width={WIDTH * scale}
      height={HEIGHT * scale}
      radius={radii.poster}
      topRadius={(WIDTH * scale) / 2}
      onPress={() => openTitle(title)}
    >
      <AppText
        variant="captionSmall"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.name}
      >
        {title.name}
      </AppText>
    </ArtworkTile>
  );
});

const styles = StyleSheet.create({
  name: {
    marginHorizontal: spacing.xs,
    marginBottom: spacing.sm,
    fontFamily: fonts.semiBold,
  },
});
