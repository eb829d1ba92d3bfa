import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { loadNextPage, type PagedTitlesQuery } from '../../api/pagination';
import { spacing } from '../../constants/theme';
import { isNotFoundError } from '../../services/http/client';
import type { Title } from '../../types/catalogue';
import { ErrorView } from '../common/ErrorView';
import { OfflineBanner } from '../common/OfflineBanner';
import { RetryRow } from '../common/RetryRow';
import { PosterGrid } from './PosterGrid';
import { PosterGridSkeleton } from './PosterGridSkeleton';

interface PagedPosterGridProps {
  query: PagedTitlesQuery;
  /** The titles of `query` to show. */
  titles: readonly Title[];
  /** Scrolls with the grid, and also shows while it loads. */
  header?: ReactElement;
  emptyView: ReactElement;
}

function renderFooter(query: PagedTitlesQuery): ReactElement | undefined {
  if (query.isPending) {
    return <PosterGridSkeleton />;
  }
  if (query.isFetchNextPageError) {
    return (
      <RetryRow
        title="More titles didn’t load"
        isRetrying={query.isFetching}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return query.hasNextPage ? <PosterGridSkeleton rowCount={1} /> : undefined;
}

/** A poster grid with the loading, error, offline and paging states of `query`. */
export function PagedPosterGrid({
  query,
  titles,
  header,
  emptyView,
}: PagedPosterGridProps) {
  const lastPage = query.data?.pages.at(-1);
  const isLastPageHidden = lastPage?.items.every(
    ({ id }) => id !== titles.at(-1)?.id,
  );
  // A page without a shown title adds no cell, so the grid would not ask for the next.
  useEffect(() => {
    if (isLastPageHidden) {
      loadNextPage(query);
    }
  }, [isLastPageHidden, query]);

  const hasFailed =
    query.isError &&
    !query.isFetchNextPageError &&
    !isNotFoundError(query.error);
  if (hasFailed && titles.length === 0) {
    return <ErrorView onRetry={query.refetch} />;
  }
  if (titles.length === 0 && !query.isPending && !query.hasNextPage) {
    return emptyView;
  }
  return (
    <>
      {hasFailed && (
        <OfflineBanner
          isRetrying={query.isFetching}
          onRetry={query.refetch}
          style={styles.banner}
        />
      )}
      <PosterGrid
        testID="poster-grid"
        titles={titles}
        header={header}
        footer={renderFooter(query)}
        onEndReached={() => loadNextPage(query)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
