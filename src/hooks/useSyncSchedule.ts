import { useEffect } from 'react';

import { startSyncScheduler } from '../runtime/sync/syncScheduler';
import { useRuntime } from './useRuntime';

export function useSyncSchedule(): void {
  const runtime = useRuntime();
  useEffect(() => startSyncScheduler(runtime), [runtime]);
}
