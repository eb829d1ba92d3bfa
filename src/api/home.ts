import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getRecommendationRequest } from '../store/profile/viewer';
import { getPersistedOptions } from '../store/session/queryClient';
import { useSession } from '../store/session/useSession';
import type { HomeRows, Title } from '../types/catalogue';
import {
  getPagedTitles,
  PAGINATION_OPTIONS,
  type PagedTitlesQuery,
} from './pagination';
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

interface HomeRowResult {
  query: PagedTitlesQuery;
  /** Unverified. When the first page fails, these are the titles saved with Home. */
  titles: Title[];
}

export function useHomeRowTitles(rowId: string): HomeRowResult {
  const session = useSession();
  const access = useViewerAccess();
  // Every page uses one request: a later exclusion would shift the server's page boundaries.
  const [request] = useState(() => getRecommendationRequest(session));
  const query = useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: [...recommendationKeys.getKey('row', access), rowId],
    meta: { sources: ['catalogue'] },
    queryFn: ({ pageParam }) =>
      session.services.recommendations.getHomeRowPage(
        { ...request, context: { ...request.context, ...access } },
        rowId,
        pageParam,
      ),
    gcTime: 0,
  });
  const savedTitles = query.isLoadingError
    ? findLatestHomeState(session)?.data?.rows.find(({ id }) => id === rowId)
        ?.items
    : undefined;
  const titles = useMemo(
    () => savedTitles ?? getPagedTitles(query.data),
    [savedTitles, query.data],
  );
  return { query, titles };
}
