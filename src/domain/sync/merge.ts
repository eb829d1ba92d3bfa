import type { LibraryRecord, ProfileRecord } from '../../types/records';
import { getRecordKey, mergeRecord } from '../library/records';
import { compareVersions } from '../library/recordVersion';

/** Everything that syncs. `records` includes tombstones. */
export interface SyncedData {
  profile: ProfileRecord | null;
  records: readonly LibraryRecord[];
}

/** A record of the first replica keeps its identity unless another replica adds to it. */
export function mergeRecords(
  replicas: readonly (readonly LibraryRecord[])[],
): LibraryRecord[] {
  const mergedRecords = new Map<string, LibraryRecord>();
  for (const records of replicas) {
    for (const record of records) {
      const key = getRecordKey(record);
      mergedRecords.set(key, mergeRecord(mergedRecords.get(key), record));
    }
  }
  return [...mergedRecords.values()];
}

/** A later `createdAt` is another device's onboarding, which must not win. */
function isPreferredProfile(
  candidate: ProfileRecord,
  current: ProfileRecord,
): boolean {
  return candidate.createdAt === current.createdAt
    ? compareVersions(candidate, current) > 0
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
