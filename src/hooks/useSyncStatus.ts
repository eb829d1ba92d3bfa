import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getSyncStatus, type SyncStatus } from '../domain/sync/syncStatus';
import {
  describeSyncStatus,
  type SyncStatusText,
} from '../domain/sync/syncStatusText';
import { useServices } from '../store/session/useServices';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { syncStateSetting } from '../store/sync/syncSettings';

export function useSyncStatus(): { status: SyncStatus; text: SyncStatusText } {
  const { clock } = useServices();
  const { activeCloud } = useSetting(syncStateSetting);
  const activity = useStore(useSession().syncEngine.activity);
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  const status = getSyncStatus(activeCloud, activity, isOnline);
  const now = clock.getNow().getTime();
  return { status, text: describeSyncStatus(status, now) };
}
