import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../store/session/useServices';
import type { SearchPage } from '../types/catalogue';
import { PAGINATION_OPTIONS } from './pagination';

export const MAX_SEARCH_TEXT_LENGTH = 200;

/** Each text has its own query, so a late response never replaces a newer one. */
export function useSearchTitles(
  text: string,
  region: string,
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const { catalogue } = useServices();
  const searchText = text.trim();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: ['search', searchText, region],
    meta: { sources: ['catalogue'] },
    queryFn: ({ pageParam, signal }) =>
      catalogue.searchTitles(searchText, region, pageParam, signal),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
  });
}
