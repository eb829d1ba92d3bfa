import { TEST_NOW } from '../../../test/builders';
import { createInactiveEntitlement } from './entitlement';
import {
  formatYearlyPricePerMonth,
  getOfferedTrial,
  getYearlySavingPercent,
  parseTrialPeriod,
} from './plans';

function buildPlan(id, price, trialPeriod = null) {
  return {
    id,
    price,
    displayPrice: `£${price}`,
    currencyCode: 'GBP',
    trialPeriod,
  };
}

test.each([
  ['P3D', { count: 3, unit: 'day' }],
  ['P1W', { count: 7, unit: 'day' }],
  ['P4W2D', { count: 30, unit: 'day' }],
  ['P1M', { count: 1, unit: 'month' }],
  ['P1Y', { count: 1, unit: 'year' }],
  ['P0D', null],
  ['a week', null],
])('parses the trial period %s', (duration, expected) => {
  expect(parseTrialPeriod(duration)).toEqual(expected);
});

test('offers no trial once it is used, even if the plan lists one', () => {
  const plan = buildPlan('yearly', 29.99, { count: 7, unit: 'day' });
  const entitlement = createInactiveEntitlement(true, TEST_NOW);

  expect(getOfferedTrial(plan, entitlement)).toBeNull();
});

test('rounds the yearly saving down', () => {
  const plans = [buildPlan('yearly', 29.99), buildPlan('monthly', 4.99)];
  expect(getYearlySavingPercent(plans)).toBe(49);
});

test('claims no saving when a year costs twelve months', () => {
  const plans = [buildPlan('yearly', 48), buildPlan('monthly', 4)];
  expect(getYearlySavingPercent(plans)).toBeNull();
});

test('claims no saving when the store lists one plan', () => {
  expect(getYearlySavingPercent([buildPlan('yearly', 29.99)])).toBeNull();
});

test('formats the monthly equivalent in the currency of the plan', () => {
  const plan = { ...buildPlan('yearly', 4800), currencyCode: 'JPY' };
  // The symbol and its position depend on the machine's locale.
  expect(formatYearlyPricePerMonth(plan)).toBe(
    (400).toLocaleString(undefined, { style: 'currency', currency: 'JPY' }),
  );
});
