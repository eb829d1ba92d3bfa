import * as v from 'valibot';

import type { Setting } from '../session/settingsStore';

/** Android reports "denied" before the first prompt too, so the app records the prompt itself. */
export const hasRequestedPermissionSetting: Setting<boolean> = {
  key: 'device.hasRequestedNotificationPermission',
  schema: v.boolean(),
  defaultValue: false,
};
