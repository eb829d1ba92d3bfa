import * as v from 'valibot';

import {
  entitlementSchema,
  type Entitlement,
} from '../../domain/billing/entitlement';
import type { Setting } from '../session/settingsStore';

/** `null` until the store first answers. It outlives an erase, as the subscription does. */
export const entitlementSetting: Setting<Entitlement | null> = {
  key: 'device.entitlement',
  schema: v.nullable(entitlementSchema),
  defaultValue: null,
};

const lastPurchaseSchema = v.object({
  startedAt: v.number(),
  isPending: v.boolean(),
  /** The last day of the free trial that the purchase included. */
  trialEndsOn: v.nullable(v.string()),
});

/** What the store's entitlement does not report about the last purchase on this device. */
export const lastPurchaseSetting: Setting<v.InferOutput<
  typeof lastPurchaseSchema
> | null> = {
  key: 'device.lastPurchase',
  schema: v.nullable(lastPurchaseSchema),
  defaultValue: null,
};
