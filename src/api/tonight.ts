import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '../config/queryClient';
import { HOUR_MS } from '../constants/time';
import { hasAnyPlatform } from '../domain/offers';
import { suggestFromHomeRows } from '../domain/tonight';
import { useRuntime } from '../hooks/useRuntime';
import { useViewerAccess } from '../hooks/useViewerAccess';
import { fetchSuggestions } from '../runtime/suggestions/fetchSuggestions';
import type { Suggestion } from '../types/catalogue';
import {
  findLatestHomeState,
  removeSupersededQueries,
} from './recommendationCache';
import { recommendationKeys } from './recommendationKeys';

interface TonightCandidates {
  /** Unverified: pass them through `listTonightPicks`. */
  suggestions: Suggestion[];
  isLoading: boolean;
  isError: boolean;
  isFetching: boolean;
  refetch: () => void;
}

/** When the request fails and no candidates are cached, Home's cached titles stand in. */
export function useTonightCandidates(): TonightCandidates {
  const runtime = useRuntime();
  const access = useViewerAccess();
  const { data, isError, isFetching, isFetchedAfterMount, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: recommendationKeys.getKey('tonight', access),
    async queryFn() {
      const suggestions = await fetchSuggestions(runtime, request =>
        runtime.services.recommendations.getTonightCandidates(request),
      );
      removeSupersededQueries(runtime, 'tonight');
      return suggestions;
    },
    enabled: hasAnyPlatform(access),
    staleTime: HOUR_MS,
  });
  const homeRows = isError ? findLatestHomeState(runtime)?.data : undefined;
  const suggestions = useMemo(
    () => data ?? suggestFromHomeRows(homeRows?.rows ?? []),
    [data, homeRows],
  );
  // A stale reason may cite a rating that has changed, so the first pick waits for the refetch.
  const isLoading = !isError && (!data || (isFetching && !isFetchedAfterMount));
  return { suggestions, isLoading, isError, isFetching, refetch };
}
