import { useEffect } from 'react';

import { startUpdateListener } from '../../api/catalogueUpdates';
import { useTitleRelinking } from '../../api/library';
import { usePlatformRefresh } from '../../api/platforms';
import { startRecovery } from '../../api/recovery';
import { useNotificationPress } from '../../hooks/useNotificationPress';
import { useWeatherSummary } from '../../hooks/useWeatherSummary';
import { startEntitlementScheduler } from '../../store/billing/entitlementScheduler';
import { startNotificationScheduler } from '../../store/notifications/notificationScheduler';
import { startClockTicks } from '../../store/session/clockTicks';
import { useSession } from '../../store/session/useSession';
import { startSyncScheduler } from '../../store/sync/syncScheduler';
import { combineCleanups } from '../../utils/combineCleanups';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppSchedules() {
  const session = useSession();
  useEffect(
    () =>
      combineCleanups([
        startClockTicks(session),
        startUpdateListener(session),
        startRecovery(session),
        startEntitlementScheduler(session),
        startNotificationScheduler(session),
        startSyncScheduler(session),
      ]),
    [session],
  );

  useNotificationPress();
  usePlatformRefresh();
  useTitleRelinking();
  useWeatherSummary();
  return null;
}
