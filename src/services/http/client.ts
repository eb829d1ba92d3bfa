import createClient, { type Client } from 'openapi-fetch';

import { SECOND_MS } from '../../constants/time';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const HTTP_NOT_FOUND = 404;
const HTTP_TOO_MANY_REQUESTS = 429;

export type ApiClient = Client<paths>;

/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`API request failed with HTTP status ${status}`);
    this.name = 'ApiError';
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === HTTP_NOT_FOUND;
}

/** True for a status that a repeat of the same request would get again. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status < HTTP_TOO_MANY_REQUESTS;
}

export function createApiClient(serverUrl: string): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    credentials: 'omit',
    querySerializer: { array: { style: 'form', explode: false } },
  });
}

/**
 * Returns the response body of `send`. Rejects with `ApiError` on an error
 * status, and aborts after `REQUEST_TIMEOUT_MS` or when `callerSignal` aborts.
 */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<{ data?: Data; response: Response }>,
  callerSignal?: AbortSignal,
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    const { data, response } = await send(controller.signal);
    if (data === undefined) {
      throw new ApiError(response.status);
    }
    return data;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}
