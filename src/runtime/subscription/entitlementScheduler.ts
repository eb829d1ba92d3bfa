import { hasUncheckedExpiry } from '../../domain/entitlement';
import { entitlementSetting } from '../../store/entitlementSetting';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToForeground, subscribeToReconnect } from '../appEvents';
import type { AppRuntime } from '../appRuntime';
import { getClockTicks } from '../clockTicks';
import { refreshEntitlement } from './entitlement';

/**
 * Asks the store at once, on foreground, on reconnect, at expiry and on the
 * store's own events. Returns a function that stops it.
 */
export function startEntitlementScheduler(runtime: AppRuntime): () => void {
  const { services, settings } = runtime;

  function runRefresh(): void {
    void refreshEntitlement(runtime);
  }

  function refreshIfExpired(): void {
    const entitlement = settings.getValue(entitlementSetting);
    if (hasUncheckedExpiry(entitlement, services.clock.getNow())) {
      runRefresh();
    }
  }

  const stopScheduler = combineCleanups([
    getClockTicks(runtime).subscribe(refreshIfExpired),
    subscribeToForeground(runRefresh),
    subscribeToReconnect(runRefresh),
    services.billing.addChangeListener(runRefresh),
  ]);
  runRefresh();
  return stopScheduler;
}
