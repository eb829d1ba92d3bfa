import fc from 'fast-check';

import { DAY_MS } from '../../constants/time';
import { createInactiveEntitlement, isEntitled } from './entitlement';

const EXPIRY_MS = Date.parse('2026-12-01T12:00:00Z');
const activeEntitlement = {
  active: true,
  plan: 'monthly',
  trialUsed: true,
  willRenew: true,
  expiresAt: '2026-12-01T12:00:00.000Z',
  checkedAt: '2026-11-20T12:00:00.000Z',
};

test.each([
  ['before expiry', -DAY_MS, true],
  ['at expiry', 0, true],
  ['on the last millisecond of the grace period', 3 * DAY_MS, true],
  ['just past the grace period', 3 * DAY_MS + 1, false],
])('decides a cached subscription %s', (_name, offsetMs, expected) => {
  const now = new Date(EXPIRY_MS + offsetMs);
  expect(isEntitled(activeEntitlement, now)).toBe(expected);
});

test('gives no access before the store has ever answered', () => {
  expect(isEntitled(null, new Date(EXPIRY_MS))).toBe(false);
});

test('an inactive answer gets no grace period at any time', () => {
  const entitlement = createInactiveEntitlement(true, new Date(EXPIRY_MS));
  fc.assert(
    fc.property(
      fc.date({ noInvalidDate: true }),
      now => !isEntitled(entitlement, now),
    ),
    { seed: 1 },
  );
});

test('counts the grace period from the last check when the store gives no expiry', () => {
  const entitlement = { ...activeEntitlement, expiresAt: null };
  const graceEndMs = Date.parse(entitlement.checkedAt) + 3 * DAY_MS;

  expect(isEntitled(entitlement, new Date(graceEndMs))).toBe(true);
  expect(isEntitled(entitlement, new Date(graceEndMs + 1))).toBe(false);
});

test('trusts a store that reports an active subscription past its expiry date', () => {
  const now = new Date(EXPIRY_MS + 10 * DAY_MS);
  const entitlement = { ...activeEntitlement, checkedAt: now.toISOString() };

  expect(isEntitled(entitlement, now)).toBe(true);
});
