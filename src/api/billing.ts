import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getOfferedTrial, type Plan } from '../domain/billing/plans';
import type { RestoreResult } from '../services/billing/billing';
import { entitlementSetting } from '../store/billing/billingSettings';
import { purchasePlan, restorePurchases } from '../store/billing/entitlement';
import { useServices } from '../store/session/useServices';
import { useSession } from '../store/session/useSession';
import { showToast } from '../store/toast';

function showRestoreFailure(): void {
  showToast({
    tone: 'error',
    message: 'Couldn’t reach the store. Try again in a moment.',
  });
}

function showRestoreResult(result: RestoreResult): void {
  if (result.status === 'checked') {
    showToast(
      result.entitlement.active
        ? { message: 'Premium is restored' }
        : { tone: 'info', message: 'No subscription on this store account' },
    );
  } else if (result.status !== 'cancelled') {
    showRestoreFailure();
  }
}

/** Restores purchases, and reports the result in a toast. */
export function useRestorePurchases(): {
  startRestore: () => void;
  isRestoring: boolean;
} {
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => restorePurchases(session),
    onSuccess: showRestoreResult,
    onError: showRestoreFailure,
  });
  return { startRestore: () => mutate(), isRestoring: isPending };
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    // Prices and trial eligibility are never shown from an earlier visit.
    gcTime: 0,
  });
}

export function usePurchasePlan() {
  const session = useSession();
  return useMutation({
    mutationFn: (plan: Plan) =>
      purchasePlan(
        session,
        plan.id,
        getOfferedTrial(plan, session.settings.getValue(entitlementSetting)),
      ),
    onSuccess({ status }) {
      if (status === 'purchased') {
        showToast({ message: 'Welcome to Premium' });
      }
    },
    onError: () =>
      showToast({
        tone: 'error',
        message: 'You’re subscribed, but we couldn’t save it. Try Restore.',
      }),
  });
}
