import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useSimilarTitles } from '../../api/titles';
import { spacing } from '../../constants/theme';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import { isNotFoundError } from '../../services/http/client';
import type { TitleWithDetails } from '../../types/catalogue';
import { LoadingView } from '../common/LoadingView';
import { RetryRow } from '../common/RetryRow';
import { PosterRail } from '../title/PosterRail';
import { PosterRailSkeleton } from '../title/PosterRailSkeleton';

/** Leaves out the franchise's titles, which have their own rail. */
export function SimilarTitles({ title }: { title: TitleWithDetails }) {
  const { franchiseTitles } = title;
  const { data, error, isLoading, isLoadingError, refetch } = useSimilarTitles(
    title.id,
  );
  const verifyTitle = useVerifyTitle();
  const titles = useMemo(
    () =>
      data?.items.filter(
        item =>
          verifyTitle(item) &&
          !franchiseTitles?.some(({ id }) => id === item.id),
      ) ?? [],
    [data, verifyTitle, franchiseTitles],
  );

  if (isLoading) {
    return (
      <LoadingView label="Loading similar titles">
        <PosterRailSkeleton />
      </LoadingView>
    );
  }
  if (isLoadingError && !isNotFoundError(error)) {
    return (
      <RetryRow
        title="Similar titles didn’t load"
        onRetry={refetch}
        style={styles.retryRow}
      />
    );
  }
  return (
    titles.length > 0 && <PosterRail heading="More like this" titles={titles} />
  );
}

const styles = StyleSheet.create({
  retryRow: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
});
