import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { TEST_NOW } from '../../../test/builders';

const mockNativeModule = {
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getUnfinishedTransactionIds: jest.fn(),
  finishTransaction: jest.fn(),
  synchronizePurchases: jest.fn(),
  openSubscriptionManagement: jest.fn(),
  onTransactionsChanged: jest.fn(),
};

// The native module is looked up on import, so the mock is registered first.
require('react-native').NativeModules.StoreBilling = mockNativeModule;
const { createStoreBilling } = require('./storeBilling');

const YEARLY_PRODUCT = {
  productId: 'nightreel.premium.yearly',
  displayPrice: '29,99 €',
  price: 29.99,
  currencyCode: 'EUR',
  trialPeriod: 'P1W',
};
const MONTHLY_PRODUCT = {
  ...YEARLY_PRODUCT,
  productId: 'nightreel.premium.monthly',
  displayPrice: '3,99 €',
  price: 3.99,
};
const SUBSCRIPTION = {
  productId: 'nightreel.premium.yearly',
  expiresAtMs: Date.parse('2027-03-03T10:00:00Z'),
  purchasedAtMs: null,
  willRenew: true,
};

const clock = createFakeClock();
clock.setNow(TEST_NOW);
const billing = createStoreBilling(clock);

function buildNativeError(code) {
  return Object.assign(new Error(`Native error with code ${code}`), { code });
}

beforeEach(() => {
  Object.values(mockNativeModule).forEach(method => method.mockReset());
  mockNativeModule.getProducts.mockResolvedValue([
    MONTHLY_PRODUCT,
    YEARLY_PRODUCT,
  ]);
  mockNativeModule.getActiveSubscriptions.mockResolvedValue([]);
  mockNativeModule.getUnfinishedTransactionIds.mockResolvedValue([]);
});

describe('getPlans', () => {
  test('lists the yearly plan first, with the store’s prices and trial', async () => {
    const trialPeriod = { count: 7, unit: 'day' };
    expect(await billing.getPlans()).toMatchObject([
      { id: 'yearly', displayPrice: '29,99 €', trialPeriod },
      { id: 'monthly', displayPrice: '3,99 €', trialPeriod },
    ]);
  });

  test('rejects when the store knows neither product', async () => {
    mockNativeModule.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow('lists none of');
  });

  test('asks for the products that the StoreKit configuration declares', async () => {
    const configuration = JSON.parse(
      require('node:fs').readFileSync(
        'modules/store-billing/Products.storekit',
      ),
    );
    await billing.getPlans();

    expect(mockNativeModule.getProducts).toHaveBeenCalledWith(
      configuration.subscriptionGroups[0].subscriptions.map(
        subscription => subscription.productID,
      ),
    );
  });
});

describe('getEntitlement', () => {
  test('reports an active subscription with its plan and expiry', async () => {
    mockNativeModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      plan: 'yearly',
      trialUsed: true,
      willRenew: true,
      expiresAt: '2027-03-03T10:00:00.000Z',
      checkedAt: TEST_NOW.toISOString(),
    });
  });

  test('reports the purchase time and no expiry for Google Play', async () => {
    mockNativeModule.getActiveSubscriptions.mockResolvedValue([
      { ...SUBSCRIPTION, expiresAtMs: null, purchasedAtMs: TEST_NOW.getTime() },
    ]);
    expect(await billing.getEntitlement()).toMatchObject({
      active: true,
      expiresAt: null,
      purchasedAt: TEST_NOW.toISOString(),
    });
  });

  test('ignores a subscription to another product', async () => {
    mockNativeModule.getActiveSubscriptions.mockResolvedValue([
      { ...SUBSCRIPTION, productId: 'other' },
    ]);
    expect((await billing.getEntitlement()).active).toBe(false);
  });

  test.each([
    ['P1W', false],
    [null, true],
  ])('with trialPeriod %s, trialUsed is %s', async (trialPeriod, expected) => {
    mockNativeModule.getProducts.mockResolvedValue([
      { ...YEARLY_PRODUCT, trialPeriod },
    ]);
    expect((await billing.getEntitlement()).trialUsed).toBe(expected);
  });

  test('does not take an empty offline cache for the store’s answer', async () => {
    mockNativeModule.getProducts.mockRejectedValue(
      buildNativeError('unreachable'),
    );
    await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
  });

  test('finishes transactions that completed while the app was closed', async () => {
    mockNativeModule.getUnfinishedTransactionIds.mockResolvedValue(['1', '2']);
    await billing.getEntitlement();

    expect(mockNativeModule.finishTransaction.mock.calls).toEqual([
      ['1'],
      ['2'],
    ]);
  });

  test('stays active when a transaction cannot be finished yet', async () => {
    mockNativeModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);
    mockNativeModule.getUnfinishedTransactionIds.mockResolvedValue(['1']);
    mockNativeModule.finishTransaction.mockRejectedValue(
      buildNativeError('unreachable'),
    );
    expect((await billing.getEntitlement()).active).toBe(true);
  });
});

describe('purchasePlan', () => {
  test('returns the entitlement of a completed purchase, and finishes it', async () => {
    mockNativeModule.purchaseProduct.mockImplementation(async productId => {
      mockNativeModule.getActiveSubscriptions.mockResolvedValue([
        { ...SUBSCRIPTION, productId },
      ]);
      mockNativeModule.getUnfinishedTransactionIds.mockResolvedValue(['7']);
      return 'purchased';
    });

    expect(await billing.purchasePlan('monthly')).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, plan: 'monthly' },
    });
    expect(mockNativeModule.finishTransaction).toHaveBeenCalledWith('7');
  });

  test('reports a purchase that awaits approval as pending', async () => {
    mockNativeModule.purchaseProduct.mockResolvedValue('pending');
    expect(await billing.purchasePlan('yearly')).toEqual({ status: 'pending' });
  });

  test('reports a paid purchase as pending when the query after it fails', async () => {
    mockNativeModule.purchaseProduct.mockResolvedValue('purchased');
    mockNativeModule.getActiveSubscriptions.mockRejectedValue(
      buildNativeError('unreachable'),
    );
    expect(await billing.purchasePlan('yearly')).toEqual({ status: 'pending' });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['refused', 'refused'],
    ['EUNSPECIFIED', 'refused'],
  ])('maps the error code %s to %s', async (code, status) => {
    mockNativeModule.purchaseProduct.mockRejectedValue(buildNativeError(code));
    expect(await billing.purchasePlan('yearly')).toEqual({ status });
  });
});

describe('restorePurchases', () => {
  test('reads the entitlement after synchronising', async () => {
    mockNativeModule.synchronizePurchases.mockImplementation(async () => {
      mockNativeModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);
    });
    expect(await billing.restorePurchases()).toMatchObject({
      status: 'checked',
      entitlement: { active: true },
    });
  });

  test('reports a dismissed sign-in prompt as cancelled', async () => {
    mockNativeModule.synchronizePurchases.mockRejectedValue(
      buildNativeError('cancelled'),
    );
    expect(await billing.restorePurchases()).toEqual({ status: 'cancelled' });
  });
});

test('opens the store’s subscription page', async () => {
  await billing.openSubscriptionManagement();
  expect(mockNativeModule.openSubscriptionManagement).toHaveBeenCalled();
});

test('forwards store events until the listener is removed', () => {
  const listeners = new Set();
  mockNativeModule.onTransactionsChanged.mockImplementation(listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const onChange = jest.fn();

  const removeListener = billing.addChangeListener(onChange);
  listeners.forEach(listener => listener());
  removeListener();
  listeners.forEach(listener => listener());

  expect(onChange).toHaveBeenCalledTimes(1);
});
