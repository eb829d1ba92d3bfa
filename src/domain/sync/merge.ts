import type {
  LibraryRecord,
  ProfileRecord,
  RecordVersion,
} from '../../types/records';
import { getRecordKey } from '../library';

/** Everything that syncs. `records` includes tombstones. */
export interface SyncedData {
  profile: ProfileRecord | null;
  records: readonly LibraryRecord[];
}

function isNewer(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;
}

/** Keeps the last write of each record: by `updatedAt`, then by `deviceId`. */
export function mergeRecords(
  replicas: readonly (readonly LibraryRecord[])[],
): LibraryRecord[] {
  const latestRecords = new Map<string, LibraryRecord>();
  for (const records of replicas) {
    for (const record of records) {
      const key = getRecordKey(record);
      const current = latestRecords.get(key);
      if (!current || isNewer(record, current)) {
        latestRecords.set(key, record);
      }
    }
  }
  return [...latestRecords.values()];
}

/** A later `createdAt` is another device's onboarding, which must not win. */
function isPreferredProfile(
  candidate: ProfileRecord,
  current: ProfileRecord,
): boolean {
  return candidate.createdAt === current.createdAt
    ? isNewer(candidate, current)
    : candidate.createdAt < current.createdAt;
}

/** Keeps the last write of the profile that was created first. */
export function mergeProfiles(
  profiles: readonly (ProfileRecord | null)[],
): ProfileRecord | null {
  return profiles.reduce(
    (current, profile) =>
      profile && (!current || isPreferredProfile(profile, current))
        ? profile
        : current,
    null,
  );
}
