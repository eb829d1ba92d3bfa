import type {
  LibraryChange,
  LibraryRecord,
  RecordVersion,
  TitleReference,
} from '../../types/records';
import { compareVersions, getVersion, OLDEST_VERSION } from './recordVersion';

/** By `getRecordKey`. */
export type RecordMap = ReadonlyMap<string, LibraryRecord>;

interface Field {
  value: unknown;
  version: RecordVersion;
}

export function getRecordKey({
  type,
  id,
}: Pick<LibraryRecord, 'type' | 'id'>): string {
  return `${type}/${id}`;
}

export function findRecordTitle({
  value,
}: LibraryChange): TitleReference | undefined {
  return value && 'title' in value ? value.title : undefined;
}

function getField(record: LibraryRecord, name: string): Field {
  return {
    value: (record.value as Record<string, unknown>)[name],
    version: record.fieldVersions?.[name] ?? getVersion(record),
  };
}

/** Returns the version with the highest `updatedAt` in `record`, which the next write must exceed. */
export function getLatestVersion(record: LibraryRecord): RecordVersion {
  return Object.values(record.fieldVersions ?? {}).reduce(
    (latest, version) =>
      version.updatedAt > latest.updatedAt ? version : latest,
    record,
  );
}

/** Returns `record` with each field replaced by the result of `selectField`. */
function mapFields(
  record: LibraryRecord,
  selectField: (name: string) => Field,
): LibraryRecord {
  const value: Record<string, unknown> = {};
  let fieldVersions: LibraryRecord['fieldVersions'];
  for (const name of Object.keys(record.value!)) {
    const field = selectField(name);
    value[name] = field.value;
    if (compareVersions(field.version, record) !== 0) {
      fieldVersions = { ...fieldVersions, [name]: field.version };
    }
  }
  const { type, id } = record;
  return {
    type,
    id,
    value,
    ...getVersion(record),
    ...(fieldVersions && { fieldVersions }),
  } as LibraryRecord;
}

/**
 * The later write decides whether the record exists, and each field keeps its
 * own last write. Returns `current` itself if `incoming` adds nothing.
 */
export function mergeRecord(
  current: LibraryRecord | undefined,
  incoming: LibraryRecord,
): LibraryRecord {
  if (!current) {
    return incoming;
  }
  const latest = compareVersions(incoming, current) > 0 ? incoming : current;
  const hasFieldVersions = current.fieldVersions ?? incoming.fieldVersions;
  if (!current.value || !incoming.value || !hasFieldVersions) {
    return latest;
  }
  let isChanged = latest !== current;
  const merged = mapFields(latest, name => {
    const currentField = getField(current, name);
    const incomingField = getField(incoming, name);
    const isNewer =
      compareVersions(incomingField.version, currentField.version) > 0;
    isChanged ||= isNewer;
    return isNewer ? incomingField : currentField;
  });
  return isChanged ? merged : current;
}

/** Field values are JSON, and their keys are in the order of the schema. */
function isEqualValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Writes the fields of `change` that differ from `current` with `version`.
 * Returns `current` itself if nothing differs, or if `version` loses to it.
 */
export function applyChange(
  current: LibraryRecord | undefined,
  { type, id, value }: LibraryChange,
  version: RecordVersion,
): LibraryRecord {
  const record = { type, id, value, ...version } as LibraryRecord;
  if (current && isEqualValue(current.value, value)) {
    return current;
  }
  if (!value) {
    return mergeRecord(current, record);
  }
  const title = findRecordTitle(record);
  const isTitleIncomplete = title && !(title.id && title.name);
  const written = mapFields(record, name => {
    const field = getField(record, name);
    if (current?.value) {
      const currentField = getField(current, name);
      if (isEqualValue(currentField.value, field.value)) {
        return currentField;
      }
    } else if (name === 'title' && isTitleIncomplete) {
      return { ...field, version: OLDEST_VERSION };
    }
    return field;
  });
  return mergeRecord(current, written);
}

/**
 * Replaces the title reference without counting as an edit: the result loses
 * to any concurrent edit or deletion on another device.
 */
export function relinkRecord(
  record: LibraryRecord,
  title: TitleReference,
): LibraryRecord {
  const { version } = getField(record, 'title');
  return mapFields(record, name =>
    name === 'title'
      ? {
          value: title,
          version: {
            ...version,
            updatedAt: version.updatedAt + 1,
            deviceId: '',
          },
        }
      : getField(record, name),
  );
}
