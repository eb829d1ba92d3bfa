import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getPersistedOptions } from '../store/session/queryClient';
import { useServices } from '../store/session/useServices';
import type {
  BrowseFilters,
  BrowsePage,
  FilterOptions,
  ViewerAccess,
} from '../types/catalogue';
import { PAGINATION_OPTIONS } from './pagination';

/** An `access` without platforms or bundle lists all titles. */
export function useBrowseTitles(
  filters: BrowseFilters,
  access: ViewerAccess,
): UseInfiniteQueryResult<InfiniteData<BrowsePage>> {
  const { catalogue } = useServices();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: ['browse', filters, access],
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
