import type { LibraryRecord, ProfileRecord } from '../../types/records';
import type { DeviceFile, ParsedDeviceFile } from './deviceFile';
import { getEraseCutoff, isErasedAfter, type EraseMarker } from './eraseMarker';
import { mergeProfiles, mergeRecords, type SyncedData } from './merge';

export type CloudFile = ParsedDeviceFile & { name: string; content: string };

export interface CloudSnapshot {
  markers: readonly EraseMarker[];
  files: readonly CloudFile[];
}

/** What one device does with one snapshot of the cloud. */
export interface SyncPlan {
  /** The merge of the files that have applied every marker. */
  cloud: SyncedData;
  /** Local data with an `updatedAt` up to this value was erased elsewhere. */
  eraseCutoff: number;
  appliedMarkerIds: string[];
  /** True until this device's file holds a profile. */
  isJoining: boolean;
  /** Other devices' files that were skipped. */
  damagedFileNames: string[];
  canUpload: boolean;
}

/** What a device remembers of the cloud that it is connected to. */
export interface CloudMembership {
  /** Null before the first sync, which adopts every marker that it sees. */
  appliedMarkerIds: readonly string[] | null;
  connectedAt: number;
}

/** Returns the content of `file` unless it is unreadable or predates an erase. */
function getCurrentFile(
  file: CloudFile | undefined,
  markerIds: readonly string[],
): DeviceFile | null {
  if (file?.status !== 'valid') {
    return null;
  }
  const { appliedMarkerIds } = file.file;
  return markerIds.every(id => appliedMarkerIds.includes(id))
    ? file.file
    : null;
}

export function planSync(
  { markers, files }: CloudSnapshot,
  ownFileName: string,
  { appliedMarkerIds, connectedAt }: CloudMembership,
): SyncPlan {
  // A listing can omit a marker that this device, or on a first sync another, has applied.
  const knownMarkerIds =
    appliedMarkerIds ??
    files.flatMap(file => getCurrentFile(file, [])?.appliedMarkerIds ?? []);
  const markerIds = [
    ...new Set([...knownMarkerIds, ...markers.map(({ id }) => id)]),
  ];
  const currentFiles = files.flatMap(
    file => getCurrentFile(file, markerIds) ?? [],
  );
  const cloud = {
    profile: mergeProfiles(currentFiles.map(file => file.profile)),
    records: mergeRecords(currentFiles.map(file => file.records)),
  };
  const newMarkers = markers.filter(
    marker =>
      appliedMarkerIds?.includes(marker.id) === false &&
      isErasedAfter(marker, connectedAt, ownFileName),
  );
  const ownFile = files.find(file => file.name === ownFileName);
  const damagedFileNames = files
    .filter(file => file.status === 'damaged' && file !== ownFile)
    .map(file => file.name);

  return {
    cloud,
    eraseCutoff: getEraseCutoff(newMarkers),
    appliedMarkerIds: markerIds,
    isJoining: !getCurrentFile(ownFile, markerIds)?.profile,
    damagedFileNames,
    // If the only profile is in a damaged file, ours would later overwrite it.
    canUpload: cloud.profile !== null || damagedFileNames.length === 0,
  };
}

export function reconcileRecords(
  localRecords: readonly LibraryRecord[],
  { cloud, eraseCutoff }: SyncPlan,
): LibraryRecord[] {
  const retained = localRecords.filter(
    record => record.updatedAt > eraseCutoff,
  );
  return mergeRecords([retained, cloud.records]);
}

export function reconcileProfile(
  localProfile: ProfileRecord | null,
  { cloud, eraseCutoff, isJoining }: SyncPlan,
): ProfileRecord | null {
  if (!localProfile || localProfile.updatedAt <= eraseCutoff) {
    return cloud.profile;
  }
  // A different `createdAt` means that this device's onboarding made its own.
  const isDuplicate =
    cloud.profile && cloud.profile.createdAt !== localProfile.createdAt;
  return isJoining && isDuplicate
    ? cloud.profile
    : mergeProfiles([localProfile, cloud.profile]);
}
