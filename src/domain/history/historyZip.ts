import { gzipSync, unzipSync, type UnzipFileInfo } from 'fflate';

import { LETTERBOXD_PATH_PATTERN } from './formats/letterboxd';
import { NETFLIX_PATH_PATTERN } from './formats/netflix';
import { TRAKT_PATH_PATTERN } from './formats/trakt';
import { TV_TIME_PATH_PATTERN } from './formats/tvTime';
import { HistoryFileError } from './historyFileError';
import { MAX_FILE_BYTE_COUNT } from './limits';

const SIGNATURE_FIRST_BYTE = 0x50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_CHECKSUM_OFFSET = 16;
const GZIP_TRAILER_LENGTH = 8;

/** Each accepts a parent directory, which an export gains when it is unzipped and zipped again. */
const HISTORY_PATH_PATTERNS = [
  LETTERBOXD_PATH_PATTERN,
  NETFLIX_PATH_PATTERN,
  TRAKT_PATH_PATTERN,
  TV_TIME_PATH_PATTERN,
];
/** Letterboxd's `likes/reviews.csv` and Netflix's `Ratings.csv` only share a history file's name. */
const IGNORED_PATH_PATTERN =
  /(^|\/)((deleted|orphaned|__macosx)\/|likes\/reviews|content_interaction\/ratings)/;
const WORKBOOK_PATH_PATTERN =
  /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  const [first, second, third = 0] = bytes;
  return first === SIGNATURE_FIRST_BYTE && second === 0x4b && third < 0x09;
}

function normalizePath(path: string): string {
  return path.replace(/\\/g, '/').toLowerCase();
}

function isHistoryPath(path: string): boolean {
  return (
    HISTORY_PATH_PATTERNS.some(pattern => pattern.test(path)) &&
    !IGNORED_PATH_PATTERN.test(path)
  );
}

function readUint32(bytes: Uint8Array, offset: number): number | null {
  return offset + 4 <= bytes.length
    ? new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset, true)
    : null;
}

/** fflate exposes its CRC-32 only in the trailer of a gzip stream. */
function computeChecksum(content: Uint8Array): number | null {
  const stream = gzipSync(content, { level: 0 });
  return readUint32(stream, stream.length - GZIP_TRAILER_LENGTH);
}

/** `unzipSync` verifies no checksum, so a changed byte could otherwise pass as data. */
function isChecksumListed(archive: Uint8Array, content: Uint8Array): boolean {
  const checksum = computeChecksum(content);
  let offset = archive.lastIndexOf(SIGNATURE_FIRST_BYTE);
  while (offset > 0) {
    if (
      readUint32(archive, offset) === DIRECTORY_HEADER_SIGNATURE &&
      readUint32(archive, offset + DIRECTORY_HEADER_CHECKSUM_OFFSET) ===
        checksum
    ) {
      return true;
    }
    offset = archive.lastIndexOf(SIGNATURE_FIRST_BYTE, offset - 1);
  }
  return false;
}

function unzipHistoryFiles(archive: Uint8Array): Record<string, Uint8Array> {
  let expandedByteCount = 0;

  function shouldExtract({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (WORKBOOK_PATH_PATTERN.test(name)) {
      throw new HistoryFileError('workbook');
    }
    if (!isHistoryPath(normalizePath(name))) {
      return false;
    }
    expandedByteCount += Math.max(size, originalSize);
    if (expandedByteCount > MAX_FILE_BYTE_COUNT) {
      throw new HistoryFileError('too-large-expanded');
    }
    return true;
  }

  try {
    return unzipSync(archive, { filter: shouldExtract });
  } catch (error) {
    throw error instanceof HistoryFileError
      ? error
      : new HistoryFileError('damaged-zip');
  }
}

/** Returns the files that hold the history. No other entry is expanded. */
export function extractHistoryFiles(archive: Uint8Array): NamedFile[] {
  const files = Object.entries(unzipHistoryFiles(archive)).map(
    ([path, bytes]) => ({ name: normalizePath(path), bytes }),
  );
  if (files.length === 0) {
    throw new HistoryFileError('unknown-zip');
  }
  if (!files.every(({ bytes }) => isChecksumListed(archive, bytes))) {
    throw new HistoryFileError('damaged-zip');
  }
  return files;
}
