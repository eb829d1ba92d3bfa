import { useStore } from 'zustand';

import type { Entitlement } from '../../domain/billing/entitlement';
import { useSession } from '../session/useSession';
import { useSetting } from '../session/useSetting';
import { entitlementSetting } from './billingSettings';
import { isPremiumActive } from './entitlement';

interface EntitlementState {
  /** The store's latest answer, or null before its first. */
  entitlement: Entitlement | null;
  isPremium: boolean;
}

export function useEntitlement(): EntitlementState {
  const session = useSession();
  const entitlement = useSetting(entitlementSetting);
  // The grace period ends with no change to the entitlement.
  const isPremium = useStore(session.clockTicks, () =>
    isPremiumActive(session),
  );
  return { entitlement, isPremium };
}
