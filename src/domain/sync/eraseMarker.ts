import * as v from 'valibot';

import { HOUR_MS } from '../../constants/time';

/** The largest difference between two devices' clocks that an erase allows for. */
const CLOCK_MARGIN_MS = 2 * HOUR_MS;
const FILE_NAME_PATTERN = /^erase-(\d{1,15})-([\w-]+)\.json$/;

export const eraseMarkerSchema = v.object({
  id: v.string(),
  erasedAt: v.number(),
  /** The other devices' files that the erase deleted. Absent in format 1. */
  deviceFileNames: v.optional(v.array(v.string()), []),
});

export type EraseMarker = v.InferOutput<typeof eraseMarkerSchema>;

const contentSchema = v.pipe(v.string(), v.parseJson(), eraseMarkerSchema);

export function getMarkerFileName({ erasedAt, id }: EraseMarker): string {
  return `erase-${erasedAt}-${id}.json`;
}

export function isMarkerFileName(name: string): boolean {
  return FILE_NAME_PATTERN.test(name);
}

/** The name holds the id and the time, so a marker counts even if its content is damaged. */
export function parseMarker(name: string, content: string | null): EraseMarker {
  const [, erasedAt, id] = FILE_NAME_PATTERN.exec(name)!;
  const result = v.safeParse(contentSchema, content);
  return {
    id: id!,
    erasedAt: Number(erasedAt),
    deviceFileNames: result.success ? result.output.deviceFileNames : [],
  };
}

/**
 * False for an erase from before the device connected. Where two clocks cannot
 * tell, the erase is later only if it found the device's file.
 */
export function isErasedAfter(
  { erasedAt, deviceFileNames }: EraseMarker,
  connectedAt: number,
  ownFileName: string,
): boolean {
  return Math.abs(erasedAt - connectedAt) > CLOCK_MARGIN_MS
    ? erasedAt > connectedAt
    : deviceFileNames.includes(ownFileName);
}

/** Returns the latest `updatedAt` that `markers` erase; -Infinity for none. */
export function getEraseCutoff(markers: readonly EraseMarker[]): number {
  return Math.max(...markers.map(marker => marker.erasedAt + CLOCK_MARGIN_MS));
}
