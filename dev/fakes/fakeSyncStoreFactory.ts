import {
  getCloudId,
  type SyncConnection,
} from '../../src/domain/sync/syncConnection';
import type { SyncStoreErrorCode } from '../../src/domain/sync/syncStatus';
import {
  SyncStoreError,
  type SyncStore,
  type SyncStoreFactory,
} from '../../src/services/sync/syncStore';
import { createMemoryCloud, type FakeCloud } from './fakeCloud';
import { WEBDAV_TEST_LOGIN } from './webDavTestLogin';

interface FakeSyncStoreFactory extends SyncStoreFactory {
  getFault(): SyncStoreErrorCode | null;
  /** Fails this device's requests; "storage-full" fails only its writes. */
  setFault(fault: SyncStoreErrorCode | null): void;
}

export function createFakeSyncStoreFactory(
  cloud: FakeCloud = createMemoryCloud(),
): FakeSyncStoreFactory {
  let currentFault: SyncStoreErrorCode | null = null;

  function openDirectory(connection: SyncConnection): SyncStore {
    if (currentFault !== null && currentFault !== 'storage-full') {
      throw new SyncStoreError(currentFault);
    }
    if (
      connection.provider === 'webdav' &&
      connection.password !== WEBDAV_TEST_LOGIN.password
    ) {
      throw new SyncStoreError('unauthorized');
    }
    return cloud.openDirectory(getCloudId(connection));
  }

  return {
    providers: ['icloud', 'webdav'],
    getFault: () => currentFault,
    setFault(fault) {
      currentFault = fault;
    },
    createStore: connection => ({
      listFiles: async () => openDirectory(connection).listFiles(),
      readFile: async name => openDirectory(connection).readFile(name),
      async writeFile(name, content) {
        if (currentFault === 'storage-full') {
          throw new SyncStoreError(currentFault);
        }
        await openDirectory(connection).writeFile(name, content);
      },
      deleteFile: async name => openDirectory(connection).deleteFile(name),
    }),
  };
}
