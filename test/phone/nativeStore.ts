import { DeviceEventEmitter } from 'react-native';

import type {
  Spec,
  StoreSubscription,
} from '../../modules/store-billing/src/NativeStoreBilling';

/**
 * Stands in for the `StoreBilling` module. Offline, Play answers both queries from its
 * cache, whereas StoreKit drops a subscription at its cached expiry and fails product queries.
 */
export function createNativeStore(
  os: 'ios' | 'android',
  getNowMs: () => number,
) {
  const account = {
    isOnline: true,
    trialPeriod: null as string | null,
    subscription: null as {
      productId: string;
      purchasedAtMs: number;
      expiresAtMs: number;
    } | null,
  };

  function listSubscriptions(): StoreSubscription[] {
    if (!account.subscription) {
      return [];
    }
    const isExpired = account.subscription.expiresAtMs <= getNowMs();
    if (isExpired && (os === 'ios' || account.isOnline)) {
      return [];
    }
    const absentField = os === 'ios' ? 'purchasedAtMs' : 'expiresAtMs';
    return [{ ...account.subscription, willRenew: true, [absentField]: null }];
  }

  const nativeModule: Partial<Spec> = {
    async getProducts(productIds) {
      if (os === 'ios' && !account.isOnline) {
        throw Object.assign(new Error('networkError'), { code: 'unreachable' });
      }
      return productIds.map(productId => ({
        productId,
        displayPrice: '£3.99',
        price: 3.99,
        currencyCode: 'GBP',
        trialPeriod: account.trialPeriod,
      }));
    },
    async purchaseProduct(productId) {
      const expiry = new Date(getNowMs());
      if (account.trialPeriod) {
        expiry.setUTCDate(expiry.getUTCDate() + 7);
      } else {
        expiry.setUTCMonth(expiry.getUTCMonth() + 1);
      }
      account.subscription = {
        productId,
        purchasedAtMs: getNowMs(),
        expiresAtMs: expiry.getTime(),
      };
      return 'purchased';
    },
    getActiveSubscriptions: async () => listSubscriptions(),
    getUnfinishedTransactionIds: async () => [],
    onTransactionsChanged: () =>
      DeviceEventEmitter.addListener('onTransactionsChanged', () => {}),
  };
  return { account, nativeModule };
}
