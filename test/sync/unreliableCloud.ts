import { createMemoryCloud } from '../../dev/fakes/fakeCloud';
import { isDeviceFileName } from '../../src/domain/sync/deviceFile';
import {
  SyncStoreError,
  type SyncStore,
} from '../../src/services/sync/syncStore';

interface CloudConditions {
  /** How many requests succeed before an outage begins. */
  requestBudget: number;
  /** Hides an uploaded device file until `deliverUpload`, as iCloud may. */
  isUploadDelayed: boolean;
  /** The entries that a listing leaves out. */
  omittedIndexes: readonly number[];
}

export const RELIABLE_CONDITIONS: CloudConditions = {
  requestBudget: Infinity,
  isUploadDelayed: false,
  omittedIndexes: [],
};

export function createUnreliableCloud() {
  const directory = createMemoryCloud().openDirectory('');
  const delayedUploads = new Map<string, string>();
  const conditions = { ...RELIABLE_CONDITIONS };

  async function sendRequest<Result>(request: () => Promise<Result>) {
    conditions.requestBudget -= 1;
    if (conditions.requestBudget < 0) {
      throw new SyncStoreError('unreachable');
    }
    return request();
  }

  async function listFiles() {
    const entries = await directory.listFiles();
    return entries.filter(
      (_, index) => !conditions.omittedIndexes.includes(index),
    );
  }

  async function writeFile(name: string, content: string) {
    if (conditions.isUploadDelayed && isDeviceFileName(name)) {
      delayedUploads.set(name, content);
    } else {
      await directory.writeFile(name, content);
    }
  }

  return {
    openDirectory: (): SyncStore => ({
      listFiles: () => sendRequest(listFiles),
      readFile: name => sendRequest(() => directory.readFile(name)),
      writeFile: (name, content) => sendRequest(() => writeFile(name, content)),
      deleteFile: name => sendRequest(() => directory.deleteFile(name)),
    }),
    setConditions({
      requestBudget,
      isUploadDelayed,
      omittedIndexes,
    }: CloudConditions) {
      Object.assign(conditions, {
        requestBudget,
        isUploadDelayed,
        omittedIndexes,
      });
    },
    async deliverUpload(name: string) {
      const content = delayedUploads.get(name);
      if (content !== undefined) {
        delayedUploads.delete(name);
        await directory.writeFile(name, content);
      }
    },
  };
}
