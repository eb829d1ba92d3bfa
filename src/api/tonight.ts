import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { HOUR_MS } from '../constants/time';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { suggestFromHomeRows } from '../domain/tonight/tonight';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getViewerAccess } from '../store/profile/viewer';
import { fetchSuggestions } from '../store/recommendations/fetchSuggestions';
import { getPersistedOptions } from '../store/session/queryClient';
import { useSession } from '../store/session/useSession';
import { tonightFiltersSetting } from '../store/sessionFilters/sessionFilterSettings';
import type { Suggestion, ViewerAccess } from '../types/catalogue';
import type { SessionFilters } from '../types/sessionFilters';
import { hasActiveFilter } from '../utils/hasActiveFilter';
import {
  findLatestHomeState,
  findLatestState,
  recommendationKeys,
  removeSupersededQueries,
} from './recommendations';

interface TonightCandidates {
  /** Unverified: pass them through `listTonightPicks`. */
  suggestions: Suggestion[];
  isLoading: boolean;
  isError: boolean;
  isFetching: boolean;
  refetch: () => void;
}

function getTonightKey(
  access: ViewerAccess,
  filters: SessionFilters,
): QueryKey {
  const key = recommendationKeys.getKey('tonight', access);
  return hasActiveFilter(filters) ? [...key, filters] : key;
}

/** When the request fails and nothing is cached for `filters`, it falls back to the last candidates and Home's titles. */
export function useTonightCandidates(
  filters: SessionFilters,
): TonightCandidates {
  const session = useSession();
  const access = useViewerAccess();
  const { data, isError, isFetching, isFetchedAfterMount, refetch } = useQuery({
    ...getPersistedOptions('catalogue', 'library'),
    queryKey: getTonightKey(access, filters),
    async queryFn() {
      const { items } = await fetchSuggestions(session, request =>
        session.services.recommendations.getTonightCandidates({
          ...request,
          filters,
        }),
      );
      removeSupersededQueries(
        session,
        'tonight',
        getTonightKey(
          getViewerAccess(session),
          session.settings.getValue(tonightFiltersSetting),
        ),
      );
      return items;
    },
    enabled: hasAnyPlatform(access),
    staleTime: HOUR_MS,
  });
  const homeRows = isError ? findLatestHomeState(session)?.data : undefined;
  const lastSuggestions = isError
    ? findLatestState<Suggestion[]>(session, 'tonight')?.data
    : undefined;
  const suggestions = useMemo(
    () =>
      data ?? [
        ...suggestFromHomeRows(homeRows?.rows ?? []),
        ...(lastSuggestions ?? []),
      ],
    [data, homeRows, lastSuggestions],
  );
  // A stale reason may cite a rating that has changed, so the first pick waits for the refetch.
  const isLoading = !isError && (!data || (isFetching && !isFetchedAfterMount));
  return { suggestions, isLoading, isError, isFetching, refetch };
}
