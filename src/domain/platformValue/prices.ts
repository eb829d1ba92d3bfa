import type { Platform } from '../../types/catalogue';
import type { Profile } from '../../types/records';

const MAX_MONTHLY_PRICE = 100_000;

const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  IT: 'EUR',
  US: 'USD',
};

/** Uses the currency of `region`, and a bare number for a region that has no entry. */
export function formatPrice(amount: number, region: string): string {
  const currency = CURRENCY_BY_REGION[region];
  return currency
    ? amount.toLocaleString(`en-${region}`, { style: 'currency', currency })
    : amount.toFixed(2);
}

/** Reads "10.99", "10,99", "£10.99" or "1,499". Returns `null` for any other text. */
export function parsePrice(text: string): number | null {
  const match =
    /^[£$€₹]?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:[.,](\d{0,2}))?\s*€?$/.exec(
      text.trim(),
    );
  if (!match) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  const amount = Number(`${whole.replace(/,/g, '')}.${fraction}`);
  return amount <= MAX_MONTHLY_PRICE ? amount : null;
}

/** Returns the prices entered in the viewer's region, by platform id. */
export function getMonthlyPrices({
  monthlyPrices,
  region,
}: Profile): Record<string, number> {
  return monthlyPrices?.[region] ?? {};
}

/** Returns the profile update that sets the price of `platformId`, or removes it if `price` is `null`. */
export function buildPriceUpdate(
  profile: Profile,
  platformId: string,
  price: number | null,
): Pick<Profile, 'monthlyPrices'> {
  const prices = { ...getMonthlyPrices(profile) };
  if (price === null) {
    delete prices[platformId];
  } else {
    prices[platformId] = price;
  }
  return {
    monthlyPrices: { ...profile.monthlyPrices, [profile.region]: prices },
  };
}

export function sumPrices(
  platforms: readonly Platform[],
  prices: Record<string, number>,
): number {
  return platforms.reduce((sum, { id }) => sum + (prices[id] ?? 0), 0);
}
