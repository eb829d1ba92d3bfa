import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import {
  getCloudId,
  type SyncAccount,
  type SyncConnection,
} from '../../domain/sync/syncConnection';
import { hasFailed } from '../../domain/sync/syncSchedule';
import type { SyncActivity, SyncProblem } from '../../domain/sync/syncStatus';
import type { Services } from '../../services/services';
import { SyncStoreError, type SyncStore } from '../../services/sync/syncStore';
import { profileSetting } from '../profile/profileSettings';
import type { SettingsStore } from '../session/settingsStore';
import type { ViewerSession } from '../session/viewerSession';
import { addDeviceFileNames, eraseCloud } from './cloudDirectory';
import {
  deleteCredentials,
  loadConnection,
  saveCredentials,
} from './syncCredentials';
import { createSyncSession, type SyncSession } from './syncSession';
import {
  syncStateSetting,
  type PendingErase,
  type SyncState,
} from './syncSettings';

export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Syncs, then retries pending erases. Failures go to `activity`. */
  runSync(): Promise<void>;
  /** Checks `connection`, saves it and syncs. Rejects if the check fails. */
  connectCloud(connection: SyncConnection): Promise<void>;
  /** Forgets the connection and keeps both copies of the data. */
  disconnectCloud(): Promise<void>;
  /**
   * Disconnects and records a pending erase, which the next sync carries out.
   * Await it before erasing local data.
   */
  requestCloudErase(): Promise<void>;
  cancelPendingErases(): Promise<void>;
  deleteDamagedFiles(): Promise<void>;
  recordLocalChange(): void;
}

const IDLE_ACTIVITY: SyncActivity = {
  hasUnsyncedChanges: false,
  problem: null,
  eraseProblem: null,
  failureCount: 0,
};

export function getSyncProblem(error: unknown): SyncProblem {
  return error instanceof SyncStoreError ? error.code : 'device-error';
}

function isSameCloud(first: SyncAccount, second: SyncAccount): boolean {
  return getCloudId(first) === getCloudId(second);
}

/** The engine outlives a `ViewerSession`, because a pending erase does. */
export function createSyncEngine(
  services: Services,
  settings: SettingsStore,
  loadSession: () => Promise<ViewerSession>,
): SyncEngine {
  const { clock, secureStorage } = services;
  const activity = createStore(() => IDLE_ACTIVITY);
  // Serialises cloud requests. Disconnecting and erasing never wait for it.
  const cloudMutex = new Mutex();
  let cloudSession: SyncSession | null = null;
  // Incremented with each change of connection, to invalidate work in flight.
  let generation = 0;
  let queuedSync: Promise<void> | null = null;

  function getState(): SyncState {
    return settings.getValue(syncStateSetting);
  }

  async function openStore(account: SyncAccount): Promise<SyncStore> {
    return services.syncStores.createStore(
      await loadConnection(secureStorage, account),
    );
  }

  function createGenerationCheck(): () => boolean {
    const initialGeneration = generation;
    return () => generation === initialGeneration;
  }

  async function getSession(account: SyncAccount): Promise<SyncSession> {
    if (cloudSession) {
      return cloudSession;
    }
    const isActive = createGenerationCheck();
    const store = await openStore(account);
    const { library, deviceId, eraseStorage } = await loadSession();
    const openedSession = createSyncSession({
      store,
      library,
      settings,
      clock,
      deviceId,
      isActive,
      onErase() {
        // The next sync binds to the library of the new `ViewerSession`.
        cloudSession = null;
        return eraseStorage('synced');
      },
    });
    cloudSession = isActive() ? openedSession : null;
    return openedSession;
  }

  async function changeConnection(
    update: (state: SyncState) => SyncState,
  ): Promise<void> {
    await settings.updateValue(syncStateSetting, update);
    generation += 1;
    cloudSession = null;
    activity.setState(IDLE_ACTIVITY);
  }

  async function syncActiveCloud(): Promise<void> {
    const { activeCloud } = getState();
    if (!activeCloud) {
      return;
    }
    const isActive = createGenerationCheck();
    const problem = await getSession(activeCloud.account)
      .then(currentSession => currentSession.runSync())
      .catch(getSyncProblem);
    if (isActive()) {
      const hasUnsyncedChanges = cloudSession?.hasUnsyncedChanges() ?? true;
      activity.setState({ problem, hasUnsyncedChanges });
    }
  }

  async function removePendingErase(erase: PendingErase): Promise<void> {
    await settings.updateValue(syncStateSetting, state => ({
      ...state,
      pendingErases: state.pendingErases.filter(
        ({ marker }) => marker.id !== erase.marker.id,
      ),
    }));
    await deleteCredentials(secureStorage, erase.account);
  }

  /** The marker's file names are stored first, because a retry would find the files gone. */
  async function finishErase(
    store: SyncStore,
    erase: PendingErase,
  ): Promise<void> {
    const marker = await addDeviceFileNames(
      store,
      erase.marker,
      (await loadSession()).deviceId,
    );
    await settings.updateValue(syncStateSetting, state => ({
      ...state,
      pendingErases: state.pendingErases.map(other =>
        other.marker.id === marker.id ? { ...other, marker } : other,
      ),
    }));
    await eraseCloud(store, marker);
    await removePendingErase(erase);
  }

  async function finishPendingErases(): Promise<void> {
    let eraseProblem: SyncProblem | null = null;
    for (const erase of getState().pendingErases) {
      try {
        await finishErase(await openStore(erase.account), erase);
      } catch (error) {
        eraseProblem = getSyncProblem(error);
      }
    }
    activity.setState({ eraseProblem });
  }

  function runSync(): Promise<void> {
    // Calls made while a sync waits for its turn share that sync.
    queuedSync ??= cloudMutex.runExclusive(async () => {
      queuedSync = null;
      await syncActiveCloud();
      await finishPendingErases();
      activity.setState(state => ({
        failureCount: hasFailed(state) ? state.failureCount + 1 : 0,
      }));
    });
    return queuedSync;
  }

  async function activateConnection(connection: SyncConnection): Promise<void> {
    const account = await saveCredentials(secureStorage, connection);
    const previous = getState().activeCloud;
    const isPasswordChange = previous && isSameCloud(previous.account, account);
    await changeConnection(state => ({
      ...state,
      activeCloud: isPasswordChange
        ? previous
        : {
            account,
            appliedMarkerIds: null,
            connectedAt: clock.getNow().getTime(),
            syncedAt: null,
          },
    }));
    if (previous && !isPasswordChange) {
      await deleteCredentials(secureStorage, previous.account);
    }
  }

  function recordLocalChange(): void {
    if (getState().activeCloud && !activity.getState().hasUnsyncedChanges) {
      activity.setState({ hasUnsyncedChanges: true });
    }
  }

  let observedProfile = settings.getValue(profileSetting);

  settings.state.subscribe(() => {
    if (observedProfile !== settings.getValue(profileSetting)) {
      observedProfile = settings.getValue(profileSetting);
      recordLocalChange();
    }
  });

  return {
    activity,
    runSync,
    recordLocalChange,

    async connectCloud(connection) {
      const isActive = createGenerationCheck();
      await cloudMutex.runExclusive(async () => {
        const store = services.syncStores.createStore(connection);
        await store.listFiles();
        // Erased data must not be restored, so this cloud's erase comes first.
        for (const erase of getState().pendingErases) {
          if (isSameCloud(erase.account, connection)) {
            await finishErase(store, erase);
          }
        }
        if (isActive()) {
          await activateConnection(connection);
        }
      });
      await runSync();
    },

    async disconnectCloud() {
      const { activeCloud } = getState();
      await changeConnection(state => ({ ...state, activeCloud: null }));
      if (activeCloud) {
        await deleteCredentials(secureStorage, activeCloud.account);
      }
    },

    requestCloudErase() {
      const marker = {
        id: randomUUID(),
        erasedAt: clock.getNow().getTime(),
        deviceFileNames: [],
      };
      return changeConnection(({ activeCloud, pendingErases }) => ({
        activeCloud: null,
        pendingErases: activeCloud
          ? [...pendingErases, { account: activeCloud.account, marker }]
          : pendingErases,
      }));
    },

    async cancelPendingErases() {
      await Promise.all(getState().pendingErases.map(removePendingErase));
      activity.setState({ eraseProblem: null, failureCount: 0 });
    },

    async deleteDamagedFiles() {
      await cloudMutex.runExclusive(() => cloudSession?.deleteDamagedFiles());
      await runSync();
    },
  };
}
