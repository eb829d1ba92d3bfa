import { useMemo } from 'react';

import { usePlatforms } from '../../api/platforms';
import { useCachedTitles } from '../../api/titles';
import { getListTitleIds } from '../../domain/lists/listAvailability';
import {
  computePlatformValue,
  type PlatformValue,
} from '../../domain/platformValue/platformValue';
import { isInProgress } from '../../domain/series/watchingList';
import { useLibrary } from '../../hooks/useLibrary';
import { AVAILABILITY_MAX_AGE_MS } from '../../hooks/useListTitles';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { PlatformList } from '../../types/catalogue';

interface PlatformValueResult {
  /** `null` until every title has loaded, since a partial watchlist could advise pausing a platform that holds the rest. */
  value: PlatformValue | null;
  watchlistCount: number;
  platformList: PlatformList | undefined;
  isError: boolean;
  refetch: () => void;
}

export function usePlatformValue(): PlatformValueResult {
  const access = useViewerAccess();
  const watchlist = useLibrary(library => library.watchlist);
  const progress = useLibrary(library => library.progress);
  const watched = useLibrary(library => library.watched);
  const lists = useLibrary(library => library.lists);
  const titleIds = useMemo(
    () => [
      ...new Set([
        ...watchlist.keys(),
        ...progress.keys(),
        ...getListTitleIds(lists),
      ]),
    ],
    [watchlist, progress, lists],
  );
  const titlesQuery = useCachedTitles(titleIds, AVAILABILITY_MAX_AGE_MS);
  const platformsQuery = usePlatforms(access.region);
  const { cachedTitles } = titlesQuery;
  const platformList = platformsQuery.data;
  const isLoaded = !titlesQuery.isPending && !titlesQuery.isError;

  const value = useMemo(() => {
    const titles = titleIds
      .flatMap(id => cachedTitles.get(id) ?? [])
      .filter(({ region }) => region === access.region)
      .map(({ title }) => title);
    if (!platformList || !(isLoaded || titles.length === titleIds.length)) {
      return null;
    }
    const pendingTitles = titles.filter(title => {
      const entry = progress.get(title.id);
      const isWatched = watched.has(title.id);
      return entry ? isInProgress(entry, title, isWatched) : !isWatched;
    });
    return computePlatformValue(
      titles.filter(({ id }) => watchlist.has(id)),
      platformList.items,
      platformList.bundle?.platformIds ?? [],
      access,
      pendingTitles,
    );
  }, [
    access,
    cachedTitles,
    isLoaded,
    platformList,
    titleIds,
    watchlist,
    progress,
    watched,
  ]);

  return {
    value,
    watchlistCount: watchlist.size,
    platformList,
    isError: titlesQuery.isError || platformsQuery.isError,
    refetch() {
      titlesQuery.refetch();
      void platformsQuery.refetch();
    },
  };
}
