import { recommendationKeys } from '../../api/recommendationKeys';
import { hasAnyPlatform } from '../../domain/offers';
import type { HomeRows, Title } from '../../types/catalogue';
import type { AppRuntime } from '../appRuntime';
import {
  getRecommendationRequest,
  getViewerAccess,
  isOnboardingComplete,
} from '../viewer';

/** Their content changes in place, so they are refetched at once. */
const IN_PLACE_QUERY_KEYS = [['title'], ['filter-options']];
/** A refetch would reorder what the viewer is reading, so they wait for their next use. */
const LIST_QUERY_KEYS = [
  ['browse'],
  ['search'],
  ['similar'],
  recommendationKeys.all,
];

/** Returns `titles`, with those that are also in `previousTitles` first and in their old order. */
function keepPreviousOrder(
  titles: readonly Title[],
  previousTitles: readonly Title[],
): Title[] {
  const titlesById = new Map(titles.map(title => [title.id, title]));
  const keptTitles = previousTitles.flatMap(
    title => titlesById.get(title.id) ?? [],
  );
  return [...new Set([...keptTitles, ...titles])];
}

/** Unlike a refetch, this keeps the carousel's slides and shows no banner when it fails. */
async function refreshHomeRows(runtime: AppRuntime): Promise<void> {
  const access = getViewerAccess(runtime);
  if (!hasAnyPlatform(access)) {
    return;
  }
  const homeRows = await runtime.services.recommendations.getHomeRows(
    getRecommendationRequest(runtime),
  );
  runtime.queryClient.setQueryData<HomeRows>(
    recommendationKeys.getKey('home', access),
    // An erase during the request leaves no rows, and must not get them back.
    previous =>
      previous && {
        ...homeRows,
        featured: keepPreviousOrder(homeRows.featured, previous.featured),
      },
  );
}

async function refreshWatchlistOffers(runtime: AppRuntime): Promise<void> {
  const titleIds = [...runtime.library.state.getState().watchlist.keys()];
  const { region } = getViewerAccess(runtime);
  await runtime.titleCache.refreshTitles(titleIds, region, 0);
}

/** Never rejects: what could not be refreshed stays on screen until its next refetch. */
export async function refreshCatalogueQueries(
  runtime: AppRuntime,
): Promise<void> {
  const { queryClient } = runtime;
  const refreshes = [
    ...LIST_QUERY_KEYS.map(queryKey =>
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' }),
    ),
    ...IN_PLACE_QUERY_KEYS.map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  ];
  if (isOnboardingComplete(runtime)) {
    refreshes.push(refreshHomeRows(runtime), refreshWatchlistOffers(runtime));
  }
  await Promise.allSettled(refreshes);
}
