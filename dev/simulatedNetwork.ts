import { onlineManager } from '@tanstack/react-query';

export const NETWORK_STATES = [
  'online',
  'offline',
  'refusing',
  'slow',
] as const;

export type NetworkState = (typeof NETWORK_STATES)[number];

export interface SimulatedNetwork {
  getState(): NetworkState;
  setState(state: NetworkState): void;
}

/** Longer than the app's request timeout. */
const SLOW_DELAY_MS = 10_000;

function waitUnlessAborted(
  durationMs: number,
  signal?: AbortSignal | null,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Request aborted'));
    });
  });
}

/**
 * Wraps the global `fetch`, so that requests to `serverUrl` fail as the state
 * says. Call it before creating an API client, which keeps a reference to `fetch`.
 */
export function installSimulatedNetwork(serverUrl: string): SimulatedNetwork {
  const originalFetch = globalThis.fetch;
  let currentState: NetworkState = 'online';

  globalThis.fetch = async (input, init) => {
    const request =
      input instanceof Request
        ? input
        : { url: String(input), signal: init?.signal };
    const state = request.url.startsWith(serverUrl) ? currentState : 'online';
    if (state === 'offline') {
      throw new TypeError('Network request failed');
    }
    if (state === 'refusing') {
      return new Response(null, { status: 503 });
    }
    if (state === 'slow') {
      await waitUnlessAborted(SLOW_DELAY_MS, request.signal);
    }
    return originalFetch(input, init);
  };

  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      onlineManager.setOnline(state !== 'offline');
    },
  };
}
