import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle, formatLength } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformBadge } from './PlatformBadge';
import { Poster } from './Poster';
import { TitleMeta } from './TitleMeta';

interface PosterCardProps {
  title: Title;
  width?: number;
}

/** The card widths, at normal text size, at which a length fits beside the rating. */
const MIN_WIDTH_FOR_RUNTIME = 106;
const MIN_WIDTH_FOR_SEASONS = 124;

/** A poster with its platform, rating and length. It opens Title detail. */
export const PosterCard = memo(function MemoizedPosterCard({
  title,
  width = sizes.railPosterWidth,
}: PosterCardProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const textWidth = width / Math.max(1, useWindowDimensions().fontScale);
  const isSingleLine = textWidth >= MIN_WIDTH_FOR_RUNTIME;
  const lengthField =
    title.seasons && title.runtimeMin && textWidth < MIN_WIDTH_FOR_SEASONS
      ? 'episodeLength'
      : 'length';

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
          fields={isSingleLine ? [lengthField] : []}
          isCompact
        />
      </View>
      {!isSingleLine && (
        <AppText
          variant="captionSmall"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.secondLine}
        >
          {formatLength(title)}
        </AppText>
      )}
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
  },
  secondLine: { marginTop: -6 },
});
