import * as v from 'valibot';

import {
  NativeStoreBilling,
  type StoreProduct,
} from '../../../modules/store-billing/src/NativeStoreBilling';
import {
  createInactiveEntitlement,
  type Entitlement,
  type PlanId,
} from '../../domain/billing/entitlement';
import { parseTrialPeriod, type Plan } from '../../domain/billing/plans';
import type { Clock } from '../clock/clock';
import { isDeviceOnline } from '../network/connectivity';
import type { Billing, BillingFailure } from './billing';

/** The same identifiers are registered in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'nightreel.premium.yearly',
  monthly: 'nightreel.premium.monthly',
};
const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];

const nativeErrorSchema = v.object({
  code: v.picklist(['cancelled', 'unreachable']),
});

function getFailure(error: unknown): BillingFailure {
  return v.is(nativeErrorSchema, error) ? error.code : 'refused';
}

function buildPlan(id: PlanId, product: StoreProduct): Plan {
  const { displayPrice, price, currencyCode, trialPeriod } = product;
  return {
    id,
    displayPrice,
    price,
    currencyCode,
    trialPeriod: trialPeriod === null ? null : parseTrialPeriod(trialPeriod),
  };
}

async function queryPlans(): Promise<Plan[]> {
  const products = await NativeStoreBilling.getProducts(
    Object.values(PRODUCT_IDS),
  );
  return PLAN_IDS.flatMap(id =>
    products
      .filter(product => product.productId === PRODUCT_IDS[id])
      .map(product => buildPlan(id, product)),
  );
}

async function getPlans(): Promise<Plan[]> {
  const plans = await queryPlans();
  if (plans.length === 0) {
    throw new Error(
      `The store lists none of ${Object.values(PRODUCT_IDS).join(', ')}`,
    );
  }
  return plans;
}

/**
 * Google Play refunds a purchase that is unacknowledged after three days.
 * A transaction that fails to finish is listed again, and retried, on the next call.
 */
async function finishTransactions(): Promise<void> {
  const transactionIds = await NativeStoreBilling.getUnfinishedTransactionIds();
  await Promise.allSettled(
    transactionIds.map(id => NativeStoreBilling.finishTransaction(id)),
  );
}

async function findActiveEntitlement(now: Date): Promise<Entitlement | null> {
  const [subscriptions] = await Promise.all([
    NativeStoreBilling.getActiveSubscriptions(),
    finishTransactions(),
  ]);
  for (const plan of PLAN_IDS) {
    const subscription = subscriptions.find(
      ({ productId }) => productId === PRODUCT_IDS[plan],
    );
    if (subscription) {
      const { expiresAtMs, purchasedAtMs, willRenew } = subscription;
      return {
        active: true,
        plan,
        trialUsed: true,
        willRenew,
        expiresAt:
          expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
        purchasedAt:
          purchasedAtMs === null
            ? undefined
            : new Date(purchasedAtMs).toISOString(),
        checkedAt: now.toISOString(),
      };
    }
  }
  return null;
}

/**
 * Offline, the stores answer from a cache that misses renewals and expiries.
 * Play can also cache products, so the product query alone proves no connection.
 */
async function assertStoreIsReachable(): Promise<void> {
  if (!(await isDeviceOnline())) {
    throw Object.assign(
      new Error('The store is unreachable: isConnected is false'),
      { code: 'unreachable' },
    );
  }
  await queryPlans();
}

export function createStoreBilling(clock: Clock): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    await assertStoreIsReachable();
    const activeEntitlement = await findActiveEntitlement(clock.getNow());
    if (activeEntitlement) {
      return activeEntitlement;
    }
    const plans = await getPlans();
    const trialUsed = plans.every(plan => plan.trialPeriod === null);
    return createInactiveEntitlement(trialUsed, clock.getNow());
  }

  return {
    getPlans,
    getEntitlement,

    async purchasePlan(planId) {
      try {
        const status = await NativeStoreBilling.purchaseProduct(
          PRODUCT_IDS[planId],
        );
        if (status === 'pending') {
          return { status };
        }
      } catch (error) {
        return { status: getFailure(error) };
      }
      // The viewer has paid, so a failed or lagging query must not read as a refusal.
      const entitlement = await findActiveEntitlement(clock.getNow()).catch(
        () => null,
      );
      return entitlement
        ? { status: 'purchased', entitlement }
        : { status: 'pending' };
    },

    async restorePurchases() {
      try {
        await NativeStoreBilling.synchronizePurchases();
        return { status: 'checked', entitlement: await getEntitlement() };
      } catch (error) {
        return { status: getFailure(error) };
      }
    },

    openSubscriptionManagement: () =>
      NativeStoreBilling.openSubscriptionManagement(),

    addChangeListener(listener) {
      const subscription = NativeStoreBilling.onTransactionsChanged(listener);
      return () => subscription.remove();
    },
  };
}
