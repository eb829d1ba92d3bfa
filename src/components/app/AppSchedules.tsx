import { useEffect } from 'react';

import { usePlatformRefresh } from '../../api/platforms';
import { useCatalogueUpdates } from '../../hooks/useCatalogueUpdates';
import { useEntitlementRefresh } from '../../hooks/useEntitlementRefresh';
import { useEraseCleanup } from '../../hooks/useEraseCleanup';
import { useNotificationSchedule } from '../../hooks/useNotificationSchedule';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncSchedule } from '../../hooks/useSyncSchedule';
import { useWeatherSummary } from '../../hooks/useWeatherSummary';
import { startClockTicks } from '../../runtime/clockTicks';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppSchedules() {
  const runtime = useRuntime();
  useEffect(() => startClockTicks(runtime), [runtime]);
  useCatalogueUpdates();
  useEntitlementRefresh();
  useEraseCleanup();
  useNotificationSchedule();
  usePlatformRefresh();
  useSyncSchedule();
  useWeatherSummary();
  return null;
}
