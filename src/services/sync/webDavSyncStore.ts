import { strFromU8, strToU8 } from 'fflate';
import {
  createClient,
  getPatcher,
  parseXML,
  prepareFileFromProps,
  type WebDAVClientError,
} from 'webdav';

import { MINUTE_MS } from '../../constants/time';
import {
  isSecureUrl,
  type WebDavLogin,
} from '../../domain/sync/syncConnection';
import type { SyncStoreErrorCode } from '../../domain/sync/syncStatus';
import {
  SyncStoreError,
  type SyncFileEntry,
  type SyncStore,
} from './syncStore';

// Without the final slash, Apache behind a TLS proxy redirects to http://.
const DIRECTORY_PATH = '/Nightreel/';
const REQUEST_TIMEOUT_MS = MINUTE_MS;

const MULTI_STATUS = 207;
const UNAUTHORIZED = 401;
const NOT_FOUND = 404;
const METHOD_NOT_ALLOWED = 405;
const CONFLICT = 409;

const ERROR_CODES_BY_STATUS: Partial<Record<number, SyncStoreErrorCode>> = {
  [UNAUTHORIZED]: 'unauthorized',
  403: 'forbidden',
  [NOT_FOUND]: 'invalid-address',
  [METHOD_NOT_ALLOWED]: 'invalid-address',
  [CONFLICT]: 'invalid-address',
  413: 'storage-full',
  501: 'invalid-address',
  507: 'storage-full',
};

const LISTING_END_PATTERN = /<\/([\w.-]+:)?multistatus\s*>/;

// The client has no option to omit cookies. The system would store the server's
// session cookie, which stays valid after a disconnect or an erase.
getPatcher().patch('fetch', (url, options) =>
  fetch(url as string, { ...(options as RequestInit), credentials: 'omit' }),
);

function getHttpStatus(error: unknown): number | null {
  return error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number'
    ? error.status
    : null;
}

function isDigestOnly(error: unknown): boolean {
  const { response } = error as WebDAVClientError;
  const challenges = response?.headers.get('www-authenticate') ?? '';
  return /\bDigest\s/i.test(challenges) && !/\bBasic\s/i.test(challenges);
}

function getErrorCode(error: unknown): SyncStoreErrorCode {
  if (error instanceof SyncStoreError) {
    return error.code;
  }
  const status = getHttpStatus(error);
  if (status === null) {
    return 'unreachable';
  }
  return status === UNAUTHORIZED && isDigestOnly(error)
    ? 'digest-only'
    : (ERROR_CODES_BY_STATUS[status] ?? 'server-error');
}

/** Expo's `fetch` can resolve a truncated body, which the XML parser would accept. */
async function parseListing(xml: string): Promise<SyncFileEntry[]> {
  if (!LISTING_END_PATTERN.test(xml)) {
    throw new SyncStoreError('unreachable');
  }
  const { multistatus } = await parseXML(xml);
  return multistatus.response
    .flatMap(({ href, propstat }) =>
      propstat
        ? prepareFileFromProps(propstat.prop, decodeURIComponent(href))
        : [],
    )
    .filter(entry => entry.type === 'file')
    .map(entry => ({
      name: entry.basename,
      revision: entry.etag ? `${entry.etag}-${entry.size}` : null,
    }));
}

/** Resolves to null if `request` fails with `status`. */
async function ignoreStatus<Result>(
  status: number,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getHttpStatus(error) === status) {
      return null;
    }
    throw error;
  }
}

async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await operation(controller.signal);
  } catch (error) {
    throw new SyncStoreError(getErrorCode(error), error);
  } finally {
    clearTimeout(timer);
  }
}

/** Encodes as UTF-8; the client's own header supports only Latin-1. */
function createAuthorization({ username, password }: WebDavLogin): string {
  const bytes = strToU8(`${username}:${password}`);
  return `Basic ${btoa(strFromU8(bytes, true))}`;
}

function getFilePath(name: string): string {
  return DIRECTORY_PATH + name;
}

export function createWebDavSyncStore(login: WebDavLogin): SyncStore {
  if (!isSecureUrl(login.url)) {
    throw new SyncStoreError('invalid-address');
  }
  const client = createClient(login.url, {
    headers: {
      Authorization: createAuthorization(login),
      'Cache-Control': 'no-cache',
    },
  });

  /** Runs `request`, creating the directory and retrying if it is missing. */
  async function runInDirectory<Result>(
    signal: AbortSignal,
    request: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      const status = getHttpStatus(error);
      if (status !== NOT_FOUND && status !== CONFLICT) {
        throw error;
      }
    }
    // MKCOL answers 405 if another device has just created the directory.
    await ignoreStatus(
      METHOD_NOT_ALLOWED,
      client.createDirectory(DIRECTORY_PATH, { signal }),
    );
    return request();
  }

  return {
    listFiles: () =>
      runWithTimeout(async signal => {
        const response = await runInDirectory(signal, () =>
          client.customRequest(DIRECTORY_PATH, {
            method: 'PROPFIND',
            headers: { Depth: '1' },
            signal,
          }),
        );
        if (response.status !== MULTI_STATUS) {
          throw new SyncStoreError('invalid-address');
        }
        return parseListing(await response.text());
      }),

    readFile: name =>
      runWithTimeout(async signal => {
        const content = await ignoreStatus(
          NOT_FOUND,
          client.getFileContents(getFilePath(name), { format: 'text', signal }),
        );
        return content === null ? null : String(content);
      }),

    // No upload and MOVE: a TLS proxy can break MOVE, and Nextcloud moves each
    // replaced file to its trash.
    writeFile: (name, content) =>
      runWithTimeout(async signal => {
        await runInDirectory(signal, () =>
          client.putFileContents(getFilePath(name), content, {
            contentLength: false,
            signal,
          }),
        );
      }),

    deleteFile: name =>
      runWithTimeout(async signal => {
        await ignoreStatus(
          NOT_FOUND,
          client.deleteFile(getFilePath(name), { signal }),
        );
      }),
  };
}
