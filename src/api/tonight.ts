import { useFocusEffect } from '@react-navigation/native';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '../config/queryClient';
import { HOUR_MS } from '../constants/time';
import { hasAnyPlatform } from '../domain/offers';
import { useRuntime } from '../hooks/useRuntime';
import { useViewerAccess } from '../hooks/useViewerAccess';
import type { AppRuntime } from '../runtime/appRuntime';
import { fetchSuggestions } from '../runtime/suggestions/fetchSuggestions';
import type { Suggestion, ViewerAccess } from '../types/catalogue';
import { recommendationKeys } from './recommendationKeys';

function getTonightQuery(runtime: AppRuntime, access: ViewerAccess) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: recommendationKeys.getKey('tonight', access),
    queryFn: () =>
      fetchSuggestions(runtime, request =>
        runtime.services.recommendations.getTonightCandidates(request),
      ),
    staleTime: HOUR_MS,
  });
}

/** The suggestions are unverified: pass them through `listTonightPicks`. */
export function useTonightCandidates(): UseQueryResult<Suggestion[]> {
  const access = useViewerAccess();
  return useQuery({
    ...getTonightQuery(useRuntime(), access),
    enabled: hasAnyPlatform(access),
  });
}

/** Refreshes stale candidates when the screen gains focus, so that Tonight opens at once, and offline. */
export function useTonightPrefetch(): void {
  const runtime = useRuntime();
  const access = useViewerAccess();
  useFocusEffect(
    useCallback(() => {
      void runtime.queryClient.prefetchQuery(getTonightQuery(runtime, access));
    }, [runtime, access]),
  );
}
