import { useMemo } from 'react';

import { useBrowseTitles } from '../../api/browse';
import { getPagedTitles, type PagedTitlesQuery } from '../../api/pagination';
import { usePlatform } from '../../api/platforms';
import { getBrowseAccess } from '../../domain/browse/browseAccess';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useLibrary } from '../../hooks/useLibrary';
import {
  browseSortSetting,
  hideSeenSetting,
} from '../../store/browse/browseSettings';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSetting } from '../../store/session/useSetting';
import type { BrowseSelection } from '../../types/browse';
import type { Title } from '../../types/catalogue';
import { formatKindCount } from '../../utils/formatTitle';

interface BrowseResults {
  query: PagedTitlesQuery;
  titles: Title[];
  /** Absent while the first page loads. */
  resultCount: number | undefined;
  countText: string | undefined;
  hasHiddenTitles: boolean;
  scopeText: string;
}

export function useBrowseResults({
  platformId,
  ...filters
}: BrowseSelection): BrowseResults {
  const access = getBrowseAccess(useViewerAccess(), platformId);
  const platformName = usePlatform(platformId)?.name ?? 'your platforms';
  const query = useBrowseTitles(
    { ...filters, sort: useSetting(browseSortSetting) },
    access,
  );
  const hidesSeen = useSetting(hideSeenSetting);
  const watched = useLibrary(library => library.watched);
  const loadedTitles = useMemo(() => getPagedTitles(query.data), [query.data]);
  const titles = useMemo(
    () =>
      hidesSeen
        ? loadedTitles.filter(({ id }) => !watched.has(id))
        : loadedTitles,
    [loadedTitles, hidesSeen, watched],
  );
  const hiddenCount = loadedTitles.length - titles.length;
  const totalCount = query.data?.pages[0]?.totalCount;
  const resultCount =
    totalCount === undefined ? undefined : totalCount - hiddenCount;
  // The server does not know the journal, so later pages may hold more seen titles.
  const isUpperBound =
    hidesSeen && query.hasNextPage && watched.size > hiddenCount;

  return {
    query,
    titles,
    resultCount,
    countText:
      resultCount === undefined
        ? undefined
        : `${isUpperBound ? 'Up to ' : ''}${formatKindCount(resultCount, filters.kind)}`,
    hasHiddenTitles: hiddenCount > 0,
    scopeText: hasAnyPlatform(access)
      ? `on ${platformName}`
      : 'in the catalogue',
  };
}
