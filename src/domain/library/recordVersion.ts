import type { RecordVersion } from '../../types/records';

/** Loses to every write. A title reference that lacks its id or name has it. */
export const OLDEST_VERSION: RecordVersion = {
  updatedAt: 0,
  deviceId: '',
  isImported: true,
};

/** Returns only the version fields of `record`. */
export function getVersion({
  updatedAt,
  deviceId,
  isImported,
}: RecordVersion): RecordVersion {
  return isImported
    ? { updatedAt, deviceId, isImported }
    : { updatedAt, deviceId };
}

/** Positive if `first` wins: an edit over an import, then by `updatedAt`, then by `deviceId`. */
export function compareVersions(
  first: RecordVersion,
  second: RecordVersion,
): number {
  return (
    Number(!first.isImported) - Number(!second.isImported) ||
    first.updatedAt - second.updatedAt ||
    Number(first.deviceId > second.deviceId) -
      Number(first.deviceId < second.deviceId)
  );
}

/**
 * Returns an `updatedAt` that exceeds this device's last write and the record's
 * previous write, so that a slow clock cannot make an edit lose to an older one.
 */
export function getNextUpdatedAt(
  now: number,
  deviceUpdatedAt: number,
  previousUpdatedAt: number,
): number {
  return Math.max(now, deviceUpdatedAt + 1, previousUpdatedAt + 1);
}
