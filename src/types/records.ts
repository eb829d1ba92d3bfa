import * as v from 'valibot';

import { isCalendarDate } from '../utils/calendarDate';

export const MAX_FIRST_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_STARS = 5;

const timestampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Orders the writes to one record. Timestamps are epoch milliseconds. */
export const recordVersionSchema = v.object({
  updatedAt: timestampSchema,
  deviceId: v.string(),
});

export const watchlistItemSchema = v.object({
  addedAt: timestampSchema,
  alertOn: v.boolean(),
});

export const watchedEntrySchema = v.object({
  addedAt: timestampSchema,
  watchedOn: v.nullable(v.pipe(v.string(), v.check(isCalendarDate))),
  stars: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_STARS)),
  ),
  note: v.nullable(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH))),
});

export const dismissedTitleSchema = v.object({ addedAt: timestampSchema });

/** The value of one title in one list. A `null` value is a tombstone. */
export const libraryChangeSchema = v.variant('list', [
  v.object({
    list: v.literal('watchlist'),
    titleId: v.string(),
    value: v.nullable(watchlistItemSchema),
  }),
  v.object({
    list: v.literal('watched'),
    titleId: v.string(),
    value: v.nullable(watchedEntrySchema),
  }),
  v.object({
    list: v.literal('dismissed'),
    titleId: v.string(),
    value: v.nullable(dismissedTitleSchema),
  }),
]);

export const profileSchema = v.object({
  firstName: v.pipe(v.string(), v.trim(), v.maxLength(MAX_FIRST_NAME_LENGTH)),
  region: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  platformIds: v.array(v.string()),
  bundleRoute: v.boolean(),
  /** The choices made in other regions, by region code. */
  regionSelections: v.optional(
    v.record(
      v.string(),
      v.object({ platformIds: v.array(v.string()), bundleRoute: v.boolean() }),
    ),
  ),
  createdAt: timestampSchema,
});

export const profileRecordSchema = v.object({
  ...profileSchema.entries,
  ...recordVersionSchema.entries,
});

export type RecordVersion = v.InferOutput<typeof recordVersionSchema>;
export type WatchlistItem = v.InferOutput<typeof watchlistItemSchema>;
export type WatchedEntry = v.InferOutput<typeof watchedEntrySchema>;
export type DismissedTitle = v.InferOutput<typeof dismissedTitleSchema>;
export type LibraryChange = v.InferOutput<typeof libraryChangeSchema>;
export type LibraryRecord = LibraryChange & RecordVersion;
export type Profile = v.InferOutput<typeof profileSchema>;
export type ProfileRecord = v.InferOutput<typeof profileRecordSchema>;

/** The viewer's lists without tombstones, keyed by title id. */
export interface Library {
  watchlist: ReadonlyMap<string, WatchlistItem>;
  watched: ReadonlyMap<string, WatchedEntry>;
  dismissed: ReadonlyMap<string, DismissedTitle>;
}
