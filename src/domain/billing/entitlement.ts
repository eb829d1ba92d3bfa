import * as v from 'valibot';

import { DAY_MS } from '../../constants/time';

const instantSchema = v.pipe(v.string(), v.isoTimestamp());
const planIdSchema = v.picklist(['monthly', 'yearly']);

/** The store's most recent answer. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(planIdSchema),
  trialUsed: v.boolean(),
  willRenew: v.boolean(),
  expiresAt: v.nullable(instantSchema),
  /** The sign-up time. Only Google Play sets it: its client has no expiry date, so `expiresAt` is an estimate. */
  purchasedAt: v.optional(instantSchema),
  checkedAt: instantSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type PlanId = v.InferOutput<typeof planIdSchema>;

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/**
 * Every answer from the store replaces `entitlement`, so the grace period only
 * takes effect while the store is unreachable.
 */
export function isEntitled(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  if (!entitlement?.active) {
    return false;
  }
  const { checkedAt, expiresAt } = entitlement;
  const confirmedUntilMs = Math.max(
    Date.parse(checkedAt),
    Date.parse(expiresAt ?? checkedAt),
  );
  return now.getTime() <= confirmedUntilMs + OFFLINE_GRACE_MS;
}

/** True when the paid period has ended since the store last answered. The stores send no event for it. */
export function hasUncheckedExpiry(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  if (!entitlement?.expiresAt) {
    return false;
  }
  const expiresAtMs = Date.parse(entitlement.expiresAt);
  return (
    Date.parse(entitlement.checkedAt) < expiresAtMs &&
    expiresAtMs <= now.getTime()
  );
}

export function createInactiveEntitlement(
  trialUsed: boolean,
  now: Date,
): Entitlement {
  return {
    active: false,
    plan: null,
    trialUsed,
    willRenew: false,
    expiresAt: null,
    checkedAt: now.toISOString(),
  };
}
