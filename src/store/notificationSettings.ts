import * as v from 'valibot';

import { digestSettingsSchema, type DigestSettings } from '../types/digest';
import type { Setting } from './settingsStore';

/** Off by default, so that no permission prompt appears before the viewer asks for a digest. */
export const digestSetting: Setting<DigestSettings> = {
  key: 'viewer.digest',
  schema: digestSettingsSchema,
  defaultValue: { hour: 19, minute: 0, frequency: 'off' },
};

/** Android reports "denied" before the first prompt too, so the app records the prompt itself. */
export const hasRequestedPermissionSetting: Setting<boolean> = {
  key: 'device.hasRequestedNotificationPermission',
  schema: v.boolean(),
  defaultValue: false,
};

/** The time of the last successful availability check, in epoch milliseconds. */
export const alertsCheckedAtSetting: Setting<number> = {
  key: 'device.alertsCheckedAt',
  schema: v.number(),
  defaultValue: 0,
};

/** The cloud's erase markers that notifications have acted on, or `null` while sync is off. */
export const handledMarkerIdsSetting: Setting<string[] | null> = {
  key: 'device.notificationMarkerIds',
  schema: v.nullable(v.array(v.string())),
  defaultValue: null,
};
