import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../../constants/time';
import { toCalendarDate } from '../../utils/calendarDate';
import type { Entitlement, PlanId } from './entitlement';

export type TrialPeriod = { count: number; unit: 'day' | 'month' | 'year' };

export interface Plan {
  id: PlanId;
  /** The recurring price, as the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** Null unless the store offers this account a free trial. */
  trialPeriod: TrialPeriod | null;
}

/** Parses a store's ISO 8601 duration, such as `P1W`, `P1W3D` or `P1M`. */
export function parseTrialPeriod(duration: string): TrialPeriod | null {
  const [, years, months, weeks, days] =
    /^P(?:(\d+)Y|(\d+)M|(?:(\d+)W)?(?:(\d+)D)?)$/.exec(duration) ?? [];
  if (years) {
    return { count: Number(years), unit: 'year' };
  }
  if (months) {
    return { count: Number(months), unit: 'month' };
  }
  const dayCount = Number(weeks ?? 0) * DAYS_PER_WEEK + Number(days ?? 0);
  return dayCount > 0 ? { count: dayCount, unit: 'day' } : null;
}

export function getOfferedTrial(
  plan: Plan,
  entitlement: Entitlement | null,
): TrialPeriod | null {
  return entitlement?.trialUsed ? null : plan.trialPeriod;
}

/** Rounds down, so the paywall never overstates the saving. */
export function getYearlySavingPercent(plans: Plan[]): number | null {
  const yearly = plans.find(plan => plan.id === 'yearly');
  const monthly = plans.find(plan => plan.id === 'monthly');
  if (!yearly || !monthly) {
    return null;
  }
  const percent = Math.floor(
    100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR),
  );
  return percent > 0 ? percent : null;
}

export function formatYearlyPricePerMonth(yearlyPlan: Plan): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: yearlyPlan.currencyCode,
  }).format(yearlyPlan.price / MONTHS_PER_YEAR);
}

export function getTrialEndDate(
  { count, unit }: TrialPeriod,
  start: Date,
): string {
  const year = start.getFullYear() + (unit === 'year' ? count : 0);
  const month = start.getMonth() + (unit === 'month' ? count : 0);
  const day = start.getDate() + (unit === 'day' ? count : 0);
  return toCalendarDate(new Date(year, month, day));
}
