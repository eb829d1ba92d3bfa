import { TEST_NOW } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { DAY_MS } from '../../constants/time';
import { eraseAllData } from '../session/sessionManager';
import { entitlementSetting } from './billingSettings';
import {
  isPremiumActive,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from './entitlement';

const EXPIRY_MS = TEST_NOW.getTime() + 30 * DAY_MS;

async function createSubscriber() {
  const { session, services } = await createTestSession();
  services.billing.setState('active');
  await refreshEntitlement(session);
  return { session, services };
}

test.each([
  ['trial-eligible', false, false],
  ['trial-used', false, true],
  ['active', true, true],
  ['expired', false, true],
  ['refused', false, false],
])(
  'in the state %s, premium is %s and trialUsed is %s',
  async (state, isPremium, trialUsed) => {
    const { session, services } = await createTestSession();
    services.billing.setState(state);

    await refreshEntitlement(session);

    expect(isPremiumActive(session)).toBe(isPremium);
    expect(session.settings.getValue(entitlementSetting).trialUsed).toBe(
      trialUsed,
    );
  },
);

test.each([
  ['trial-eligible', 'purchased', true],
  ['trial-used', 'purchased', true],
  ['expired', 'purchased', true],
  ['refused', 'refused', false],
])('a purchase in the state %s is %s', async (state, status, isPremium) => {
  const { session, services } = await createTestSession();
  services.billing.setState(state);

  expect((await purchasePlan(session, 'yearly')).status).toBe(status);
  expect(isPremiumActive(session)).toBe(isPremium);
});

test.each([
  ['just before expiry', 'reachable', -1, true],
  ['at expiry', 'reachable', 0, false],
  ['at expiry', 'unreachable', 0, true],
  ['just inside the grace period', 'reachable', 3 * DAY_MS, false],
  ['just inside the grace period', 'unreachable', 3 * DAY_MS, true],
  ['just past the grace period', 'unreachable', 3 * DAY_MS + 1, false],
])(
  'decides premium %s with the store %s',
  async (_time, reachability, offsetMs, expected) => {
    const { session, services } = await createSubscriber();
    services.billing.setIsReachable(reachability === 'reachable');
    services.clock.setNow(new Date(EXPIRY_MS + offsetMs));

    await refreshEntitlement(session);

    expect(isPremiumActive(session)).toBe(expected);
  },
);

test('a refund ends premium before the cached expiry', async () => {
  const { session, services } = await createSubscriber();
  services.billing.setState('expired');

  await refreshEntitlement(session);

  expect(isPremiumActive(session)).toBe(false);
});

test('premium survives a restart without the store', async () => {
  const { services } = await createSubscriber();
  services.billing.setIsReachable(false);

  expect(isPremiumActive(await loadViewerSession({ ...services }))).toBe(true);
});

test('premium survives erasing the viewer’s data', async () => {
  const { session } = await createSubscriber();
  await eraseAllData(session);
  expect(isPremiumActive(session)).toBe(true);
});

test('restoring finds a subscription bought on another phone', async () => {
  const { session, services } = await createTestSession();
  services.billing.setState('active');

  await restorePurchases(session);

  expect(isPremiumActive(session)).toBe(true);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const { session, services } = await createTestSession();
  const staleAnswer = await services.billing.getEntitlement();
  let resolveAnswer;
  services.billing.getEntitlement = () =>
    new Promise(resolve => (resolveAnswer = resolve));

  const refresh = refreshEntitlement(session);
  await purchasePlan(session, 'yearly');
  resolveAnswer(staleAnswer);
  await refresh;

  expect(isPremiumActive(session)).toBe(true);
});
