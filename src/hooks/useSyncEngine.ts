import { getSyncEngine, type SyncEngine } from '../runtime/sync/syncEngine';
import { useRuntime } from './useRuntime';

export function useSyncEngine(): SyncEngine {
  return getSyncEngine(useRuntime());
}
