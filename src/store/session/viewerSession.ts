import { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../../database/database';
import { selectLibraryRecords } from '../../database/libraryRecords';
import type { NotifierPermissions } from '../../services/notifier/notifier';
import type { Services } from '../../services/services';
import { createBillingState, type BillingState } from '../billing/entitlement';
import {
  createTitleRepository,
  type TitleRepository,
} from '../catalogue/titleRepository';
import { createDigestState, type DigestState } from '../digest/digestState';
import { createLibraryStore, type LibraryStore } from '../library/libraryStore';
import {
  createVersionGenerator,
  type GenerateVersion,
} from '../library/versionGenerator';
import { createPermissionStore } from '../notifications/permissions';
import { profileSetting } from '../profile/profileSettings';
import type { SyncEngine } from '../sync/syncEngine';
import { invalidateSource, loadQueryClient } from './queryClient';
import { createSessionScope, type SessionNotifier } from './sessionScope';
import type { SettingsStore } from './settingsStore';

/** `all` is "Erase my data" on this device. `synced` follows an erase on another device. */
export type EraseScope = 'all' | 'synced';

/** The state that outlives an erase. */
export interface Device {
  services: Services;
  database: Database;
  settings: SettingsStore;
  deviceId: string;
  syncEngine: SyncEngine;
  /** Aborts the current session, clears `scope` and starts a new session, also if clearing fails. */
  eraseStorage(scope: EraseScope): Promise<void>;
}

/**
 * The viewer's loaded state, shared by screens and background tasks. Once `signal`
 * aborts, `database`, `settings` and `notifier` reject, so late work stores nothing.
 */
export interface ViewerSession extends Device {
  id: string;
  signal: AbortSignal;
  notifier: SessionNotifier;
  queryClient: QueryClient;
  library: LibraryStore;
  titleRepository: TitleRepository;
  generateVersion: GenerateVersion;
  /** A counter whose subscribers re-read whatever depends on the time. */
  clockTicks: StoreApi<number>;
  permissions: StoreApi<NotifierPermissions>;
  alertMutex: Mutex;
  /** The id of the message that awaits a reply, by conversation id. */
  sendingMessageIds: StoreApi<Record<string, string | undefined>>;
  billing: BillingState;
  digest: DigestState;
}

export async function createViewerSession(
  device: Device,
  signal: AbortSignal,
): Promise<ViewerSession> {
  const { services, deviceId, syncEngine } = device;
  const scope = createSessionScope(device, signal);
  const { database, settings } = scope;
  const [records, queryClient] = await Promise.all([
    selectLibraryRecords(database),
    loadQueryClient(database, services.logger),
  ]);
  const profile = settings.getValue(profileSetting);
  const generateVersion = createVersionGenerator(
    services.clock,
    deviceId,
    profile ? [...records, profile] : records,
  );
  const library = createLibraryStore(database, records, generateVersion);

  library.state.subscribe(syncEngine.recordLocalChange);
  // Verification hides a newly excluded title, but only a request brings one back.
  library.state.subscribe((next, previous) => {
    if (
      next.watched !== previous.watched ||
      next.progress !== previous.progress ||
      next.dismissed !== previous.dismissed
    ) {
      const isTitleRestored =
        next.watched.size < previous.watched.size ||
        next.dismissed.size < previous.dismissed.size;
      void invalidateSource(
        queryClient,
        'library',
        isTitleRestored ? 'active' : 'none',
      );
    }
  });

  return {
    ...device,
    ...scope,
    id: randomUUID(),
    signal,
    queryClient,
    library,
    titleRepository: createTitleRepository(database, services),
    generateVersion,
    clockTicks: createStore(() => 0),
    permissions: createPermissionStore(),
    alertMutex: new Mutex(),
    sendingMessageIds: createStore(() => ({})),
    billing: createBillingState(),
    digest: createDigestState(),
  };
}
