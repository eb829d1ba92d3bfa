import fc from 'fast-check';

import { DAY_MS } from '../../constants/time';
import { estimateExpiry } from './periodEnd';

function getExpiry(plan, purchasedAt, checkedAt, trialDayCount) {
  return estimateExpiry(
    {
      active: true,
      plan,
      trialUsed: true,
      willRenew: true,
      expiresAt: null,
      purchasedAt,
      checkedAt,
    },
    trialDayCount,
  ).expiresAt;
}

test.each([
  ['the first month', 'monthly', '2027-01-10', 0, '2027-01-10', '2027-02-10'],
  ['a later month', 'monthly', '2027-01-10', 0, '2027-06-11', '2027-07-10'],
  ['a short month', 'monthly', '2027-01-31', 0, '2027-02-01', '2027-02-28'],
  ['a leap day', 'yearly', '2028-02-29', 0, '2028-03-01', '2029-02-28'],
  ['a trial', 'yearly', '2027-01-10', 7, '2027-01-12', '2027-01-17'],
  ['after a trial', 'yearly', '2027-01-10', 7, '2027-01-18', '2028-01-17'],
  ['a slow clock', 'monthly', '2027-01-10', 0, '2027-01-09', '2027-02-10'],
])(
  'finds the period’s end for %s',
  (_name, plan, purchasedOn, trialDayCount, checkedOn, expected) => {
    expect(
      getExpiry(
        plan,
        `${purchasedOn}T12:00:00Z`,
        `${checkedOn}T12:00:00Z`,
        trialDayCount,
      ),
    ).toBe(`${expected}T12:00:00.000Z`);
  },
);

test('a monthly period ends after the check and within 31 days of it', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date(2026, 0),
        max: new Date(2030, 0),
        noInvalidDate: true,
      }),
      fc.nat(1000),
      fc.nat(14),
      (purchasedAt, elapsedDayCount, trialDayCount) => {
        const checkedAt = new Date(
          purchasedAt.getTime() + elapsedDayCount * DAY_MS,
        );
        const expiresAt = getExpiry(
          'monthly',
          purchasedAt.toISOString(),
          checkedAt.toISOString(),
          trialDayCount,
        );
        const remainingMs = Date.parse(expiresAt) - checkedAt.getTime();
        return remainingMs > 0 && remainingMs <= 31 * DAY_MS;
      },
    ),
    { seed: 1 },
  );
});
