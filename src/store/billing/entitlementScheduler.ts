import { hasUncheckedExpiry } from '../../domain/billing/entitlement';
import { combineCleanups } from '../../utils/combineCleanups';
import {
  subscribeToForeground,
  subscribeToReconnect,
} from '../session/appEvents';
import type { ViewerSession } from '../session/viewerSession';
import { entitlementSetting } from './billingSettings';
import { refreshEntitlement } from './entitlement';

/**
 * Asks the store at once, on foreground, on reconnect, at expiry and on the
 * store's own events. Returns a function that stops it.
 */
export function startEntitlementScheduler(session: ViewerSession): () => void {
  const { services, settings } = session;

  function runRefresh(): void {
    void refreshEntitlement(session);
  }

  function refreshIfExpired(): void {
    const entitlement = settings.getValue(entitlementSetting);
    if (hasUncheckedExpiry(entitlement, services.clock.getNow())) {
      runRefresh();
    }
  }

  const stopScheduler = combineCleanups([
    session.clockTicks.subscribe(refreshIfExpired),
    subscribeToForeground(runRefresh),
    subscribeToReconnect(runRefresh),
    services.billing.addChangeListener(runRefresh),
  ]);
  runRefresh();
  return stopScheduler;
}
