import {
  isEntitled,
  type Entitlement,
  type PlanId,
} from '../../domain/billing/entitlement';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../services/billing/billing';
import type { ViewerSession } from '../session/viewerSession';
import { entitlementSetting } from './billingSettings';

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

async function saveEntitlement(
  session: ViewerSession,
  entitlement: Entitlement,
  sequenceNumber = issueSequenceNumber(session),
): Promise<void> {
  const sequenceNumbers = session.billing;
  if (sequenceNumber > sequenceNumbers.lastSaved) {
    sequenceNumbers.lastSaved = sequenceNumber;
    await session.settings.setValue(entitlementSetting, entitlement);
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
): Promise<PurchaseResult> {
  const result = await session.services.billing.purchasePlan(planId);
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
