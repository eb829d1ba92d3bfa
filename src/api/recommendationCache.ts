import { hashKey, type QueryState } from '@tanstack/react-query';

import type { AppRuntime } from '../runtime/appRuntime';
import { getViewerAccess } from '../runtime/viewer';
import type { HomeRows } from '../types/catalogue';
import { recommendationKeys } from './recommendationKeys';

/** Returns the state of the latest Home response, whichever platforms it was for. */
export function findLatestHomeState({
  queryClient,
}: AppRuntime): QueryState<HomeRows> | undefined {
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
  runtime: AppRuntime,
  name: string,
): void {
  const currentHash = hashKey(
    recommendationKeys.getKey(name, getViewerAccess(runtime)),
  );
  runtime.queryClient.removeQueries({
    queryKey: recommendationKeys.getPrefix(name),
    predicate: query => query.queryHash !== currentHash,
  });
}
