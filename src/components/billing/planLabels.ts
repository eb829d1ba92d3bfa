import type { PlanId } from '../../domain/billing/entitlement';

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'a year' },
  monthly: { name: 'Monthly', period: 'a month' },
};
