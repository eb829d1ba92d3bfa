import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DAY_MS } from '../constants/time';
import type { CatalogueSource } from '../services/catalogue/catalogueSource';
import { useIsOnboarded } from '../store/profile/useIsOnboarded';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getPersistedOptions } from '../store/session/queryClient';
import { useServices } from '../store/session/useServices';
import type { Platform, PlatformList, Region } from '../types/catalogue';

const REFERENCE_DATA_STALE_TIME_MS = DAY_MS;

export function useRegions(): UseQueryResult<Region[]> {
  const { catalogue } = useServices();
  return useQuery({
    ...getPersistedOptions('catalogue'),
    queryKey: ['regions'],
    queryFn: () => catalogue.getRegions(),
    staleTime: REFERENCE_DATA_STALE_TIME_MS,
  });
}

function getPlatformsQuery(catalogue: CatalogueSource, region: string) {
  return queryOptions({
    ...getPersistedOptions('catalogue'),
    queryKey: ['platforms', region],
    queryFn: () => catalogue.getPlatforms(region),
    staleTime: REFERENCE_DATA_STALE_TIME_MS,
  });
}

export function usePlatforms(region: string): UseQueryResult<PlatformList> {
  return useQuery({
    ...getPlatformsQuery(useServices().catalogue, region),
    // Every poster mounts this query, so repeating a request is left to `usePlatformRefresh`.
    retryOnMount: false,
    refetchOnMount: false,
  });
}

/** Refetches the viewer's platform list when it is stale. Mount it once. */
export function usePlatformRefresh(): void {
  useQuery({
    ...getPlatformsQuery(useServices().catalogue, useViewerAccess().region),
    enabled: useIsOnboarded(),
    refetchInterval: REFERENCE_DATA_STALE_TIME_MS,
  });
}

/** Returns a platform of the viewer's region, or `undefined` until the list has loaded. */
export function usePlatform(
  platformId: string | undefined,
): Platform | undefined {
  const { data } = usePlatforms(useViewerAccess().region);
  return data?.items.find(platform => platform.id === platformId);
}
