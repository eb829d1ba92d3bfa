import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { CachedTitles } from '../store/titleCache';
import type { Title } from '../types/catalogue';
import { useRuntime } from './useRuntime';
import { useViewerAccess } from './useViewerAccess';

interface CachedTitlesResult {
  /** Stored titles appear here before any response arrives. */
  cachedTitles: CachedTitles;
  /** Its identity changes with `cachedTitles`. */
  findTitle: (titleId: string) => Title | undefined;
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
  const findTitle = useCallback(
    (titleId: string) => cachedTitles.get(titleId)?.title,
    [cachedTitles],
  );
  return { cachedTitles, findTitle, isPending, isError, refetch };
}
