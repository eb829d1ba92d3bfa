import { DAY_MS } from '../../src/constants/time';
import {
  createInactiveEntitlement,
  type Entitlement,
  type PlanId,
} from '../../src/domain/billing/entitlement';
import type { Plan } from '../../src/domain/billing/plans';
import type { Billing } from '../../src/services/billing/billing';
import type { Clock } from '../../src/services/clock/clock';

export const FAKE_BILLING_STATES = [
  'trial-eligible',
  'trial-used',
  'active',
  'expired',
  'refused',
] as const;
export const FAKE_PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
] as const;

type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];
type FakePurchaseOutcome = (typeof FAKE_PURCHASE_OUTCOMES)[number];

/** The simulated store account. */
interface FakeAccount {
  state: FakeBillingState;
  plan: PlanId;
  expiresAtMs: number;
  willRenew: boolean;
  pendingPlan: PlanId | null;
  purchaseOutcome: FakePurchaseOutcome;
  isReachable: boolean;
}

export interface FakeBilling extends Billing {
  getAccount(): FakeAccount;
  /** `active` lasts 30 days on the clock, then expires. `refused` declines every purchase. */
  setState(state: FakeBillingState): void;
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  setIsReachable(isReachable: boolean): void;
  approvePendingPurchase(): void;
}

const STORAGE_KEY = 'fakeBilling.account';
const TRIAL_DAYS = 7;
const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };
const PRICES = [
  { id: 'yearly', displayPrice: '£29.99', price: 29.99, currencyCode: 'GBP' },
  { id: 'monthly', displayPrice: '£3.99', price: 3.99, currencyCode: 'GBP' },
] as const;
const NEW_ACCOUNT: FakeAccount = {
  state: 'trial-eligible',
  plan: 'monthly',
  expiresAtMs: 0,
  willRenew: false,
  pendingPlan: null,
  purchaseOutcome: 'purchased',
  isReachable: true,
};

/** Pass `localStorage` to keep the account across a reload. */
export function createFakeBilling(
  clock: Clock,
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeBilling {
  const listeners = new Set<() => void>();
  let account: FakeAccount = {
    ...NEW_ACCOUNT,
    ...JSON.parse(storage?.getItem(STORAGE_KEY) ?? '{}'),
  };

  function updateAccount(fields: Partial<FakeAccount>): void {
    account = { ...account, ...fields };
    storage?.setItem(STORAGE_KEY, JSON.stringify(account));
    listeners.forEach(listener => listener());
  }

  function isTrialEligible(): boolean {
    return account.state === 'trial-eligible' || account.state === 'refused';
  }

  function startSubscription(plan: PlanId, dayCount: number): void {
    updateAccount({
      state: 'active',
      plan,
      expiresAtMs: clock.getNow().getTime() + dayCount * DAY_MS,
      willRenew: true,
      pendingPlan: null,
    });
  }

  function completePurchase(plan: PlanId): void {
    startSubscription(plan, isTrialEligible() ? TRIAL_DAYS : PLAN_DAYS[plan]);
  }

  function assertReachable(): void {
    if (!account.isReachable) {
      throw new Error('The fake store has isReachable set to false');
    }
  }

  function buildEntitlement(): Entitlement {
    const now = clock.getNow();
    if (account.state !== 'active' || now.getTime() >= account.expiresAtMs) {
      return createInactiveEntitlement(!isTrialEligible(), now);
    }
    return {
      active: true,
      plan: account.plan,
      trialUsed: true,
      willRenew: account.willRenew,
      expiresAt: new Date(account.expiresAtMs).toISOString(),
      checkedAt: now.toISOString(),
    };
  }

  return {
    async getPlans() {
      assertReachable();
      const trialPeriod: Plan['trialPeriod'] = isTrialEligible()
        ? { count: TRIAL_DAYS, unit: 'day' }
        : null;
      return PRICES.map(price => ({ ...price, trialPeriod }));
    },
    async getEntitlement() {
      assertReachable();
      return buildEntitlement();
    },
    async purchasePlan(plan) {
      const { isReachable, state, purchaseOutcome } = account;
      if (!isReachable || state === 'refused') {
        return { status: isReachable ? 'refused' : 'unreachable' };
      }
      if (purchaseOutcome === 'purchased') {
        completePurchase(plan);
        return { status: 'purchased', entitlement: buildEntitlement() };
      }
      if (purchaseOutcome === 'pending') {
        updateAccount({ pendingPlan: plan });
      }
      return { status: purchaseOutcome };
    },
    async restorePurchases() {
      return account.isReachable
        ? { status: 'checked', entitlement: buildEntitlement() }
        : { status: 'unreachable' };
    },
    /** Stands in for the store's page by switching renewal off or on. */
    async openSubscriptionManagement() {
      assertReachable();
      updateAccount({ willRenew: !account.willRenew });
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getAccount: () => account,
    setState(state) {
      if (state === 'active') {
        startSubscription('monthly', PLAN_DAYS.monthly);
      } else {
        updateAccount({ state, pendingPlan: null });
      }
    },
    setPurchaseOutcome: purchaseOutcome => updateAccount({ purchaseOutcome }),
    setIsReachable: isReachable => updateAccount({ isReachable }),
    approvePendingPurchase() {
      if (account.pendingPlan) {
        completePurchase(account.pendingPlan);
      }
    },
  };
}
