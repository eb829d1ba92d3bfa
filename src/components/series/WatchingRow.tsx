import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { META_SEPARATOR } from '../../utils/formatTitle';
import { AlertBell } from '../alerts/AlertBell';
import { AppText } from '../common/AppText';
import { RowDivider } from '../library/RowDivider';
import { SwipeableRow } from '../library/SwipeableRow';
import { WATCHLIST_POSTER_WIDTH } from '../library/WatchlistRow';
import { PlatformLine } from '../title/PlatformLine';
import { TitleRow } from '../title/TitleRow';
import { SeriesBar } from './SeriesBar';
import { describeEpisode, formatEpisode, formatRemainder } from './seriesText';
import { TickButton } from './TickButton';
import { useSeries } from './useSeries';

export const WatchingRow = memo(function MemoizedWatchingRow({
  title,
}: {
  title: Title;
}) {
  const { removeProgress } = useLibraryActions();
  const { status, tickEpisode } = useSeries(title);
  const { nextEpisode } = status;
  const remainder = formatRemainder(title, status);

  return (
    <SwipeableRow titleId={title.id} onRemove={() => removeProgress(title.id)}>
      {actionProps => (
        <>
          <TitleRow
            {...actionProps}
            title={title}
            posterWidth={WATCHLIST_POSTER_WIDTH}
            accessibilityLabel={[
              title.name,
              nextEpisode
                ? `up next ${describeEpisode(nextEpisode)}`
                : 'all caught up',
              remainder,
            ]
              .filter(Boolean)
              .join(', ')}
            trailing={
              nextEpisode ? (
                <TickButton
                  title={title}
                  episode={nextEpisode}
                  onTick={tickEpisode}
                />
              ) : (
                <AlertBell title={title} />
              )
            }
          >
            <AppText variant="caption" color="textSecondary">
              <AppText
                variant="label"
                color={nextEpisode ? 'accentText' : 'success'}
              >
                {nextEpisode ? formatEpisode(nextEpisode) : 'All caught up'}
              </AppText>
              {remainder && `${META_SEPARATOR}${remainder}`}
            </AppText>
            <View style={styles.bar}>
              <SeriesBar status={status} height={4} />
            </View>
            <PlatformLine title={title} />
          </TitleRow>
          <RowDivider posterWidth={WATCHLIST_POSTER_WIDTH} />
        </>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  bar: { marginVertical: 3, marginRight: spacing.sm },
});
