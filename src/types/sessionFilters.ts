import * as v from 'valibot';

export const MIN_VIEWER_AGE = 2;
/** An adult has no `viewerAge`, since any value excludes the titles of unknown suitability. */
export const MAX_VIEWER_AGE = 17;

export const sessionFiltersSchema = v.object({
  /** For a series, the length of one episode. */
  maxRuntimeMin: v.optional(v.number()),
  kind: v.optional(v.picklist(['movie', 'series'])),
  mood: v.optional(v.string()),
  /** The age of the youngest viewer. */
  viewerAge: v.optional(v.number()),
});

/** The limits of Tonight or of a movie night. An absent field does not restrict. */
export type SessionFilters = v.InferOutput<typeof sessionFiltersSchema>;
