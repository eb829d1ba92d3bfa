import type { components } from '../services/http/schema';

export type TitleQuery = components['schemas']['TitleQuery'];
export type TitleMatch = components['schemas']['TitleMatch'];

export type HistorySource = 'letterboxd' | 'imdb' | 'netflix';
export type ImportedList = 'watched' | 'watchlist';

/** One reading of a row's name. A Netflix row can be a film or an episode. */
export interface TitleLookup {
  query: TitleQuery;
  isSeriesOnly: boolean;
  /** True when even a unique result needs the viewer's confirmation. */
  isGuess: boolean;
}

export interface HistoryRow {
  list: ImportedList;
  /** In order of preference, and never empty. */
  lookups: TitleLookup[];
  watchedOn: string | null;
  stars: number | null;
  note: string | null;
}

export type SkipReason =
  | 'episode'
  | 'unnamed'
  | 'extra-columns'
  | 'invalid-date'
  | 'invalid-rating'
  | 'invalid-year';

export interface SkippedRow {
  name: string;
  reason: SkipReason;
}

export interface History {
  source: HistorySource;
  rows: HistoryRow[];
  skippedRows: SkippedRow[];
  hasRoundedRatings: boolean;
  hasShortenedNotes: boolean;
}
