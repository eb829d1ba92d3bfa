import { posix } from 'node:path';
import { NativeModules } from 'react-native';

// react-native-cloud-storage publishes no mock. This one stands in for its
// native module, following the library's ios/CloudStorageCloudKit.swift, so the
// library's own JavaScript runs. Import it before the library.

function createContainer() {
  return {
    files: new Map<string, { content: string; mtimeMs: number }>(),
    directories: new Set<string>(),
    /** The names that only NSMetadataQuery can see. */
    remoteNames: [] as string[],
    writeCount: 0,
    isSignedIn: true,
    writeErrorCode: null as string | null,
  };
}

export const iCloudContainer = createContainer();

export function resetICloudContainer() {
  Object.assign(iCloudContainer, createContainer());
}

function throwNativeError(code: string): never {
  throw Object.assign(new Error(code), { code });
}

function getFile(path: string, errorCode: string) {
  return iCloudContainer.files.get(path) ?? throwNativeError(errorCode);
}

NativeModules.ICloudDiscovery = {
  discoverFiles: async () => iCloudContainer.remoteNames,
};

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloudContainer.isSignedIn,
  fileExists: async (path: string) =>
    iCloudContainer.files.has(path) || iCloudContainer.directories.has(path),
  createDirectory: async (path: string) =>
    iCloudContainer.directories.add(path),
  readFile: async (path: string) => getFile(path, 'ERR_FILE_NOT_FOUND').content,

  async createFile(path: string, content: string) {
    if (!iCloudContainer.directories.has(posix.dirname(path))) {
      throwNativeError('ERR_WRITE_ERROR');
    }
    if (iCloudContainer.writeErrorCode) {
      throwNativeError(iCloudContainer.writeErrorCode);
    }
    iCloudContainer.writeCount += 1;
    iCloudContainer.files.set(path, {
      content,
      mtimeMs: iCloudContainer.writeCount,
    });
  },

  async listFiles(path: string) {
    if (!iCloudContainer.directories.has(path)) {
      throwNativeError('ERR_READ_ERROR');
    }
    return [...iCloudContainer.files.keys()]
      .filter(filePath => posix.dirname(filePath) === path)
      .map(filePath => posix.basename(filePath));
  },

  async statFile(path: string) {
    const { content, mtimeMs } = getFile(path, 'ERR_FILE_NOT_FOUND');
    return { size: content.length, mtimeMs, birthtimeMs: 0, isFile: true };
  },

  async deleteFile(path: string) {
    getFile(path, 'ERR_DELETE_ERROR');
    iCloudContainer.files.delete(path);
  },
};
