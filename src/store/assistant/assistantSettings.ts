import * as v from 'valibot';

import type { Setting } from '../session/settingsStore';

/** Until it is true, Ask says what a message sends to the server. */
export const hasSentMessageSetting: Setting<boolean> = {
  key: 'viewer.hasSentMessage',
  schema: v.boolean(),
  defaultValue: false,
};
