import { hashKey, type QueryKey, type QueryState } from '@tanstack/react-query';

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

/** Returns the state of the latest response of `name`, whichever platforms and filters it was for. */
export function findLatestState<Data>(
  { queryClient }: ViewerSession,
  name: string,
): QueryState<Data> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: recommendationKeys.getPrefix(name) })
    .map(query => query.state as QueryState<Data>)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

export function findLatestHomeState(
  session: ViewerSession,
): QueryState<HomeRows> | undefined {
  return findLatestState(session, 'home');
}

/**
 * Removes the responses of `name` other than that of `currentKey`. Each
 * would otherwise stay persisted, and be parsed at every launch.
 */
export function removeSupersededQueries(
  session: ViewerSession,
  name: string,
  currentKey: QueryKey = recommendationKeys.getKey(
    name,
    getViewerAccess(session),
  ),
): void {
  const currentHash = hashKey(currentKey);
  session.queryClient.removeQueries({
    queryKey: recommendationKeys.getPrefix(name),
    predicate: query => query.queryHash !== currentHash,
  });
}
