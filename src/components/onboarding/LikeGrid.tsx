import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBrowseTitles } from '../../api/browse';
import { getPagedTitles, loadNextPage } from '../../api/pagination';
import { useSearchTitles } from '../../api/search';
import { spacing } from '../../constants/theme';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import { RetryRow } from '../common/RetryRow';
import { StatusText } from '../common/StatusText';
import { PosterGrid } from '../title/PosterGrid';
import { PosterGridSkeleton } from '../title/PosterGridSkeleton';
import { LikePoster } from './LikePoster';

interface LikeGridProps {
  searchText: string;
  region: string;
  header: ReactElement;
}

function renderLikePoster(title: Title, width: number) {
  return <LikePoster title={title} width={width} />;
}

/** Lists the results for `searchText`, or the best-known titles when it is blank. */
export function LikeGrid({ searchText, region, header }: LikeGridProps) {
  const date = useToday();
  const browseQuery = useBrowseTitles(
    {},
    { region, date, platformIds: [], bundleRoute: false },
  );
  const searchQuery = useSearchTitles(searchText, region);
  const query = searchText === '' ? browseQuery : searchQuery;
  const titles = useMemo(() => getPagedTitles(query.data), [query.data]);

  function renderFooter() {
    if (query.isError) {
      return (
        <RetryRow
          title="Couldn’t load titles"
          isRetrying={query.isFetching}
          onRetry={
            query.isFetchNextPageError ? query.fetchNextPage : query.refetch
          }
        />
      );
    }
    if (query.isPending) {
      return <PosterGridSkeleton rowCount={3} style={styles.skeleton} />;
    }
    return titles.length > 0 ? undefined : (
      <StatusText align="center" style={styles.empty}>
        Nothing by that name. Check the spelling, or try another favourite.
      </StatusText>
    );
  }

  return (
    <PosterGrid
      titles={titles}
      header={header}
      footer={renderFooter()}
      renderPoster={renderLikePoster}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0 },
  empty: { paddingVertical: spacing.xxl },
});
