import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasUncheckedExpiry } from '../domain/entitlement';
import { getClockTicks } from '../runtime/clockTicks';
import { refreshEntitlement } from '../runtime/subscription/entitlement';
import { entitlementSetting } from '../store/entitlementSetting';
import { useRuntime } from './useRuntime';

/** Asks the store at launch, in the foreground, on reconnection, at expiry and on its own events. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const askStore = (): Promise<void> => refreshEntitlement(runtime);
    const hasExpired = (): boolean =>
      hasUncheckedExpiry(
        runtime.settings.getValue(entitlementSetting),
        runtime.services.clock.getNow(),
      );
    const unsubscribeFunctions = [
      getClockTicks(runtime).subscribe(() => hasExpired() && askStore()),
      focusManager.subscribe(isFocused => isFocused && askStore()),
      onlineManager.subscribe(isOnline => isOnline && askStore()),
      runtime.services.billing.addChangeListener(askStore),
    ];
    void askStore();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [runtime]);
}
