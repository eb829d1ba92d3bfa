import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { hasAnyPlatform } from '../domain/catalogue/offers';
import type { CachedTitles } from '../store/catalogue/titleRepository';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useSession } from '../store/session/useSession';
import type { Title, TitlePage, TitleWithDetails } from '../types/catalogue';

/** Returns a title that the repository has loaded. It sends no request. */
export function useCachedTitle(titleId: string | undefined): Title | undefined {
  return useStore(useSession().titleRepository.state, cachedTitles =>
    titleId === undefined ? undefined : cachedTitles.get(titleId)?.title,
  );
}

interface TitleResult {
  /** A stored title appears here before the response, and stays if the request fails. */
  title: TitleWithDetails | undefined;
  error: Error | null;
  refetch: () => void;
}

export function useTitle(titleId: string): TitleResult {
  const { titleRepository } = useSession();
  const { region } = useViewerAccess();
  const { error, refetch } = useQuery({
    queryKey: ['title', titleId, region],
    meta: { sources: ['catalogue'] },
    queryFn: () => titleRepository.fetchTitle(titleId, region),
  });
  return { title: useCachedTitle(titleId), error, refetch };
}

interface TitlesResult {
  /** Stored titles appear here before any response arrives. */
  cachedTitles: CachedTitles;
  /** Its identity changes with `cachedTitles`. */
  findTitle: (titleId: string) => Title | undefined;
  isPending: boolean;
  isError: boolean;
  refetch: () => void;
}

/** `maxAgeMs` is that of `TitleRepository.refreshTitles`. */
export function useCachedTitles(
  titleIds: readonly string[],
  maxAgeMs?: number,
): TitlesResult {
  const { titleRepository } = useSession();
  const { region } = useViewerAccess();
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['titles', region, maxAgeMs, titleIds],
    meta: { sources: ['catalogue'] },
    queryFn: () => titleRepository.refreshTitles(titleIds, region, maxAgeMs),
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  });
  const cachedTitles = useStore(titleRepository.state);
  const findTitle = useCallback(
    (titleId: string) => cachedTitles.get(titleId)?.title,
    [cachedTitles],
  );
  return { cachedTitles, findTitle, isPending, isError, refetch };
}

/** The items are unverified: filter them with `useVerifyTitle`. */
export function useSimilarTitles(titleId: string): UseQueryResult<TitlePage> {
  const { catalogue } = useSession().services;
  const access = useViewerAccess();
  return useQuery({
    queryKey: ['similar', titleId, access],
    meta: { sources: ['catalogue'] },
    queryFn: () => catalogue.getSimilarTitles(titleId, access),
    enabled: hasAnyPlatform(access),
  });
}
