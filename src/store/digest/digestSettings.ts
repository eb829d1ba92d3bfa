import { digestSettingsSchema, type DigestSettings } from '../../types/digest';
import type { Setting } from '../session/settingsStore';

/** Off by default, so that no permission prompt appears before the viewer asks for a digest. */
export const digestSetting: Setting<DigestSettings> = {
  key: 'viewer.digest',
  schema: digestSettingsSchema,
  defaultValue: { hour: 19, minute: 0, frequency: 'off' },
};
