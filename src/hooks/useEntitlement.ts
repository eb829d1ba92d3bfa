import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isEntitled, type Entitlement } from '../domain/entitlement';
import { entitlementSetting } from '../store/entitlementSetting';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface EntitlementState {
  /** The store's latest answer, or null before its first. */
  entitlement: Entitlement | null;
  isPremium: boolean;
}

export function useEntitlement(): EntitlementState {
  const { clock } = useServices();
  const entitlement = useSetting(entitlementSetting);
  // The grace period can end in the background, with no change to the entitlement.
  const isPremium = useSyncExternalStore(focusManager.subscribe, () =>
    isEntitled(entitlement, clock.getNow()),
  );
  return { entitlement, isPremium };
}
