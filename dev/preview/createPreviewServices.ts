import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCountry } from 'react-native-localize';

import { createHttpServices } from '../../src/services/createHttpServices';
import type { DatabaseDriver } from '../../src/services/database/databaseDriver';
import { openExpoSqliteDriver } from '../../src/services/database/expoSqliteDriver';
import { consoleLogger } from '../../src/services/logger/consoleLogger';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createLocalFileCloud } from '../fakes/fakeCloud';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { createFakeSyncStoreFactory } from '../fakes/fakeSyncStoreFactory';
import { previewCityDirectory } from './previewCityDirectory';
import { previewDocumentService } from './previewDocumentService';
import { previewNativeViews } from './previewNativeViews';
import { resumeApp } from './resumeApp';

/**
 * Browser storage has no shared memory, without which a write-ahead log needs
 * an exclusive lock. Each page write costs a millisecond, so pages are large.
 */
async function openPreviewDriver(): Promise<DatabaseDriver> {
  const driver = await openExpoSqliteDriver();
  await driver.executeScript(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768',
  );
  return driver;
}

/** Uses the real service wherever it runs in a browser, and a fake elsewhere. */
export function createPreviewServices(serverUrl: string) {
  const fakes = createFakeServices();
  const cloud = createLocalFileCloud(serverUrl);
  const cloudIdPrefix = window.nightreelTestSettings?.cloudIdPrefix ?? '';
  return {
    ...fakes,
    ...createHttpServices(serverUrl, fakes.clock),
    deviceRegion: getCountry(),
    billing: createFakeBilling(fakes.clock, localStorage),
    cities: previewCityDirectory,
    documents: previewDocumentService,
    logger: consoleLogger,
    nativeViews: previewNativeViews,
    notifier: createFakeNotifier(fakes.clock, localStorage),
    openDatabaseDriver: openPreviewDriver,
    resumeApp,
    secureStorage: createFakeSecureStorage(localStorage),
    settingsStorage: AsyncStorage,
    syncStores: createFakeSyncStoreFactory({
      openDirectory: cloudId => cloud.openDirectory(cloudIdPrefix + cloudId),
    }),
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
