import * as v from 'valibot';

import type { Setting } from '../session/settingsStore';

/** The time of the last successful availability check, in epoch milliseconds. */
export const alertsCheckedAtSetting: Setting<number> = {
  key: 'device.alertsCheckedAt',
  schema: v.number(),
  defaultValue: 0,
};
