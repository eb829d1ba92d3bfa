import {
  isEntitled,
  type Entitlement,
  type PlanId,
} from '../../domain/entitlement';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../services/billing/billing';
import { entitlementSetting } from '../../store/entitlementSetting';
import { ignoreFailure } from '../../utils/ignoreFailure';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';

/** Numbers the store's answers, so that a slow one never replaces a later one. */
const getSequenceNumbers = memoizeByReference((_runtime: AppRuntime) => ({
  lastIssued: 0,
  lastSaved: 0,
}));

function issueSequenceNumber(runtime: AppRuntime): number {
  return ++getSequenceNumbers(runtime).lastIssued;
}

async function saveEntitlement(
  runtime: AppRuntime,
  entitlement: Entitlement,
  sequenceNumber = issueSequenceNumber(runtime),
): Promise<void> {
  const sequenceNumbers = getSequenceNumbers(runtime);
  if (sequenceNumber > sequenceNumbers.lastSaved) {
    sequenceNumbers.lastSaved = sequenceNumber;
    await runtime.settings.setValue(entitlementSetting, entitlement);
  }
}

export function isPremiumActive({ settings, services }: AppRuntime): boolean {
  return isEntitled(
    settings.getValue(entitlementSetting),
    services.clock.getNow(),
  );
}

/** Caches the store's answer. Never rejects: without an answer, the cache stands. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<void> {
  const sequenceNumber = issueSequenceNumber(runtime);
  await ignoreFailure(
    runtime.services.billing
      .getEntitlement()
      .then(answer => saveEntitlement(runtime, answer, sequenceNumber)),
  );
}

export async function purchasePlan(
  runtime: AppRuntime,
  planId: PlanId,
): Promise<PurchaseResult> {
  const result = await runtime.services.billing.purchasePlan(planId);
  if (result.status === 'purchased') {
    await saveEntitlement(runtime, result.entitlement);
  }
  return result;
}

export async function restorePurchases(
  runtime: AppRuntime,
): Promise<RestoreResult> {
  const result = await runtime.services.billing.restorePurchases();
  if (result.status === 'checked') {
    await saveEntitlement(runtime, result.entitlement);
  }
  return result;
}
