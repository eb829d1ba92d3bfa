import type { QueryClient } from '@tanstack/react-query';

import { recommendationKeys } from '../api/recommendationKeys';
import { loadQueryClient } from '../config/queryClient';
import { openDatabase, type Database } from '../database/database';
import { selectLibraryRecords } from '../database/libraryRecords';
import type { Services } from '../services/services';
import { createLibraryStore, type LibraryStore } from '../store/libraryStore';
import { loadSettingsStore, type SettingsStore } from '../store/settingsStore';
import { createTitleCache, type TitleCache } from '../store/titleCache';
import {
  createVersionGenerator,
  loadDeviceId,
  type GenerateVersion,
} from '../store/versionGenerator';
import { profileSetting } from '../store/viewerSettings';

/** The loaded state of the app, shared by screens and background tasks. */
export interface AppRuntime {
  services: Services;
  database: Database;
  settings: SettingsStore;
  library: LibraryStore;
  titleCache: TitleCache;
  queryClient: QueryClient;
  deviceId: string;
  generateVersion: GenerateVersion;
}

async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const [database, settings] = await Promise.all([
    services.openDatabaseDriver().then(openDatabase),
    loadSettingsStore(services.settingsStorage),
  ]);
  const [records, queryClient, deviceId] = await Promise.all([
    selectLibraryRecords(database),
    loadQueryClient(database),
    loadDeviceId(settings),
  ]);
  const profile = settings.getValue(profileSetting);
  const generateVersion = createVersionGenerator(
    services.clock,
    deviceId,
    profile ? [...records, profile] : records,
  );
  const library = createLibraryStore(database, records, generateVersion);

  // Visible rows stay in place; each screen refetches when it next gains focus.
  library.state.subscribe((next, previous) => {
    if (
      next.watched !== previous.watched ||
      next.dismissed !== previous.dismissed
    ) {
      queryClient.invalidateQueries({
        queryKey: recommendationKeys.all,
        refetchType: 'none',
      });
    }
  });

  // An erase, here or on another device, ends by removing the profile. Clearing
  // any earlier would make the mounted screens fetch the viewer's rows again.
  settings.state.subscribe((next, previous) => {
    const { key } = profileSetting;
    if (
      next.get(key) !== previous.get(key) &&
      !settings.getValue(profileSetting)
    ) {
      queryClient.clear();
    }
  });

  return {
    services,
    database,
    settings,
    library,
    titleCache: createTitleCache(database, services),
    queryClient,
    deviceId,
    generateVersion,
  };
}

const runtimes = new WeakMap<Services, Promise<AppRuntime>>();

/** Returns the one runtime of `services`. After a rejection, the next call loads again. */
export function loadAppRuntime(services: Services): Promise<AppRuntime> {
  let runtime = runtimes.get(services);
  if (!runtime) {
    runtime = createAppRuntime(services);
    runtime.catch(() => runtimes.delete(services));
    runtimes.set(services, runtime);
  }
  return runtime;
}
