import { matchQuery } from '@tanstack/react-query';

import { hasAnyPlatform } from '../domain/catalogue/offers';
import {
  getRecommendationRequest,
  getViewerAccess,
  isOnboardingComplete,
} from '../store/profile/viewer';
import { hasSource } from '../store/session/queryClient';
import type { ViewerSession } from '../store/session/viewerSession';
import type { HomeRows, Title } from '../types/catalogue';
import { recommendationKeys } from './recommendations';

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
  session.titleRepository.expireTitles();
  const homeFilter = { queryKey: recommendationKeys.getPrefix('home') };
  const refreshes = [
    session.queryClient.invalidateQueries({
      predicate: query =>
        hasSource(query, 'catalogue') && !matchQuery(homeFilter, query),
    }),
  ];
  if (isOnboardingComplete(session)) {
    refreshes.push(refreshHomeRows(session), refreshWatchlistOffers(session));
  }
  await Promise.allSettled(refreshes);
}
