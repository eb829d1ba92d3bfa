import { Platform } from 'react-native';

import { createICloudSyncStore } from './iCloudSyncStore';
import type { SyncStoreFactory } from './syncStore';
import { createWebDavSyncStore } from './webDavSyncStore';

export function createPhoneSyncStoreFactory(): SyncStoreFactory {
  return {
    providers: Platform.OS === 'ios' ? ['icloud', 'webdav'] : ['webdav'],
    createStore: connection =>
      connection.provider === 'icloud'
        ? createICloudSyncStore()
        : createWebDavSyncStore(connection),
  };
}
