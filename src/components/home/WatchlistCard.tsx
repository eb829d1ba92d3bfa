import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { getCountdownBadge } from '../../domain/home/watchlistRow';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { Badge } from '../common/Badge';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';

const POSTER_WIDTH = 88;
/** The poster grows with its badge's text, up to this scale. */
const MAX_SCALE = 1.6;

export const WatchlistCard = memo(function MemoizedWatchlistCard({
  title,
}: {
  title: Title;
}) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const badge = getCountdownBadge(title, useViewerAccess());
  const scale = Math.min(
    Math.max(1, useWindowDimensions().fontScale),
    MAX_SCALE,
  );
  const description = describeTitle(title, platform?.name);

  return (
    <ScalePressable
      testID="watchlist-card"
      aria-label={badge ? `${description}. ${badge.label}` : description}
      onPress={() => openTitle(title)}
    >
      <Poster title={title} width={POSTER_WIDTH * scale} />
      {badge && <Badge {...badge} style={styles.badge} />}
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    paddingHorizontal: 0,
  },
});
