import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** Detection takes seconds on a whole file, and ASCII bytes tell it nothing. */
const SAMPLE_BYTE_COUNT = 4096;
const MAX_ASCII_BYTE = 0x7f;

/** Reads UTF-8, UTF-16 and Windows-1252. The phone's own `TextDecoder` reads only UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const offset = Math.max(
    0,
    bytes.findIndex(byte => byte > MAX_ASCII_BYTE),
  );
  // The best guess can be wrong: English prose in UTF-8 scores higher as Windows-1252.
  const unicodeMatch = analyse(
    bytes.subarray(offset, offset + SAMPLE_BYTE_COUNT),
  ).find(({ name }) => /^UTF-(8|16)/.test(name));
  return new TextDecoder(unicodeMatch?.name ?? 'windows-1252').decode(bytes);
}
