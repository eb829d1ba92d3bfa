import {
  getDeviceFileName,
  serializeDeviceFile,
} from '../../domain/sync/deviceFile';
import {
  planSync,
  reconcileProfile,
  reconcileRecords,
  type CloudSnapshot,
  type SyncPlan,
} from '../../domain/sync/syncPlan';
import type { SyncProblem } from '../../domain/sync/syncStatus';
import type { Clock } from '../../services/clock/clock';
import type { SyncStore } from '../../services/sync/syncStore';
import type { Library } from '../../types/library';
import type { ProfileRecord } from '../../types/records';
import type { LibraryStore } from '../library/libraryStore';
import { profileSetting } from '../profile/profileSettings';
import type { SettingsStore } from '../session/settingsStore';
import { createSnapshotReader } from './cloudDirectory';
import { syncStateSetting, type ActiveCloud } from './syncSettings';

interface SyncSessionOptions {
  store: SyncStore;
  library: LibraryStore;
  settings: SettingsStore;
  clock: Clock;
  deviceId: string;
  /** False once the viewer has disconnected or erased; nothing is written then. */
  isActive(): boolean;
  /** Called after another device's erase has been applied to the library and the profile. */
  onErase(): Promise<void>;
}

/** Syncs this device with one cloud. Calls must not overlap. */
export interface SyncSession {
  /** Resolves to a problem with the cloud's files, if there is one. */
  runSync(): Promise<SyncProblem | null>;
  hasUnsyncedChanges(): boolean;
  deleteDamagedFiles(): Promise<void>;
}

/** The inputs and the plan of a completed sync, for comparison by identity. */
interface CompletedSync {
  /** Null after an upload, so that the next sync checks that it arrived. */
  snapshot: CloudSnapshot | null;
  plan: SyncPlan;
  lists: Library;
  profile: ProfileRecord | null;
}

export function createSyncSession({
  store,
  library,
  settings,
  clock,
  deviceId,
  isActive,
  onErase,
}: SyncSessionOptions): SyncSession {
  const ownFileName = getDeviceFileName(deviceId);
  const { readSnapshot, cacheUpload } = createSnapshotReader(store);
  let lastSync: CompletedSync | null = null;

  function hasUnsyncedChanges(): boolean {
    return (
      lastSync?.lists !== library.state.getState() ||
      lastSync.profile !== settings.getValue(profileSetting)
    );
  }

  function updateActiveCloud(fields: Partial<ActiveCloud>): Promise<void> {
    return settings.updateValue(syncStateSetting, state =>
      isActive() && state.activeCloud
        ? { ...state, activeCloud: { ...state.activeCloud, ...fields } }
        : state,
    );
  }

  function createPlan(snapshot: CloudSnapshot): SyncPlan {
    const { activeCloud } = settings.getValue(syncStateSetting);
    return planSync(
      snapshot,
      ownFileName,
      activeCloud ?? { appliedMarkerIds: null, connectedAt: 0 },
    );
  }

  // The markers are recorded last, so that an interrupted erase is repeated.
  async function applyPlan(plan: SyncPlan): Promise<void> {
    await library.replaceRecords(records =>
      isActive() ? reconcileRecords(records, plan) : records,
    );
    await settings.updateValue(profileSetting, profile =>
      isActive() ? reconcileProfile(profile, plan) : profile,
    );
    if (isActive() && plan.eraseCutoff > 0) {
      await onErase();
    }
    await updateActiveCloud({ appliedMarkerIds: plan.appliedMarkerIds });
  }

  async function mergeAndUpload(
    snapshot: CloudSnapshot,
  ): Promise<CompletedSync> {
    const plan = createPlan(snapshot);
    await applyPlan(plan);

    const lists = library.state.getState();
    const profile = settings.getValue(profileSetting);
    const file = {
      appliedMarkerIds: plan.appliedMarkerIds,
      profile,
      records: [...library.getRecords().values()],
    };
    const content = serializeDeviceFile(file);
    const ownFile = snapshot.files.find(({ name }) => name === ownFileName);
    if (isActive() && plan.canUpload && content !== ownFile?.content) {
      await store.writeFile(ownFileName, content);
      cacheUpload({ name: ownFileName, content, status: 'valid', file });
      return { snapshot: null, plan, lists, profile };
    }
    return { snapshot, plan, lists, profile };
  }

  return {
    hasUnsyncedChanges,

    async runSync() {
      const snapshot = await readSnapshot();
      if (snapshot.files.some(file => file.status === 'newer-format')) {
        return 'newer-format';
      }
      if (lastSync?.snapshot !== snapshot || hasUnsyncedChanges()) {
        lastSync = await mergeAndUpload(snapshot);
      }
      if (lastSync.plan.canUpload) {
        await updateActiveCloud({ syncedAt: clock.getNow().getTime() });
      }
      return lastSync.plan.damagedFileNames.length > 0 ? 'damaged-file' : null;
    },

    async deleteDamagedFiles() {
      for (const name of createPlan(await readSnapshot()).damagedFileNames) {
        await store.deleteFile(name);
      }
    },
  };
}
