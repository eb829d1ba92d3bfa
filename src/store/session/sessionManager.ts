import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { clearTables, openDatabase } from '../../database/database';
import type { Services } from '../../services/services';
import { digestSetting } from '../digest/digestSettings';
import { loadDeviceId } from '../library/versionGenerator';
import { createSyncEngine } from '../sync/syncEngine';
import { loadSettingsStore } from './settingsStore';
import {
  createViewerSession,
  type Device,
  type EraseScope,
  type ViewerSession,
} from './viewerSession';

/** Derived from synced data, but not synced. A `synced` erase keeps chats and the city. */
const DERIVED_TABLES = ['alert_states', 'digests', 'import_log', 'query_cache'];

/** Owns the one current session. The entry point creates it, for `App` and the background task. */
export interface SessionManager {
  services: Services;
  /** `null` before the first load and during an erase. */
  state: StoreApi<ViewerSession | null>;
  /** Resolves to the current session. After a rejection, the next call loads again. */
  loadSession(): Promise<ViewerSession>;
}

/** The settings go last, so that after a failure the viewer still has a profile and can retry. */
async function clearStorage(
  { services, database, settings }: Device,
  scope: EraseScope,
): Promise<void> {
  services.documents.deleteSharedFiles();
  await clearTables(database, scope === 'all' ? undefined : DERIVED_TABLES);
  await services.notifier.cancelAllNotifications();
  await services.imageCache.clearImages();
  await settings.removeValues(
    scope === 'all' ? undefined : [digestSetting.key],
  );
}

export function createSessionManager(services: Services): SessionManager {
  const state = createStore<ViewerSession | null>(() => null);
  const mutex = new Mutex();
  let controller = new AbortController();
  let device: Device | undefined;

  async function getDevice(): Promise<Device> {
    if (!device) {
      const [database, settings] = await Promise.all([
        services.openDatabaseDriver().then(openDatabase),
        loadSettingsStore(services.settingsStorage),
      ]);
      const deviceId = await loadDeviceId(settings);
      const syncEngine = createSyncEngine(services, settings, loadSession);
      device = {
        services,
        database,
        settings,
        deviceId,
        syncEngine,
        eraseStorage,
      };
    }
    return device;
  }

  function loadSession(): Promise<ViewerSession> {
    return mutex.runExclusive(async () => {
      const session =
        state.getState() ??
        (await createViewerSession(await getDevice(), controller.signal));
      state.setState(session, true);
      return session;
    });
  }

  async function eraseStorage(scope: EraseScope): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        controller.abort();
        controller = new AbortController();
        state.setState(null, true);
        await clearStorage(await getDevice(), scope);
      });
    } finally {
      await loadSession();
    }
  }

  return { services, state, loadSession };
}

/** "Erase my data". The cloud erase is recorded first, so that no sync restores the data, and is not awaited. */
export async function eraseAllData({
  syncEngine,
  eraseStorage,
}: ViewerSession): Promise<void> {
  await syncEngine.requestCloudErase();
  void syncEngine.runSync();
  await eraseStorage('all');
}
