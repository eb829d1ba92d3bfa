import { useState } from 'react';

import { usePlans, usePurchasePlan } from '../api/billing';
import type { PlanId } from '../domain/billing/entitlement';
import {
  getOfferedTrial,
  type Plan,
  type TrialPeriod,
} from '../domain/billing/plans';
import type { PurchaseResult } from '../services/billing/billing';
import { hasPendingPurchase } from '../store/billing/entitlement';
import { useEntitlement } from '../store/billing/useEntitlement';
import { useSession } from '../store/session/useSession';

export interface Checkout {
  /** Empty while the plans load, and when they are unavailable. */
  plans: Plan[];
  arePlansUnavailable: boolean;
  reloadPlans: () => void;
  selectedPlan: Plan | undefined;
  selectPlan: (planId: PlanId) => void;
  /** The trial that buying `selectedPlan` would start. */
  trialPeriod: TrialPeriod | null;
  startPurchase: (plan: Plan) => void;
  isPurchasing: boolean;
  /** True once this visit's attempt awaits approval. An earlier one may have been declined since. */
  isAwaitingApproval: boolean;
  /** How the last attempt ended. */
  purchaseStatus: PurchaseResult['status'] | undefined;
}

export function useCheckout(): Checkout {
  const session = useSession();
  const { entitlement } = useEntitlement();
  const [selectedPlanId, selectPlan] = useState<PlanId>();
  const plansQuery = usePlans();
  const purchase = usePurchasePlan();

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
    isAwaitingApproval: purchase.data?.status === 'pending',
    purchaseStatus:
      purchase.data?.status ??
      (hasPendingPurchase(session) ? 'pending' : undefined),
  };
}
