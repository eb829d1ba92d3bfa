import {
  iCloudContainer,
  resetICloudContainer,
} from '../../../test/sync/iCloudNativeMock';
import { describeSyncStoreContract } from '../../../test/sync/syncStoreContract';
import { createICloudSyncStore } from './iCloudSyncStore';

const NATIVE_ERROR_CODES = {
  'full-disk': 'ERR_WRITE_ERROR',
  'write-outage': 'ERR_UNKNOWN',
};

describe('the iCloud store', () => {
  beforeEach(resetICloudContainer);

  describeSyncStoreContract(() => ({
    createStore: createICloudSyncStore,
    setFault(fault) {
      iCloudContainer.isSignedIn = fault !== 'credentials';
      iCloudContainer.writeErrorCode = NATIVE_ERROR_CODES[fault] ?? null;
    },
    expectedErrorCodes: {
      credentials: 'signed-out',
      'full-disk': 'storage-full',
      'write-outage': 'server-error',
    },
  }));

  describe('with a file that iOS has not downloaded', () => {
    const placeholderPath = '/Nightreel/.a.json.icloud';

    beforeEach(() => {
      iCloudContainer.directories.add('/Nightreel');
      iCloudContainer.files.set(placeholderPath, { content: '', mtimeMs: 0 });
    });

    test('lists it under its real name', async () => {
      expect(await createICloudSyncStore().listFiles()).toEqual([
        { name: 'a.json', revision: null },
      ]);
    });

    test('deletes it', async () => {
      const store = createICloudSyncStore();

      await store.deleteFile('a.json');

      expect(await store.listFiles()).toEqual([]);
    });
  });

  describe('with another device’s file that is not on the disk at all', () => {
    beforeEach(() => iCloudContainer.remoteNames.push('b.json'));

    test('lists it', async () => {
      expect(await createICloudSyncStore().listFiles()).toEqual([
        { name: 'b.json', revision: null },
      ]);
    });

    test.each(['readFile', 'deleteFile'])(
      '%s reports it as pending, not as missing',
      async method => {
        const store = createICloudSyncStore();
        await store.listFiles();

        await expect(store[method]('b.json')).rejects.toMatchObject({
          code: 'download-pending',
        });
      },
    );
  });
});
