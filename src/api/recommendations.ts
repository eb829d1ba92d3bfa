import { hashKey, type QueryState } from '@tanstack/react-query';

import { getViewerAccess } from '../store/profile/viewer';
import type { ViewerSession } from '../store/session/viewerSession';
import type { HomeRows, ViewerAccess } from '../types/catalogue';

/**
 * The keys omit the date and the journal, so that cached rows remain usable
 * offline on a later day or after a rating. Verification runs on display.
 */
export const recommendationKeys = {
  getPrefix: (name: string) => ['recommendations', name] as const,
  getKey: (name: string, { region, platformIds, bundleRoute }: ViewerAccess) =>
    [
      'recommendations',
      name,
      region,
      [...platformIds].sort(),
      bundleRoute,
    ] as const,
};

/** Returns the state of the latest Home response, whichever platforms it was for. */
export function findLatestHomeState({
  queryClient,
}: ViewerSession): QueryState<HomeRows> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: recommendationKeys.getPrefix('home') })
    .map(query => query.state as QueryState<HomeRows>)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

/**
 * Removes the responses of `name` for the viewer's earlier platforms. Each
 * would otherwise stay persisted, and be parsed at every launch.
 */
export function removeSupersededQueries(
  session: ViewerSession,
  name: string,
): void {
  const currentHash = hashKey(
    recommendationKeys.getKey(name, getViewerAccess(session)),
  );
  session.queryClient.removeQueries({
    queryKey: recommendationKeys.getPrefix(name),
    predicate: query => query.queryHash !== currentHash,
  });
}
