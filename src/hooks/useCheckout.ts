import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '../components/common/toast';
import type { PlanId } from '../domain/entitlement';
import { getOfferedTrial, type Plan, type TrialPeriod } from '../domain/plans';
import { purchasePlan } from '../runtime/subscription/entitlement';
import type { PurchaseResult } from '../services/billing/billing';
import { useEntitlement } from './useEntitlement';
import { useRuntime } from './useRuntime';

export interface Checkout {
  /** Empty while the plans load, and when they are unavailable. */
  plans: Plan[];
  arePlansUnavailable: boolean;
  reloadPlans: () => void;
  selectedPlan: Plan | undefined;
  selectPlan: (planId: PlanId) => void;
  /** The trial that buying `selectedPlan` would start. */
  trialPeriod: TrialPeriod | null;
  startPurchase: (planId: PlanId) => void;
  isPurchasing: boolean;
  /** How the last attempt ended. */
  purchaseStatus: PurchaseResult['status'] | undefined;
}

export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const { entitlement } = useEntitlement();
  const [selectedPlanId, selectPlan] = useState<PlanId>();
  // Prices and trial eligibility are never shown from an earlier visit.
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => runtime.services.billing.getPlans(),
    gcTime: 0,
  });
  const purchase = useMutation({
    mutationFn: (planId: PlanId) => purchasePlan(runtime, planId),
    onSuccess({ status }) {
      if (status === 'purchased') {
        showToast({ message: 'Welcome to Premium' });
      }
    },
    onError() {
      showToast({
        tone: 'error',
        message: 'You’re subscribed, but we couldn’t save it. Try Restore.',
      });
    },
  });

  const plans = plansQuery.data ?? [];
  const selectedPlan =
    plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  return {
    plans,
    arePlansUnavailable: plansQuery.isLoadingError,
    reloadPlans: () => plansQuery.refetch(),
    selectedPlan,
    selectPlan,
    trialPeriod: selectedPlan
      ? getOfferedTrial(selectedPlan, entitlement)
      : null,
    startPurchase: purchase.mutate,
    isPurchasing: purchase.isPending,
    purchaseStatus: purchase.data?.status,
  };
}
