import { hasAnyPlatform } from '../domain/catalogue/offers';
import {
  getRecommendationRequest,
  getViewerAccess,
  isOnboardingComplete,
} from '../store/profile/viewer';
import type { ViewerSession } from '../store/session/viewerSession';
import type { HomeRows, Title } from '../types/catalogue';
import { recommendationKeys } from './recommendations';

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
async function refreshHomeRows(session: ViewerSession): Promise<void> {
  const access = getViewerAccess(session);
  if (!hasAnyPlatform(access)) {
    return;
  }
  const homeRows = await session.services.recommendations.getHomeRows(
    getRecommendationRequest(session),
  );
  session.queryClient.setQueryData<HomeRows>(
    recommendationKeys.getKey('home', access),

    previous =>
      previous && {
        ...homeRows,
        featured: keepPreviousOrder(homeRows.featured, previous.featured),
      },
  );
}

async function refreshWatchlistOffers(session: ViewerSession): Promise<void> {
  const titleIds = [...session.library.state.getState().watchlist.keys()];
  const { region } = getViewerAccess(session);
  await session.titleRepository.refreshTitles(titleIds, region, 0);
}

/** Never rejects: what could not be refreshed stays on screen until its next refetch. */
export async function refreshCatalogueQueries(
  session: ViewerSession,
): Promise<void> {
  const { queryClient } = session;
  const refreshes = [
    ...LIST_QUERY_KEYS.map(queryKey =>
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' }),
    ),
    ...IN_PLACE_QUERY_KEYS.map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  ];
  if (isOnboardingComplete(session)) {
    refreshes.push(refreshHomeRows(session), refreshWatchlistOffers(session));
  }
  await Promise.allSettled(refreshes);
}
