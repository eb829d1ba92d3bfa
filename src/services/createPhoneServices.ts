import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCountry } from 'react-native-localize';

import type { ReleaseSettings } from '../config/releaseSettings';
import { phoneBackgroundRefresh } from './backgroundRefresh/phoneBackgroundRefresh';
import { createStoreBilling } from './billing/storeBilling';
import { bundledCityDirectory } from './cities/bundledCityDirectory';
import { systemClock } from './clock/systemClock';
import { createHttpServices } from './createHttpServices';
import { openExpoSqliteDriver } from './database/expoSqliteDriver';
import { createPhoneDocumentService } from './documents/phoneDocumentService';
import { phoneHaptics } from './haptics/phoneHaptics';
import { phoneImageCache } from './imageCache/phoneImageCache';
import { consoleLogger } from './logger/consoleLogger';
import { phoneNativeViews } from './nativeViews/phoneNativeViews';
import { createPhoneNotifier } from './notifier/phoneNotifier';
import { keychainSecureStorage } from './secureStorage/keychainSecureStorage';
import type { Services } from './services';
import { createPhoneSyncStoreFactory } from './sync/phoneSyncStoreFactory';

export function createPhoneServices({
  serverUrl,
  operator,
}: ReleaseSettings): Services {
  return {
    ...createHttpServices(serverUrl, systemClock),
    operator,
    deviceRegion: getCountry(),
    backgroundRefresh: phoneBackgroundRefresh,
    billing: createStoreBilling(systemClock),
    cities: bundledCityDirectory,
    clock: systemClock,
    documents: createPhoneDocumentService(),
    haptics: phoneHaptics,
    imageCache: phoneImageCache,
    logger: consoleLogger,
    nativeViews: phoneNativeViews,
    notifier: createPhoneNotifier(AsyncStorage, consoleLogger),
    openDatabaseDriver: openExpoSqliteDriver,
    secureStorage: keychainSecureStorage,
    settingsStorage: AsyncStorage,
    syncStores: createPhoneSyncStoreFactory(),
  };
}
