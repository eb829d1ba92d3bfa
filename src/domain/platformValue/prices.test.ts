import fc from 'fast-check';

import {
  buildPriceUpdate,
  formatPrice,
  getMonthlyPrices,
  parsePrice,
} from './prices';

test.each([
  ['10.99', 10.99],
  ['10,99', 10.99],
  [' £7 ', 7],
  ['9,5 €', 9.5],
  ['1,499', 1499],
  ['12.', 12],
  ['0', 0],
])('reads %j as %d', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each(['', 'ten', '-5', '1e3', '1.2.3', '10.999', '100001'])(
  'refuses %j',
  text => {
    expect(parsePrice(text)).toBeNull();
  },
);

test('reads back every price that it shows', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999 }),
      fc.constantFrom('GB', 'US', 'DE', 'IN', 'AU', 'ZZ'),
      (cents, region) => {
        expect(parsePrice(formatPrice(cents / 100, region))).toBe(cents / 100);
      },
    ),
    { seed: 1 },
  );
});

test('keeps each region’s prices apart, as their currencies differ', () => {
  const profile = buildPriceUpdate({ region: 'GB' }, 'netflix', 10.99);

  expect(getMonthlyPrices({ ...profile, region: 'IN' })).toEqual({});
  expect(getMonthlyPrices({ ...profile, region: 'GB' })).toEqual({
    netflix: 10.99,
  });
});

test('removes only the price that is cleared', () => {
  const profile = {
    region: 'GB',
    monthlyPrices: { GB: { netflix: 10, mubi: 8 } },
  };

  expect(buildPriceUpdate(profile, 'netflix', null)).toEqual({
    monthlyPrices: { GB: { mubi: 8 } },
  });
});
