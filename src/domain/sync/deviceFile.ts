import * as v from 'valibot';

import {
  libraryRecordSchema,
  profileRecordSchema,
  recordVersionSchema,
  titleIdSchema,
  type LibraryRecord,
} from '../../types/records';
import {
  convertFormatOneRecord,
  formatOneValueSchemas,
  type FormatOneList,
} from '../library/formatOneRecords';
import { getRecordKey } from '../library/records';
import type { SyncedData } from './merge';

const FORMAT_VERSION = 2;
/** About 150,000 records. */
export const MAX_FILE_LENGTH = 64_000_000;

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

function createFormatOneSchema<List extends FormatOneList>(list: List) {
  return v.object({
    list: v.literal(list),
    titleId: titleIdSchema,
    value: v.nullable(formatOneValueSchemas[list]),
    ...recordVersionSchema.entries,
  });
}

const formatOneRecordSchema = v.pipe(
  v.variant('list', [
    createFormatOneSchema('watched'),
    createFormatOneSchema('watchlist'),
    createFormatOneSchema('dismissed'),
  ]),
  v.transform(({ list, titleId, value, ...version }) =>
    convertFormatOneRecord(list, { titleId }, value, version),
  ),
);

function createFileSchema(formatVersion: number) {
  return v.object({
    appliedMarkerIds: v.array(v.string()),
    profile: v.nullable(profileRecordSchema),
    records: v.array(
      formatVersion === 1 ? formatOneRecordSchema : libraryRecordSchema,
    ),
  });
}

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
    records: sortRecords(file.records),
  });
}

export function parseDeviceFile(content: string): ParsedDeviceFile {
  const envelope = v.safeParse(envelopeSchema, content);
  if (!envelope.success) {
    return { status: 'damaged' };
  }
  const { formatVersion } = envelope.output;
  if (formatVersion > FORMAT_VERSION) {
    return { status: 'newer-format' };
  }
  const file = v.safeParse(createFileSchema(formatVersion), envelope.output, {
    abortEarly: true,
  });
  return file.success
    ? { status: 'valid', file: file.output }
    : { status: 'damaged' };
}
