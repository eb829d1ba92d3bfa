import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Title, TitlePage } from '../types/catalogue';

/** Spread into the options of an infinite query over a paged list. */
export const PAGINATION_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: ({ page, hasMore }: TitlePage): number | undefined =>
    hasMore ? page + 1 : undefined,
};

/** A catalogue update between two page requests can repeat a title; it is listed once. */
export function getPagedTitles(
  data: InfiniteData<TitlePage> | undefined,
): Title[] {
  const titles = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(titles.map(title => [title.id, title])).values()];
}

export type PagedTitlesQuery = UseInfiniteQueryResult<InfiniteData<TitlePage>>;

/** Requests the next page, unless one is in flight or waits for the viewer's retry. */
export function loadNextPage(query: PagedTitlesQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}
