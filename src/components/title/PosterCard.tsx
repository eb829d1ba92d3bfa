import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformBadge } from './PlatformBadge';
import { Poster } from './Poster';
import { TitleMeta } from './TitleMeta';

interface PosterCardProps {
  title: Title;
  width?: number;
}

/** Narrower cards have no room for the length beside the rating. */
const MIN_WIDTH_FOR_LENGTH = 104;
const MIN_WIDTH_FOR_SEASONS = 124;

/** A poster with its platform, rating and length. It opens Title detail. */
export const PosterCard = memo(function MemoizedPosterCard({
  title,
  width = sizes.railPosterWidth,
}: PosterCardProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const minWidth = title.seasons ? MIN_WIDTH_FOR_SEASONS : MIN_WIDTH_FOR_LENGTH;
  const isSingleLine = width >= minWidth || title.rating === null;

  return (
    <ScalePressable
      testID="poster-card"
      aria-label={describeTitle(title, platform?.name)}
      onPress={() => openTitle(title)}
      style={[styles.card, { width }]}
    >
      <Poster title={title} width={width} />
      <View style={styles.caption}>
        {platform && <PlatformBadge platform={platform} />}
        <TitleMeta
          title={title}
          fields={isSingleLine ? ['length'] : []}
          isCompact
        />
      </View>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 20,
  },
});
