import * as v from 'valibot';

export const citySchema = v.object({
  name: v.string(),
  /** The state, nation or country that distinguishes cities of one name. */
  area: v.string(),
  countryCode: v.string(),
  latitude: v.number(),
  longitude: v.number(),
});

export type City = v.InferOutput<typeof citySchema>;

export interface ListedCity extends City {
  /** Normalised local and former names. */
  aliases?: string[];
}
