import * as v from 'valibot';

import { eraseMarkerSchema } from '../../domain/sync/eraseMarker';
import {
  getCloudId,
  syncAccountSchema,
} from '../../domain/sync/syncConnection';
import type { Setting, SettingsStore } from '../session/settingsStore';

const activeCloudSchema = v.object({
  account: syncAccountSchema,
  /** Null before the first sync. */
  appliedMarkerIds: v.nullable(v.array(v.string())),
  /** 0 for a connection that release 1.0 made. */
  connectedAt: v.optional(v.number(), 0),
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

/** Returns `null` while sync is off. */
export function findActiveCloudId(settings: SettingsStore): string | null {
  const { activeCloud } = settings.getValue(syncStateSetting);
  return activeCloud && getCloudId(activeCloud.account);
}
