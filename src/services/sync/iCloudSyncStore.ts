import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { NativeICloudDiscovery } from '../../../modules/icloud-discovery/src/NativeICloudDiscovery';
import type { SyncStoreErrorCode } from '../../domain/sync/syncStatus';
import {
  SyncStoreError,
  type SyncFileEntry,
  type SyncStore,
} from './syncStore';

const DIRECTORY_NAME = 'Nightreel';
const DIRECTORY_PATH = `/${DIRECTORY_NAME}`;
// iOS lists a file that it has not downloaded as ".<name>.icloud".
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const ERROR_CODES: Partial<Record<CloudStorageErrorCode, SyncStoreErrorCode>> =
  {
    // The app has no iCloud container while iCloud Drive is off.
    [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: 'signed-out',
    // Writes go to the container on the device's own disk.
    [CloudStorageErrorCode.WRITE_ERROR]: 'storage-full',
  };

function getFilePath(name: string): string {
  return `${DIRECTORY_PATH}/${name}`;
}

function getPlaceholderPath(name: string): string {
  return getFilePath(`.${name}.icloud`);
}

function convertError(error: unknown): SyncStoreError {
  if (error instanceof SyncStoreError) {
    return error;
  }
  const code = error instanceof CloudStorageError && ERROR_CODES[error.code];
  return new SyncStoreError(code || 'server-error', error);
}

export function createICloudSyncStore(): SyncStore {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  async function runSignedIn<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      if (!(await storage.isCloudAvailable())) {
        throw new SyncStoreError('signed-out');
      }
      return await operation();
    } catch (error) {
      throw convertError(error);
    }
  }

  // The names in the latest listing that have no content on this phone yet.
  let pendingNames = new Set<string>();

  async function listLocalNames(): Promise<string[]> {
    return (await storage.exists(DIRECTORY_PATH))
      ? storage.readdir(DIRECTORY_PATH)
      : [];
  }

  async function getEntry(name: string): Promise<SyncFileEntry> {
    if (pendingNames.has(name)) {
      return { name, revision: null };
    }
    const { mtimeMs, size } = await storage.stat(getFilePath(name));
    return { name, revision: `${mtimeMs}-${size}` };
  }

  return {
    // The library lists only the phone's own disk, and the query may lag behind it.
    listFiles: () =>
      runSignedIn(async () => {
        const cloudNames =
          await NativeICloudDiscovery!.discoverFiles(DIRECTORY_NAME);
        const localNames = await listLocalNames();
        const names = [
          ...new Set([
            ...cloudNames,
            ...localNames.map(name => name.replace(PLACEHOLDER_PATTERN, '$1')),
          ]),
        ];
        pendingNames = new Set(
          names.filter(name => !localNames.includes(name)),
        );
        return Promise.all(names.map(getEntry));
      }),

    readFile: name =>
      runSignedIn(async () => {
        if (await storage.exists(getFilePath(name))) {
          return storage.readFile(getFilePath(name));
        }
        if (pendingNames.has(name)) {
          throw new SyncStoreError('download-pending');
        }
        return null;
      }),

    writeFile: (name, content) =>
      runSignedIn(async () => {
        await storage.mkdir(DIRECTORY_PATH);
        await storage.writeFile(getFilePath(name), content);
      }),

    deleteFile: name =>
      runSignedIn(async () => {
        for (const path of [getFilePath(name), getPlaceholderPath(name)]) {
          if (await storage.exists(path)) {
            await storage.unlink(path);
            pendingNames.delete(name);
          }
        }
        if (pendingNames.has(name)) {
          throw new SyncStoreError('download-pending');
        }
      }),
  };
}
