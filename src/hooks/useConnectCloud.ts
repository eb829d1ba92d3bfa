import { useState } from 'react';

import { showToast } from '../components/common/toast';
import type { SyncConnection } from '../domain/sync/syncConnection';
import type { SyncProblem } from '../domain/sync/syncStatus';
import { getSyncProblem } from '../runtime/sync/syncEngine';
import { profileSetting } from '../store/viewerSettings';
import { useRuntime } from './useRuntime';
import { useSyncEngine } from './useSyncEngine';

interface CloudConnector {
  isConnecting: boolean;
  /** Why the latest attempt failed. */
  problem: SyncProblem | null;
  connectCloud(connection: SyncConnection): Promise<void>;
}

// Not a TanStack mutation, whose cache would keep the password in its variables.
export function useConnectCloud(): CloudConnector {
  const { settings } = useRuntime();
  const engine = useSyncEngine();
  const [isConnecting, setIsConnecting] = useState(false);
  const [problem, setProblem] = useState<SyncProblem | null>(null);

  async function connectCloud(connection: SyncConnection): Promise<void> {
    const isRestoring = settings.getValue(profileSetting) === null;
    setIsConnecting(true);
    setProblem(null);
    try {
      await engine.connectCloud(connection);
    } catch (error) {
      setProblem(getSyncProblem(error));
    }
    setIsConnecting(false);

    const profile = settings.getValue(profileSetting);
    if (isRestoring && profile) {
      const name = profile.firstName && `, ${profile.firstName}`;
      showToast({ message: `Welcome back${name}. Your lists are here.` });
    }
  }

  return { isConnecting, problem, connectCloud };
}
