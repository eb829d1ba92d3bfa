import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '../config/queryClient';
import { hasAnyPlatform } from '../domain/offers';
import { useRuntime } from '../hooks/useRuntime';
import { useViewerAccess } from '../hooks/useViewerAccess';
import { getRecommendationRequest } from '../runtime/viewer';
import type { HomeRows, TitlePage } from '../types/catalogue';
import { PAGINATION_OPTIONS } from './pagination';
import {
  findLatestHomeState,
  removeSupersededQueries,
} from './recommendationCache';
import { recommendationKeys } from './recommendationKeys';

interface HomeRowsResult {
  /** After a failed request, these may be the rows of the viewer's earlier platforms. */
  data: HomeRows | undefined;
  dataUpdatedAt: number;
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * Refetches stale rows when the screen gains focus. The titles are
 * unverified: filter them with `useVerifyTitle`.
 */
export function useHomeRows(): HomeRowsResult {
  const runtime = useRuntime();
  const access = useViewerAccess();
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: recommendationKeys.getKey('home', access),
    async queryFn() {
      const homeRows = await runtime.services.recommendations.getHomeRows(
        getRecommendationRequest(runtime),
      );
      removeSupersededQueries(runtime, 'home');
      return homeRows;
    },
    enabled: hasAnyPlatform(access),
    refetchOnMount: 'always',
  });
  useFocusEffect(
    useCallback(() => {
      runtime.queryClient.refetchQueries(
        { queryKey: recommendationKeys.getKey('home', access), stale: true },
        { cancelRefetch: false },
      );
    }, [runtime, access]),
  );
  const { isError, isFetching, isLoadingError, refetch } = query;
  const { data, dataUpdatedAt } =
    (isLoadingError && findLatestHomeState(runtime)) || query;
  return { data, dataUpdatedAt, isError, isFetching, refetch };
}

/** The titles are unverified: filter them with `useVerifyTitle`. */
export function useHomeRowTitles(
  rowId: string,
): UseInfiniteQueryResult<InfiniteData<TitlePage>> {
  const runtime = useRuntime();
  const access = useViewerAccess();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: [...recommendationKeys.getKey('row', access), rowId],
    queryFn: ({ pageParam }) =>
      runtime.services.recommendations.getHomeRowPage(
        getRecommendationRequest(runtime),
        rowId,
        pageParam,
      ),
  });
}
