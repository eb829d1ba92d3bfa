import { useEntitlementRefresh } from '../../hooks/useEntitlementRefresh';
import { useNotificationSchedule } from '../../hooks/useNotificationSchedule';
import { useSyncSchedule } from '../../hooks/useSyncSchedule';
import { useWeatherSummary } from '../../hooks/useWeatherSummary';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppSchedules() {
  useEntitlementRefresh();
  useNotificationSchedule();
  useSyncSchedule();
  useWeatherSummary();
  return null;
}
