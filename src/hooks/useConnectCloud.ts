import { useState } from 'react';

import { showToast } from '../components/common/toast';
import type { SyncConnection } from '../domain/sync/syncConnection';
import type { SyncProblem } from '../domain/sync/syncStatus';
import { getSyncProblem } from '../runtime/sync/syncEngine';
import { isOnboardingComplete } from '../runtime/viewer';
import { profileSetting } from '../store/viewerSettings';
import { useRuntime } from './useRuntime';
import { useSyncEngine } from './useSyncEngine';

interface CloudConnector {
  isConnecting: boolean;
  /** Resolves to the reason for a failure, or to null once connected. */
  connectCloud(connection: SyncConnection): Promise<SyncProblem | null>;
}

// Not a TanStack mutation, whose cache would keep the password in its variables.
export function useConnectCloud(): CloudConnector {
  const runtime = useRuntime();
  const engine = useSyncEngine();
  const [isConnecting, setIsConnecting] = useState(false);

  async function connectCloud(
    connection: SyncConnection,
  ): Promise<SyncProblem | null> {
    const isRestoring = !isOnboardingComplete(runtime);
    setIsConnecting(true);
    try {
      await engine.connectCloud(connection);
    } catch (error) {
      return getSyncProblem(error);
    } finally {
      setIsConnecting(false);
    }

    const profile = runtime.settings.getValue(profileSetting);
    if (isRestoring && profile) {
      const name = profile.firstName && `, ${profile.firstName}`;
      showToast({ message: `Welcome back${name}. Your lists are here.` });
    }
    return null;
  }

  return { isConnecting, connectCloud };
}
