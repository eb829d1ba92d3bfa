import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  fonts,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useIsInProgress } from '../../hooks/useIsInProgress';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { Stars } from '../common/Stars';
import { formatStars } from '../library/viewingText';
import { PlatformBadge } from '../title/PlatformBadge';
import { Poster } from '../title/Poster';

interface PersonPosterProps {
  title: Title;
  width: number;
}

const TICK_SIZE = 24;

/** A poster with the viewer's tick and stars. It opens Title detail. */
export const PersonPoster = memo(function MemoizedPersonPoster({
  title,
  width,
}: PersonPosterProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const entry = useLibrary(({ watched }) => watched.get(title.id));
  const isStarted = useIsInProgress(title);
  const stars = entry?.stars ?? null;
  const settledStatus = entry ? 'Seen' : 'Not seen';
  const status = isStarted ? 'Watching' : settledStatus;

  return (
    <ScalePressable
      testID="person-poster"
      aria-label={[
        describeTitle(title, platform?.name),
        status,
        stars !== null && formatStars(stars),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openTitle(title)}
      style={[styles.card, { width }]}
    >
      <Poster title={title} width={width} />
      {status === 'Seen' && (
        <View style={styles.tick}>
          <Check size={14} strokeWidth={3} color={colors.success} />
        </View>
      )}
      <View style={styles.caption}>
        {platform && <PlatformBadge platform={platform} />}
        {stars === null ? (
          <AppText
            variant="captionSmall"
            color={isStarted ? 'accentText' : 'textPrimary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.status}
          >
            {status}
          </AppText>
        ) : (
          <Stars count={stars} size={11} />
        )}
        {/* `PosterFallback` shows the year itself. */}
        {title.posterUrl !== null && (
          <AppText
            variant="captionSmall"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title.year}
          </AppText>
        )}
      </View>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.dialogScrim,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    minHeight: 18,
  },
  status: { fontFamily: fonts.semiBold },
});
