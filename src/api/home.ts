import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getRecommendationRequest } from '../store/profile/viewer';
import { getPersistedOptions } from '../store/session/queryClient';
import { useSession } from '../store/session/useSession';
import type { HomeRows, TitlePage } from '../types/catalogue';
import { PAGINATION_OPTIONS } from './pagination';
import {
  findLatestHomeState,
  recommendationKeys,
  removeSupersededQueries,
} from './recommendations';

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
  const session = useSession();
  const access = useViewerAccess();
  const query = useQuery({
    ...getPersistedOptions('catalogue', 'library'),
    queryKey: recommendationKeys.getKey('home', access),
    async queryFn() {
      const homeRows = await session.services.recommendations.getHomeRows(
        getRecommendationRequest(session),
      );
      removeSupersededQueries(session, 'home');
      return homeRows;
    },
    enabled: hasAnyPlatform(access),
    refetchOnMount: 'always',
  });
  useFocusEffect(
    useCallback(() => {
      session.queryClient.refetchQueries(
        { queryKey: recommendationKeys.getKey('home', access), stale: true },
        { cancelRefetch: false },
      );
    }, [session, access]),
  );
  const { isError, isFetching, isLoadingError, refetch } = query;
  const { data, dataUpdatedAt } =
    (isLoadingError && findLatestHomeState(session)) || query;
  return { data, dataUpdatedAt, isError, isFetching, refetch };
}

/** The titles are unverified: filter them with `useVerifyTitle`. */
export function useHomeRowTitles(
  rowId: string,
): UseInfiniteQueryResult<InfiniteData<TitlePage>> {
  const session = useSession();
  const access = useViewerAccess();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    meta: { sources: ['catalogue', 'library'] },
    queryKey: [...recommendationKeys.getKey('row', access), rowId],
    queryFn: ({ pageParam }) =>
      session.services.recommendations.getHomeRowPage(
        getRecommendationRequest(session),
        rowId,
        pageParam,
      ),
  });
}
