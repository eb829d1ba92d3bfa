import { useStore } from 'zustand';

import type { Entitlement } from '../domain/entitlement';
import { getClockTicks } from '../runtime/clockTicks';
import { isPremiumActive } from '../runtime/subscription/entitlement';
import { entitlementSetting } from '../store/entitlementSetting';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

interface EntitlementState {
  /** The store's latest answer, or null before its first. */
  entitlement: Entitlement | null;
  isPremium: boolean;
}

export function useEntitlement(): EntitlementState {
  const runtime = useRuntime();
  const entitlement = useSetting(entitlementSetting);
  // The grace period ends with no change to the entitlement.
  const isPremium = useStore(getClockTicks(runtime), () =>
    isPremiumActive(runtime),
  );
  return { entitlement, isPremium };
}
