import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../hooks/useRuntime';
import { useViewerAccess } from '../hooks/useViewerAccess';
import { hasAnyPlatform } from '../domain/offers';
import type { Title, TitlePage } from '../types/catalogue';

export function getTitleKey(
  titleId: string,
  region: string,
): readonly string[] {
  return ['title', titleId, region];
}

/** Falls back to the title cache when the request fails. */
export function useTitle(titleId: string): UseQueryResult<Title> {
  const { services, titleCache } = useRuntime();
  const { region } = useViewerAccess();
  return useQuery({
    queryKey: getTitleKey(titleId, region),
    async queryFn() {
      try {
        return await services.catalogue.getTitle(titleId, region);
      } catch (error) {
        await titleCache.loadTitles([titleId]);
        const cached = titleCache.state.getState().get(titleId);
        if (!cached) {
          throw error;
        }
        return cached.title;
      }
    },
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
