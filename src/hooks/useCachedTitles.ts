import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { CachedTitles } from '../store/titleCache';
import { useRuntime } from './useRuntime';
import { useViewerAccess } from './useViewerAccess';

interface CachedTitlesResult {
  /** Stored titles appear here before any response arrives. */
  cachedTitles: CachedTitles;
  isPending: boolean;
  isError: boolean;
  refetch: () => void;
}

/** Runs `TitleCache.refreshTitles` for `titleIds` and subscribes to the cache. */
export function useCachedTitles(
  titleIds: readonly string[],
  maxAgeMs?: number,
): CachedTitlesResult {
  const { titleCache } = useRuntime();
  const { region } = useViewerAccess();
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['cached-titles', region, maxAgeMs, titleIds],
    async queryFn() {
      await titleCache.refreshTitles(titleIds, region, maxAgeMs);
      return null;
    },
    staleTime: 0,
    gcTime: 0,
  });
  const cachedTitles = useStore(titleCache.state);
  return { cachedTitles, isPending, isError, refetch };
}
