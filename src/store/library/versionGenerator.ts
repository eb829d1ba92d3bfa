import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { getNextUpdatedAt } from '../../domain/library/recordVersion';
import type { Clock } from '../../services/clock/clock';
import type { RecordVersion } from '../../types/records';
import type { Setting, SettingsStore } from '../session/settingsStore';

const deviceIdSetting: Setting<string | null> = {
  key: 'device.id',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

/** Returns this installation's id, which the first call creates. */
export async function loadDeviceId(settings: SettingsStore): Promise<string> {
  const deviceId = settings.getValue(deviceIdSetting) ?? randomUUID();
  await settings.setValue(deviceIdSetting, deviceId);
  return deviceId;
}

/** Returns the version of a local write that replaces `previous`. */
export type GenerateVersion = (
  previous?: RecordVersion | null,
) => RecordVersion;

export function createVersionGenerator(
  clock: Clock,
  deviceId: string,
  storedVersions: readonly RecordVersion[],
): GenerateVersion {
  let updatedAt = storedVersions
    .filter(version => version.deviceId === deviceId)
    .reduce((latest, version) => Math.max(latest, version.updatedAt), 0);
  return previous => {
    updatedAt = getNextUpdatedAt(
      clock.getNow().getTime(),
      updatedAt,
      previous?.updatedAt ?? 0,
    );
    return { updatedAt, deviceId };
  };
}
