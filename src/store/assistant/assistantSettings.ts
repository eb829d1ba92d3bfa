import * as v from 'valibot';

import type { Setting } from '../session/settingsStore';

/** Until it is true, Ask says what a message sends to the server. */
export const hasSentMessageSetting: Setting<boolean> = {
  key: 'viewer.hasSentMessage',
  schema: v.boolean(),
  defaultValue: false,
};

/** Unsent text by conversation id. */
export const draftsSetting: Setting<Record<string, string>> = {
  key: 'viewer.drafts',
  schema: v.record(v.string(), v.string()),
  defaultValue: {},
};
