import { useEffect } from 'react';

import { usePlatformRefresh } from '../../api/platforms';
import { useEraseCleanup } from '../../hooks/useEraseCleanup';
import { useNotificationPress } from '../../hooks/useNotificationPress';
import { useRuntime } from '../../hooks/useRuntime';
import { useWeatherSummary } from '../../hooks/useWeatherSummary';
import { startUpdateListener } from '../../runtime/catalogueUpdates/updateListener';
import { startClockTicks } from '../../runtime/clockTicks';
import { startNotificationScheduler } from '../../runtime/notifications/notificationScheduler';
import { startEntitlementScheduler } from '../../runtime/subscription/entitlementScheduler';
import { startSyncScheduler } from '../../runtime/sync/syncScheduler';
import { combineCleanups } from '../../utils/combineCleanups';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppSchedules() {
  const runtime = useRuntime();
  useEffect(
    () =>
      combineCleanups([
        startClockTicks(runtime),
        startUpdateListener(runtime),
        startEntitlementScheduler(runtime),
        startNotificationScheduler(runtime),
        startSyncScheduler(runtime),
      ]),
    [runtime],
  );
  useEraseCleanup();
  useNotificationPress();
  usePlatformRefresh();
  useWeatherSummary();
  return null;
}
