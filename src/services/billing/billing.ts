import type { Entitlement, PlanId } from '../../domain/billing/entitlement';
import type { Plan } from '../../domain/billing/plans';

/** `pending` means that the store awaits a parent's approval or a slow payment. */
export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | BillingFailure };

export type RestoreResult =
  { status: 'checked'; entitlement: Entitlement } | { status: BillingFailure };

export type BillingFailure = 'cancelled' | 'refused' | 'unreachable';

export interface Billing {
  /** Yearly first. Rejects when the store is unreachable or lists no plan. */
  getPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseResult>;
  restorePurchases(): Promise<RestoreResult>;
  /** Rejects when the store gives no answer, so that the caller keeps its cache. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports renewals, refunds and approvals. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
