import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshEntitlement } from '../runtime/subscription/entitlement';
import { useRuntime } from './useRuntime';

/** Asks the store at launch, in the foreground, on reconnection and on its own events. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const askStore = (): Promise<void> => refreshEntitlement(runtime);
    const unsubscribeFunctions = [
      focusManager.subscribe(isFocused => isFocused && askStore()),
      onlineManager.subscribe(isOnline => isOnline && askStore()),
      runtime.services.billing.addChangeListener(askStore),
    ];
    void askStore();
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [runtime]);
}
