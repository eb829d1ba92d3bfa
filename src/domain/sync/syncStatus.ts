export type SyncStoreErrorCode =
  | 'unreachable'
  | 'unauthorized'
  | 'digest-only'
  | 'forbidden'
  | 'signed-out'
  | 'invalid-address'
  | 'storage-full'
  | 'download-pending'
  | 'server-error';

export type SyncProblem =
  SyncStoreErrorCode | 'damaged-file' | 'newer-format' | 'device-error';

/** The state of sync in this process; none of it is stored. */
export interface SyncActivity {
  hasUnsyncedChanges: boolean;
  /** The outcome of the latest sync. */
  problem: SyncProblem | null;
  /** Why the latest attempt at a pending erase failed. */
  eraseProblem: SyncProblem | null;
  /** Consecutive failed syncs. */
  failureCount: number;
}

export type SyncStatus =
  | { kind: 'off' | 'offline' | 'syncing' }
  | { kind: 'synced'; syncedAt: number }
  | { kind: 'problem'; problem: SyncProblem };

/** `activeCloud` is null while sync is off. */
export function getSyncStatus(
  activeCloud: { syncedAt: number | null } | null,
  { problem, hasUnsyncedChanges }: SyncActivity,
  isOnline: boolean,
): SyncStatus {
  if (!activeCloud) {
    return { kind: 'off' };
  }
  // iCloud accepts writes offline, so success alone does not mean "synced".
  if (!isOnline) {
    return { kind: 'offline' };
  }
  if (problem) {
    return { kind: 'problem', problem };
  }
  return hasUnsyncedChanges || activeCloud.syncedAt === null
    ? { kind: 'syncing' }
    : { kind: 'synced', syncedAt: activeCloud.syncedAt };
}
