import * as v from 'valibot';

import type { Setting } from '../session/settingsStore';

/** The ids of the last Tonight picks, the oldest first. */
export const recentPicksSetting: Setting<string[]> = {
  key: 'viewer.recentTonightPicks',
  schema: v.array(v.string()),
  defaultValue: [],
};
