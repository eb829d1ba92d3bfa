import * as v from 'valibot';

import {
  libraryChangeSchema,
  profileRecordSchema,
  recordVersionSchema,
  type LibraryRecord,
} from '../../types/records';
import { getRecordKey } from '../library';
import type { SyncedData } from './merge';

const FORMAT_VERSION = 1;
/** About 150,000 records. */
export const MAX_FILE_LENGTH = 32_000_000;

const FILE_NAME_PREFIX = 'device-';
const FILE_NAME_PATTERN = /^device-[\w-]+\.json$/;

export interface DeviceFile extends SyncedData {
  appliedMarkerIds: readonly string[];
}

export type ParsedDeviceFile =
  | { status: 'valid'; file: DeviceFile }
  | { status: 'damaged' }
  | { status: 'newer-format' };

const envelopeSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_FILE_LENGTH),
  v.parseJson(),
  v.looseObject({
    formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

const deviceFileSchema = v.object({
  appliedMarkerIds: v.array(v.string()),
  profile: v.nullable(profileRecordSchema),
  records: v.array(v.intersect([libraryChangeSchema, recordVersionSchema])),
});

export function getDeviceFileName(deviceId: string): string {
  return `${FILE_NAME_PREFIX}${deviceId}.json`;
}

export function isDeviceFileName(name: string): boolean {
  return FILE_NAME_PATTERN.test(name);
}

/** Also true for an interrupted upload and for a cloud's conflict copy. */
export function canHoldViewerData(name: string): boolean {
  return name.startsWith(FILE_NAME_PREFIX);
}

function sortRecords(records: readonly LibraryRecord[]): LibraryRecord[] {
  return records
    .map(record => ({ key: getRecordKey(record), record }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ record }) => record);
}

/** Equal data gives equal text, whatever the order of its records. */
export function serializeDeviceFile(file: DeviceFile): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    appliedMarkerIds: [...file.appliedMarkerIds].sort(),
    profile: file.profile,
    records: sortRecords(file.records).map(
      ({ list, titleId, value, updatedAt, deviceId }) => ({
        list,
        titleId,
        value,
        updatedAt,
        deviceId,
      }),
    ),
  });
}

export function parseDeviceFile(content: string): ParsedDeviceFile {
  const envelope = v.safeParse(envelopeSchema, content);
  if (!envelope.success) {
    return { status: 'damaged' };
  }
  if (envelope.output.formatVersion > FORMAT_VERSION) {
    return { status: 'newer-format' };
  }
  const file = v.safeParse(deviceFileSchema, envelope.output, {
    abortEarly: true,
  });
  return file.success
    ? { status: 'valid', file: file.output }
    : { status: 'damaged' };
}
