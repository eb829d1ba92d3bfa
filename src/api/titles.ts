import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasAnyPlatform } from '../domain/offers';
import { useRuntime } from '../hooks/useRuntime';
import { useViewerAccess } from '../hooks/useViewerAccess';
import type { AppRuntime } from '../runtime/appRuntime';
import type { Title, TitlePage } from '../types/catalogue';
import { isNotFoundError } from './client';

export function getTitleKey(
  titleId: string,
  region: string,
): readonly string[] {
  return ['title', titleId, region];
}

/** Falls back to the title already at hand, which has no offers once it has left the catalogue. */
async function fetchTitle(
  { queryClient, services, titleCache }: AppRuntime,
  titleId: string,
  region: string,
): Promise<Title> {
  try {
    return await services.catalogue.getTitle(titleId, region);
  } catch (error) {
    await titleCache.loadTitles([titleId]);
    const knownTitle =
      queryClient.getQueryData<Title>(getTitleKey(titleId, region)) ??
      titleCache.findTitle(titleId);
    if (!knownTitle) {
      throw error;
    }
    return isNotFoundError(error)
      ? { ...knownTitle, availability: [] }
      : knownTitle;
  }
}

export function useTitle(titleId: string): UseQueryResult<Title> {
  const runtime = useRuntime();
  const { region } = useViewerAccess();
  return useQuery({
    queryKey: getTitleKey(titleId, region),
    queryFn: () => fetchTitle(runtime, titleId, region),
  });
}

/** The items are unverified: filter them with `useVerifyTitle`. */
export function useSimilarTitles(titleId: string): UseQueryResult<TitlePage> {
  const { catalogue } = useRuntime().services;
  const access = useViewerAccess();
  return useQuery({
    queryKey: ['similar', titleId, access],
    queryFn: () => catalogue.getSimilarTitles(titleId, access),
    enabled: hasAnyPlatform(access),
  });
}
