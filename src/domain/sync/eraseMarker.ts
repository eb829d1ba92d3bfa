import * as v from 'valibot';

import { HOUR_MS } from '../../constants/time';

/** Covers clock skew, so that no edit from before an erase outlives it. */
const ERASE_MARGIN_MS = 2 * HOUR_MS;
const FILE_NAME_PATTERN = /^erase-(\d{1,15})-([\w-]+)\.json$/;

export const eraseMarkerSchema = v.object({
  id: v.string(),
  erasedAt: v.number(),
});

export type EraseMarker = v.InferOutput<typeof eraseMarkerSchema>;

/** The name holds the whole marker, so a listing is enough to read it. */
export function getMarkerFileName({ erasedAt, id }: EraseMarker): string {
  return `erase-${erasedAt}-${id}.json`;
}

export function parseMarkerFileName(name: string): EraseMarker | null {
  const [, erasedAt, id] = FILE_NAME_PATTERN.exec(name) ?? [];
  return id ? { id, erasedAt: Number(erasedAt) } : null;
}

/** Returns the latest `updatedAt` that `markers` erase; -Infinity for none. */
export function getEraseCutoff(markers: readonly EraseMarker[]): number {
  return Math.max(...markers.map(marker => marker.erasedAt + ERASE_MARGIN_MS));
}
