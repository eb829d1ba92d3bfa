import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../config/queryClient';
import { HOUR_MS } from '../constants/time';
import { useProfile } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import type { Platform, PlatformList, Region } from '../types/catalogue';

const REFERENCE_DATA_STALE_TIME_MS = 12 * HOUR_MS;

export function useRegions(): UseQueryResult<Region[]> {
  const { catalogue } = useServices();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['regions'],
    queryFn: () => catalogue.getRegions(),
    staleTime: REFERENCE_DATA_STALE_TIME_MS,
  });
}

export function usePlatforms(region: string): UseQueryResult<PlatformList> {
  const { catalogue } = useServices();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['platforms', region],
    queryFn: () => catalogue.getPlatforms(region),
    staleTime: REFERENCE_DATA_STALE_TIME_MS,
    // Every poster mounts this query, and must not repeat a failed request.
    retryOnMount: false,
    refetchOnMount: false,
  });
}

/** Returns a platform of the viewer's region, or `undefined` until the list has loaded. */
export function usePlatform(
  platformId: string | undefined,
): Platform | undefined {
  const { data } = usePlatforms(useProfile().region);
  return data?.items.find(platform => platform.id === platformId);
}
