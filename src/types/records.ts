import * as v from 'valibot';

import { isCalendarDate } from '../utils/calendarDate';

export const MAX_FIRST_NAME_LENGTH = 40;
export const MAX_LIST_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 100_000;
export const MAX_STARS = 5;
export const STAR_STEP = 0.5;

export const timestampSchema = v.pipe(
  v.number(),
  v.safeInteger(),
  v.minValue(0),
);
export const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate));
/** The server refuses any request that holds an id of another form. */
export const titleIdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w.:-]{0,119}$/),
);
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const positionSchema = v.pipe(v.number(), v.finite());
const noteSchema = v.nullable(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)));

/** Orders the writes to one record or field. Timestamps are epoch milliseconds. */
export const recordVersionSchema = v.object({
  updatedAt: timestampSchema,
  deviceId: v.string(),
  /** An imported write loses to every other write, whatever the timestamps. */
  isImported: v.optional(v.boolean()),
});

/** Describes a title without the catalogue. */
const titleReferenceSchema = v.object({
  /** The catalogue's id, or `null` while the title is unmatched. */
  id: v.nullable(titleIdSchema),
  /** Empty in a format 1 record until its title has loaded. */
  name: v.string(),
  year: v.nullable(countSchema),
  /** A catalogue kind, or `episode`, which is never matched. */
  kind: v.nullable(v.string()),
  imdbId: v.nullable(v.string()),
  /** A match that the viewer rejected, which is never applied automatically. */
  rejectedId: v.optional(v.string()),
});

const titleEntries = { title: titleReferenceSchema, addedAt: timestampSchema };

export const viewingSchema = v.object({
  ...titleEntries,
  watchedOn: v.nullable(calendarDateSchema),
  stars: v.nullable(
    v.pipe(
      v.number(),
      v.minValue(STAR_STEP),
      v.maxValue(MAX_STARS),
      v.multipleOf(STAR_STEP),
    ),
  ),
  /** When `stars` was given, if that is known and was not on `watchedOn`. */
  ratedOn: v.nullable(calendarDateSchema),
  note: noteSchema,
  platformId: v.nullable(v.string()),
  /** The service that it was imported from, `onboarding`, or `null` if the viewer logged it. */
  source: v.nullable(v.string()),
});

const valueSchemas = {
  viewing: viewingSchema,
  watchlist: v.object({ ...titleEntries, alertOn: v.boolean() }),
  dismissed: v.object(titleEntries),
  progress: v.object({
    ...titleEntries,
    /** The last episode watched. `number` is 0 before a season's first episode. */
    episode: v.object({ season: countSchema, number: countSchema }),
    /** Episode counts by season number, as the viewer or an import gave them. The catalogue's take precedence. */
    seasonLengths: v.optional(v.record(v.string(), countSchema), {}),
    watchedOn: v.nullable(calendarDateSchema),
    alertOn: v.optional(v.boolean(), false),
  }),
  list: v.object({
    name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_LIST_NAME_LENGTH)),
    addedAt: timestampSchema,
    position: positionSchema,
    note: noteSchema,
  }),
  listItem: v.object({
    ...titleEntries,
    listId: v.string(),
    position: positionSchema,
    note: noteSchema,
  }),
};

export type RecordType = keyof typeof valueSchemas;

function createRecordSchema<Type extends RecordType>(type: Type) {
  return v.object({
    type: v.literal(type),
    id: v.string(),
    /** `null` is a tombstone. */
    value: v.nullable(valueSchemas[type]),
    ...recordVersionSchema.entries,
    /** The fields of `value` whose version differs from the record's. */
    fieldVersions: v.optional(v.record(v.string(), recordVersionSchema)),
  });
}

export const libraryRecordSchema = v.variant('type', [
  createRecordSchema('viewing'),
  createRecordSchema('watchlist'),
  createRecordSchema('dismissed'),
  createRecordSchema('progress'),
  createRecordSchema('list'),
  createRecordSchema('listItem'),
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
  /** By region code, then by platform id, in that region's currency. */
  monthlyPrices: v.optional(
    v.record(
      v.string(),
      v.record(v.string(), v.pipe(v.number(), v.finite(), v.minValue(0))),
    ),
  ),
  createdAt: timestampSchema,
});

export const profileRecordSchema = v.object({
  ...profileSchema.entries,
  ...recordVersionSchema.entries,
});

export type RecordVersion = v.InferOutput<typeof recordVersionSchema>;
export type TitleReference = v.InferOutput<typeof titleReferenceSchema>;
export type RecordValue<Type extends RecordType> = v.InferOutput<
  (typeof valueSchemas)[Type]
>;
export type Episode = RecordValue<'progress'>['episode'];
export type LibraryRecord = v.InferOutput<typeof libraryRecordSchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
export type ProfileRecord = v.InferOutput<typeof profileRecordSchema>;

/** The next value of one record, or `null` to delete it. Only the fields that differ are written. */
export type LibraryChange = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    value: RecordValue<Type> | null;
    isImported?: boolean;
  };
}[RecordType];
