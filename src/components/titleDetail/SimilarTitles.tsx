import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useSimilarTitles } from '../../api/titles';
import { spacing } from '../../constants/theme';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import { isNotFoundError } from '../../services/http/client';
import { LoadingView } from '../common/LoadingView';
import { RetryRow } from '../common/RetryRow';
import { PosterRail } from '../title/PosterRail';
import { PosterRailSkeleton } from '../title/PosterRailSkeleton';

export function SimilarTitles({ titleId }: { titleId: string }) {
  const { data, error, isLoading, isLoadingError, refetch } =
    useSimilarTitles(titleId);
  const verifyTitle = useVerifyTitle();
  const titles = useMemo(
    () => data?.items.filter(verifyTitle) ?? [],
    [data, verifyTitle],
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
