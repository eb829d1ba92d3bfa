import { DAY_MS, MONTHS_PER_YEAR } from '../../constants/time';
import type { Entitlement, PlanId } from './entitlement';

const PERIOD_MONTH_COUNTS: Record<PlanId, number> = {
  monthly: 1,
  yearly: MONTHS_PER_YEAR,
};

/** Clamps the day of the month: 31 January plus one month is 28 February. */
function addUtcMonths(start: Date, monthCount: number): Date {
  const end = new Date(start);
  end.setUTCMonth(start.getUTCMonth() + monthCount);
  if (end.getUTCDate() !== start.getUTCDate()) {
    end.setUTCDate(0);
  }
  return end;
}

/**
 * Sets `expiresAt` of a Google Play entitlement to the first billing date after
 * `checkedAt`. Billing starts `trialDayCount` days after `purchasedAt`.
 */
export function estimateExpiry(
  entitlement: Entitlement,
  trialDayCount: number,
): Entitlement {
  const { plan, purchasedAt, checkedAt } = entitlement;
  if (!plan || !purchasedAt) {
    return entitlement;
  }
  const billingStart = new Date(
    Date.parse(purchasedAt) + trialDayCount * DAY_MS,
  );
  let monthCount = trialDayCount > 0 ? 0 : PERIOD_MONTH_COUNTS[plan];
  while (addUtcMonths(billingStart, monthCount) <= new Date(checkedAt)) {
    monthCount += PERIOD_MONTH_COUNTS[plan];
  }
  return {
    ...entitlement,
    expiresAt: addUtcMonths(billingStart, monthCount).toISOString(),
  };
}
