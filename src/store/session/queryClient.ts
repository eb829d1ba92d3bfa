import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { Database } from '../../database/database';
import { createQueryCacheStorage } from '../../database/queryCacheStorage';
import type { Logger } from '../../services/logger/logger';

/** Increment when the shape of a persisted response changes. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** What a query's result is derived from. */
export type QuerySource =
  'catalogue' | 'conversations' | 'digests' | 'importLog' | 'library';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { sources?: QuerySource[]; isPersisted?: boolean };
  }
}

/** Returns the options of a query whose data survives a restart. */
export function getPersistedOptions(...sources: QuerySource[]) {
  return { meta: { sources, isPersisted: true }, gcTime: Infinity };
}

export function hasSource(query: Query, source: QuerySource): boolean {
  return query.meta?.sources?.includes(source) ?? false;
}

/** Marks the queries that list `source` in `meta.sources` as stale, and by default refetches the mounted ones. */
export function invalidateSource(
  queryClient: QueryClient,
  source: QuerySource,
  refetchType: 'active' | 'none' = 'active',
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => hasSource(query, source),
    refetchType,
  });
}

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
  logger: Logger,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        logger.logError(`Query ${queryKey[0]}`, error),
    }),
    mutationCache: new MutationCache({
      onError: error => logger.logError('Mutation', error),
    }),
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

      throttleTime: 0,
    }),
  };

  // A cache that cannot be restored is discarded by the persister and refetched.
  await persistQueryClientRestore({
    ...persistence,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(error => logger.logError('persistQueryClientRestore', error));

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
      // Several events in one task cause one save.
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveCache, 0);
    }
  });
  return queryClient;
}
