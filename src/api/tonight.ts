import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { HOUR_MS } from '../constants/time';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { suggestFromHomeRows } from '../domain/tonight/tonight';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { fetchSuggestions } from '../store/recommendations/fetchSuggestions';
import { getPersistedOptions } from '../store/session/queryClient';
import { useSession } from '../store/session/useSession';
import type { Suggestion } from '../types/catalogue';
import {
  findLatestHomeState,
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

/** When the request fails and no candidates are cached, it falls back to Home's cached titles. */
export function useTonightCandidates(): TonightCandidates {
  const session = useSession();
  const access = useViewerAccess();
  const { data, isError, isFetching, isFetchedAfterMount, refetch } = useQuery({
    ...getPersistedOptions('catalogue', 'library'),
    queryKey: recommendationKeys.getKey('tonight', access),
    async queryFn() {
      const suggestions = await fetchSuggestions(session, request =>
        session.services.recommendations.getTonightCandidates(request),
      );
      removeSupersededQueries(session, 'tonight');
      return suggestions;
    },
    enabled: hasAnyPlatform(access),
    staleTime: HOUR_MS,
  });
  const homeRows = isError ? findLatestHomeState(session)?.data : undefined;
  const suggestions = useMemo(
    () => data ?? suggestFromHomeRows(homeRows?.rows ?? []),
    [data, homeRows],
  );
  // A stale reason may cite a rating that has changed, so the first pick waits for the refetch.
  const isLoading = !isError && (!data || (isFetching && !isFetchedAfterMount));
  return { suggestions, isLoading, isError, isFetching, refetch };
}
