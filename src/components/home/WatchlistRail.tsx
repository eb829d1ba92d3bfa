import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useCachedTitles } from '../../api/titles';
import { selectWatchlistRow } from '../../domain/home/watchlistRow';
import { useLibrary } from '../../hooks/useLibrary';
import { AVAILABILITY_MAX_AGE_MS } from '../../hooks/useListTitles';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { PosterRail } from '../title/PosterRail';
import { WatchlistCard } from './WatchlistCard';

/** One batch request. It bounds what a long watchlist adds to a launch. */
const MAX_CANDIDATE_COUNT = 100;

function renderCard(title: Title) {
  return <WatchlistCard title={title} />;
}

/** The playable titles among the latest on the watchlist. Renders nothing when there is none. */
export function WatchlistRail() {
  const navigation = useNavigation();
  const access = useViewerAccess();
  const watchlist = useLibrary(library => library.watchlist);
  const progress = useLibrary(library => library.progress);
  const titleIds = useMemo(
    () =>
      [...watchlist]
        .filter(([titleId]) => !progress.has(titleId))
        .sort(([, first], [, second]) => second.addedAt - first.addedAt)
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(([titleId]) => titleId),
    [watchlist, progress],
  );
  const { findTitle } = useCachedTitles(titleIds, AVAILABILITY_MAX_AGE_MS);
  const titles = useMemo(
    () =>
      selectWatchlistRow(
        titleIds.flatMap(titleId => findTitle(titleId) ?? []),
        access,
      ),
    [titleIds, findTitle, access],
  );

  return (
    titles.length > 0 && (
      <PosterRail
        heading="From your watchlist"
        titles={titles}
        renderCard={renderCard}
        onSeeAll={() =>
          navigation.navigate('Tabs', {
            screen: 'Library',
            params: { segment: 'watchlist' },
          })
        }
      />
    )
  );
}
