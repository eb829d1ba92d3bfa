import { focusManager, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../constants/time';
import { isClientError } from '../services/http/client';
import type { ViewerSession } from '../store/session/viewerSession';

export const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;

/** Spread into the options of a mutation that is safe to repeat while its screen shows the failure. */
export const RECOVERABLE_MUTATION_OPTIONS = {
  meta: { isRecoverable: true },
  gcTime: 0,
};

/** Returns a function for each failed request of a mounted screen, which repeats that request. */
function listRetries(queryClient: QueryClient): (() => Promise<unknown>)[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ type: 'active', fetchStatus: 'idle' })
    .filter(
      ({ state }) => state.status === 'error' && !isClientError(state.error),
    );
  const mutations = queryClient
    .getMutationCache()
    .findAll({ status: 'error' })
    .filter(({ meta }) => meta?.isRecoverable);
  return [
    // `fetchMeta` holds the direction of a failed page request.
    ...queries.map(
      query => () =>
        query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined }),
    ),
    ...mutations.map(
      mutation => () => mutation.execute(mutation.state.variables),
    ),
  ];
}

/**
 * While the foreground app shows a failure, polls the server's health route, and
 * repeats the failed requests once it answers. Returns a function that stops it.
 */
export function startRecovery({
  queryClient,
  services,
}: ViewerSession): () => void {
  async function retryFailures(): Promise<void> {
    if (focusManager.isFocused() && listRetries(queryClient).length > 0) {
      // A retry without data shows a skeleton, so none starts while the server is down.
      await services.catalogue.isSampleCatalogue();
      await Promise.allSettled(listRetries(queryClient).map(retry => retry()));
    }
  }

  const timer = setInterval(
    () =>
      retryFailures().catch(error =>
        services.logger.logError('Health check', error),
      ),
    RECOVERY_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
