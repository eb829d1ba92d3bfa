import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { joinMeta } from '../../utils/formatTitle';
import { scaleLayoutHeight } from '../../utils/scaleLayoutHeight';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { Backdrop } from '../title/Backdrop';
import { PlatformBadge } from '../title/PlatformBadge';
import { SeriesBar } from './SeriesBar';
import { describeEpisode, formatEpisode, formatRemainder } from './seriesText';
import { TickButton } from './TickButton';
import { useSeries } from './useSeries';

const WIDTH = 248;
const HEIGHT = 140;
const MAX_FONT_SCALE = 1.5;
const BAR_HEIGHT = 4;
const IMAGE_OFFSET = 8;

export const ContinueWatchingCard = memo(function MemoizedContinueWatchingCard({
  title,
}: {
  title: Title;
}) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const { status, tickEpisode } = useSeries(title);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const size = {
    width: scaleLayoutHeight(WIDTH, scale),
    height: scaleLayoutHeight(HEIGHT, scale),
  };
  const { nextEpisode } = status;

  if (!nextEpisode) {
    return null;
  }
  return (
    <View testID="continue-watching-card">
      <ScalePressable
        aria-label={`${title.name}, up next ${describeEpisode(nextEpisode)}${platform ? `, on ${platform.name}` : ''}`}
        onPress={() => openTitle(title)}
        style={[styles.card, size]}
      >
        <Backdrop
          title={title}
          height={size.height}
          scrim="bottom"
          bottomScrimHeight={size.height * 0.85}
          imageOffset={IMAGE_OFFSET}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.badge}>
          {platform && <PlatformBadge platform={platform} />}
        </View>
        <View style={styles.text}>
          <AppText
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title.name}
          </AppText>
          <AppText
            variant="captionSmall"
            color="textBody"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {joinMeta([
              formatEpisode(nextEpisode),
              formatRemainder(title, status),
            ])}
          </AppText>
        </View>
        <SeriesBar status={status} height={BAR_HEIGHT} />
      </ScalePressable>
      <View style={styles.tick}>
        <TickButton
          title={title}
          episode={nextEpisode}
          onTick={tickEpisode}
          isOverArtwork
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.posterEdge,
  },
  badge: { position: 'absolute', top: spacing.gridGap, left: spacing.gridGap },
  text: { paddingRight: sizes.touchTarget + spacing.xs },
  tick: {
    position: 'absolute',
    right: spacing.gridGap,
    bottom: spacing.xl + BAR_HEIGHT,
  },
});
