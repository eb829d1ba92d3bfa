import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { DAY_MS, MINUTE_MS } from '../constants/time';
import type { Database } from '../database/database';
import { createQueryCacheStorage } from '../database/queryCacheStorage';
import { ignoreFailure } from '../utils/ignoreFailure';

/** Increment when the shape of a persisted response changes. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** Spread into the options of a query whose data survives a restart. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
} as const;

/** A query whose last refetch failed still has data, and stays persisted. */
function shouldPersistQuery(query: Query): boolean {
  return (
    query.meta?.isPersisted === true &&
    query.state.data !== undefined &&
    Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS
  );
}

export async function loadQueryClient(
  database: Database,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Queries fail at once when offline, instead of pausing or retrying,
      // so that screens show cached data or a retry action without delay.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: 5 * MINUTE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const persistence = {
    queryClient,
    buster: CACHE_VERSION,
    persister: createAsyncStoragePersister({
      storage: createQueryCacheStorage(database),
      // A throttled write would hold a snapshot that an erase has since cleared.
      throttleTime: 0,
    }),
  };

  // A cache that cannot be restored is discarded by the persister and refetched.
  await ignoreFailure(
    persistQueryClientRestore({
      ...persistence,
      maxAge: CACHE_MAX_AGE_MS,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    }),
  );

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveCache(): Promise<void> {
    return persistQueryClientSave({
      ...persistence,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    });
  }

  // The library's own subscription would serialise the cache on every keystroke of a search.
  queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (
      event.query.meta?.isPersisted &&
      (hasNewData || event.type === 'removed')
    ) {
      // `clear` emits an event for each query, and only the final state may be saved.
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveCache, 0);
    }
  });
  return queryClient;
}
