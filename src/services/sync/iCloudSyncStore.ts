import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import {
  SyncStoreError,
  type SyncFileEntry,
  type SyncStore,
  type SyncStoreErrorCode,
} from './syncStore';

const DIRECTORY_PATH = '/Nightreel';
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

  /** iOS downloads a new file or a newer version only on request. */
  async function requestDownload(path: string): Promise<void> {
    try {
      await storage.triggerSync(path);
    } catch (error) {
      const isLocalOnly =
        error instanceof CloudStorageError &&
        error.code === CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE;
      if (!isLocalOnly) {
        throw error;
      }
    }
  }

  async function getEntry(listedName: string): Promise<SyncFileEntry> {
    const path = getFilePath(listedName);
    const placeholderTarget = PLACEHOLDER_PATTERN.exec(listedName)?.[1];
    await requestDownload(path);
    if (placeholderTarget) {
      return { name: placeholderTarget, revision: null };
    }
    const { mtimeMs, size } = await storage.stat(path);
    return { name: listedName, revision: `${mtimeMs}-${size}` };
  }

  return {
    listFiles: () =>
      runSignedIn(async () => {
        if (!(await storage.exists(DIRECTORY_PATH))) {
          return [];
        }
        const listedNames = await storage.readdir(DIRECTORY_PATH);
        return Promise.all(listedNames.map(getEntry));
      }),

    readFile: name =>
      runSignedIn(async () => {
        if (await storage.exists(getPlaceholderPath(name))) {
          throw new SyncStoreError('download-pending');
        }
        const path = getFilePath(name);
        return (await storage.exists(path)) ? storage.readFile(path) : null;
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
          }
        }
      }),
  };
}
