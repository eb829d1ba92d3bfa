import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { HOUR_MS } from '../constants/time';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { getPersistedOptions } from '../store/session/queryClient';
import { useServices } from '../store/session/useServices';
import type { BrowseFilters, Collection } from '../types/browse';
import type {
  BrowsePage,
  FilterOptions,
  ViewerAccess,
} from '../types/catalogue';
import { PAGINATION_OPTIONS } from './pagination';
import { usePlatforms } from './platforms';

/** An `access` without platforms or bundle lists all titles. */
export function useBrowseTitles(
  filters: BrowseFilters,
  access: ViewerAccess,
): UseInfiniteQueryResult<InfiniteData<BrowsePage>> {
  const { catalogue } = useServices();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: ['browse', filters, access],
    meta: { sources: ['catalogue'] },
    queryFn: ({ pageParam }) =>
      catalogue.browseTitles(filters, access, pageParam),
  });
}

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  const { catalogue } = useServices();
  return useQuery({
    ...getPersistedOptions('catalogue'),
    queryKey: ['filter-options'],
    queryFn: () => catalogue.getFilterOptions(),
  });
}

function useCollectionList(
  name: 'getCollections' | 'getMoods',
): UseQueryResult<Collection[]> {
  const { recommendations } = useServices();
  const access = useViewerAccess();
  return useQuery({
    queryKey: [name, access],
    meta: { sources: ['catalogue'] },
    queryFn: () => recommendations[name](access),
    staleTime: HOUR_MS,
  });
}

/** The collections with enough titles on the viewer's platforms, in display order. */
export function useCollections(): UseQueryResult<Collection[]> {
  return useCollectionList('getCollections');
}

/** As `useCollections`, for the moods. */
export function useMoods(): UseQueryResult<Collection[]> {
  return useCollectionList('getMoods');
}

/** False once the server reports no title on any platform of the viewer's region, and `undefined` until it answers. */
export function useRegionHasOffers(): boolean | undefined {
  const { catalogue } = useServices();
  const access = useViewerAccess();
  const platformIds =
    usePlatforms(access.region).data?.items.map(({ id }) => id) ?? [];
  const { data, isLoading } = useQuery({
    queryKey: ['region-offers', access.region, platformIds],
    meta: { sources: ['catalogue'] },
    queryFn: () => catalogue.browseTitles({}, { ...access, platformIds }, 1),
    enabled: platformIds.length > 0,
  });
  return isLoading ? undefined : data?.totalCount !== 0;
}
