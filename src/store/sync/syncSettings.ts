import * as v from 'valibot';

import { eraseMarkerSchema } from '../../domain/sync/eraseMarker';
import { syncAccountSchema } from '../../domain/sync/syncConnection';
import type { Setting } from '../session/settingsStore';

const activeCloudSchema = v.object({
  account: syncAccountSchema,
  /** Null before the first sync. */
  appliedMarkerIds: v.nullable(v.array(v.string())),
  syncedAt: v.nullable(v.number()),
});

const pendingEraseSchema = v.object({
  account: syncAccountSchema,
  marker: eraseMarkerSchema,
});

const syncStateSchema = v.object({
  activeCloud: v.nullable(activeCloudSchema),
  pendingErases: v.array(pendingEraseSchema),
});

export type ActiveCloud = v.InferOutput<typeof activeCloudSchema>;
export type PendingErase = v.InferOutput<typeof pendingEraseSchema>;
export type SyncState = v.InferOutput<typeof syncStateSchema>;

/** A `device.` key, because a pending erase outlives the local erase. */
export const syncStateSetting: Setting<SyncState> = {
  key: 'device.sync',
  schema: syncStateSchema,
  defaultValue: { activeCloud: null, pendingErases: [] },
};
