import type { components } from '../services/http/schema';

export type TitleQuery = components['schemas']['TitleQuery'];
export type TitleMatch = components['schemas']['TitleMatch'];

export type HistorySource =
  'letterboxd' | 'imdb' | 'netflix' | 'trakt' | 'tv-time';

export interface ImportedList {
  name: string;
  note: string | null;
}

export type RowTarget = 'watched' | 'watchlist' | ImportedList;

/** A part that the file does not state is `null`. */
export interface RowEpisode {
  season: number | null;
  number: number | null;
  isLimitedSeries?: boolean;
}

export type SkipReason =
  | 'extra-columns'
  | 'not-a-viewing'
  | 'other-profile'
  | 'short-view'
  | 'trailer'
  | 'unnamed';

/** One row of any format, with its values still as text. An absent value is blank. */
export interface FileRow {
  name: string;
  /** `null` when the header is one that several of Letterboxd's files share. */
  target: RowTarget | null;
  skipReason?: SkipReason;
  year?: string;
  imdbId?: string;
  /** `episode` is a rating of one episode, which does not advance its series. */
  kind?: 'film' | 'series' | 'episode';
  episode?: RowEpisode;
  rating?: string;
  watchedAt?: string;
  ratedAt?: string;
  /** True if the times are UTC, so that the date depends on the phone's time zone. */
  isUtc?: boolean;
  note?: string;
  /** Tells two viewings of one title on one day apart. */
  entryId?: string;
  profile?: string;
}

/** One reading of a row's name. A Netflix row can be a film or an episode. */
export interface TitleLookup {
  query: TitleQuery;
  /** True when even a unique result needs the viewer's confirmation. */
  isGuess: boolean;
  /** A title of exactly this name needs no confirmation if this platform offers it. */
  platformId?: string;
}

export interface HistoryRow {
  /** The row's own name. */
  text: string;
  target: RowTarget;
  /** In order of preference, and never empty. */
  lookups: TitleLookup[];
  isEpisodeRating: boolean;
  /** Applies if the title is a series. */
  episode: RowEpisode | null;
  watchedOn: string | null;
  ratedOn: string | null;
  stars: number | null;
  note: string | null;
  entryId: string;
  /** The values that could not be read, and were left blank. */
  unreadValues: string[];
}

export interface SkippedRow {
  text: string;
  reason: SkipReason;
}

/** Every row of the file is in `rows` or in `skippedRows`. */
export interface History {
  source: HistorySource;
  fileName: string;
  rows: HistoryRow[];
  skippedRows: SkippedRow[];
}
