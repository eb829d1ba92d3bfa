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
