import { useState } from 'react';

import type { SyncConnection } from '../domain/sync/syncConnection';
import type { SyncProblem } from '../domain/sync/syncStatus';
import { profileSetting } from '../store/profile/profileSettings';
import { isOnboardingComplete } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import { getSyncProblem } from '../store/sync/syncEngine';
import { showToast } from '../store/toast';

interface CloudConnector {
  isConnecting: boolean;
  /** Resolves to the reason for a failure, or to null once connected. */
  connectCloud(connection: SyncConnection): Promise<SyncProblem | null>;
}

// Not a TanStack mutation, whose cache would keep the password in its variables.
export function useConnectCloud(): CloudConnector {
  const session = useSession();
  const engine = useSession().syncEngine;
  const [isConnecting, setIsConnecting] = useState(false);

  async function connectCloud(
    connection: SyncConnection,
  ): Promise<SyncProblem | null> {
    const isRestoring = !isOnboardingComplete(session);
    setIsConnecting(true);
    try {
      await engine.connectCloud(connection);
    } catch (error) {
      return getSyncProblem(error);
    } finally {
      setIsConnecting(false);
    }

    const profile = session.settings.getValue(profileSetting);
    if (isRestoring && profile) {
      const name = profile.firstName && `, ${profile.firstName}`;
      showToast({ message: `Welcome back${name}. Your lists are here.` });
    }
    return null;
  }

  return { isConnecting, connectCloud };
}
