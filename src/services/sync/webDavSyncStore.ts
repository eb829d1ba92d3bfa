import { strFromU8, strToU8 } from 'fflate';
import { createClient, getPatcher } from 'webdav';

import { MINUTE_MS } from '../../constants/time';
import {
  isSecureUrl,
  type WebDavLogin,
} from '../../domain/sync/syncConnection';
import {
  SyncStoreError,
  type SyncStore,
  type SyncStoreErrorCode,
} from './syncStore';

const DIRECTORY_PATH = '/Nightreel';
// Nextcloud reserves the more usual ".part".
const UPLOAD_SUFFIX = '.upload';
const REQUEST_TIMEOUT_MS = MINUTE_MS;

const NOT_FOUND = 404;
const METHOD_NOT_ALLOWED = 405;
const CONFLICT = 409;

const ERROR_CODES_BY_STATUS: Partial<Record<number, SyncStoreErrorCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  [NOT_FOUND]: 'invalid-address',
  [METHOD_NOT_ALLOWED]: 'invalid-address',
  [CONFLICT]: 'invalid-address',
  413: 'storage-full',
  501: 'invalid-address',
  507: 'storage-full',
};

// The client reports a response that is not WebDAV XML by message alone.
const PARSE_ERROR_PATTERN = /multistatus|Failed parsing/;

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

function getErrorCode(error: unknown): SyncStoreErrorCode {
  const status = getHttpStatus(error);
  if (status !== null) {
    return ERROR_CODES_BY_STATUS[status] ?? 'server-error';
  }
  return PARSE_ERROR_PATTERN.test(String(error))
    ? 'invalid-address'
    : 'unreachable';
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
  return `${DIRECTORY_PATH}/${name}`;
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
        const entries = await runInDirectory(signal, () =>
          client.getDirectoryContents(DIRECTORY_PATH, { signal }),
        );
        return entries
          .filter(entry => entry.type === 'file')
          .map(entry => ({
            name: entry.basename,
            revision: entry.etag ? `${entry.etag}-${entry.size}` : null,
          }));
      }),

    readFile: name =>
      runWithTimeout(async signal => {
        const content = await ignoreStatus(
          NOT_FOUND,
          client.getFileContents(getFilePath(name), { format: 'text', signal }),
        );
        return content === null ? null : String(content);
      }),

    // Many servers write a PUT in place, so an interrupted one truncates the
    // file. A MOVE replaces it only once the upload is complete.
    writeFile: (name, content) =>
      runWithTimeout(async signal => {
        const uploadPath = getFilePath(name + UPLOAD_SUFFIX);
        await runInDirectory(signal, () =>
          client.putFileContents(uploadPath, content, {
            contentLength: false,
            signal,
          }),
        );
        await client.moveFile(uploadPath, getFilePath(name), { signal });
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
