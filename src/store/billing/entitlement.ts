import { DAY_MS } from '../../constants/time';
import {
  isEntitled,
  type Entitlement,
  type PlanId,
} from '../../domain/billing/entitlement';
import { estimateExpiry } from '../../domain/billing/periodEnd';
import { getTrialEndDate, type TrialPeriod } from '../../domain/billing/plans';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../services/billing/billing';
import { countDaysBetween, toCalendarDate } from '../../utils/calendarDate';
import type { ViewerSession } from '../session/viewerSession';
import { entitlementSetting, lastPurchaseSetting } from './billingSettings';

/** Google Play cancels an unpaid purchase after three days, and neither store reports a declined one. */
const MAX_PENDING_PURCHASE_MS = 3 * DAY_MS;

/** Numbers the store's answers, so that a slow one never replaces a later one. */
export interface BillingState {
  lastIssued: number;
  lastSaved: number;
}

export function createBillingState(): BillingState {
  return { lastIssued: 0, lastSaved: 0 };
}

function issueSequenceNumber(session: ViewerSession): number {
  return ++session.billing.lastIssued;
}

/** Google Play does not report a purchase's trial, so it is 0 unless the purchase was made on this device. */
function getTrialDayCount(
  { settings }: ViewerSession,
  { purchasedAt }: Entitlement,
): number {
  const purchase = settings.getValue(lastPurchaseSetting);
  if (!purchasedAt || !purchase?.trialEndsOn) {
    return 0;
  }
  const offsetMs = Math.abs(Date.parse(purchasedAt) - purchase.startedAt);
  return offsetMs < MAX_PENDING_PURCHASE_MS
    ? countDaysBetween(
        toCalendarDate(new Date(purchase.startedAt)),
        purchase.trialEndsOn,
      )
    : 0;
}

async function saveEntitlement(
  session: ViewerSession,
  entitlement: Entitlement,
  sequenceNumber = issueSequenceNumber(session),
): Promise<void> {
  const sequenceNumbers = session.billing;
  if (sequenceNumber > sequenceNumbers.lastSaved) {
    sequenceNumbers.lastSaved = sequenceNumber;
    await session.settings.setValue(
      entitlementSetting,
      estimateExpiry(entitlement, getTrialDayCount(session, entitlement)),
    );
  }
}

export function isPremiumActive({
  settings,
  services,
}: ViewerSession): boolean {
  return isEntitled(
    settings.getValue(entitlementSetting),
    services.clock.getNow(),
  );
}

export function hasPendingPurchase({
  settings,
  services,
}: ViewerSession): boolean {
  const purchase = settings.getValue(lastPurchaseSetting);
  return (
    purchase?.isPending === true &&
    services.clock.getNow().getTime() - purchase.startedAt <
      MAX_PENDING_PURCHASE_MS
  );
}

/** Caches the store's answer. Never rejects: without an answer, the cache stands. */
export async function refreshEntitlement(
  session: ViewerSession,
): Promise<void> {
  const sequenceNumber = issueSequenceNumber(session);
  const { billing, logger } = session.services;
  await billing
    .getEntitlement()
    .then(answer => saveEntitlement(session, answer, sequenceNumber))
    .catch(error => logger.logError('refreshEntitlement', error));
}

export async function purchasePlan(
  session: ViewerSession,
  planId: PlanId,
  trialPeriod: TrialPeriod | null = null,
): Promise<PurchaseResult> {
  const result = await session.services.billing.purchasePlan(planId);
  const now = session.services.clock.getNow();
  if (result.status === 'purchased' || result.status === 'pending') {
    await session.settings.setValue(lastPurchaseSetting, {
      startedAt: now.getTime(),
      isPending: result.status === 'pending',
      trialEndsOn: trialPeriod && getTrialEndDate(trialPeriod, now),
    });
  }
  if (result.status === 'purchased') {
    await saveEntitlement(session, result.entitlement);
  }
  return result;
}

export async function restorePurchases(
  session: ViewerSession,
): Promise<RestoreResult> {
  const result = await session.services.billing.restorePurchases();
  if (result.status === 'checked') {
    await saveEntitlement(session, result.entitlement);
  }
  return result;
}
