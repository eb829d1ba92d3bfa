import type { RecordType, RecordValue, TitleReference } from './records';

/** A record that is not a tombstone. */
export interface LiveRecord<Type extends RecordType> {
  type: Type;
  id: string;
  value: RecordValue<Type>;
}

/** The newest value among one title's records. A title has several once an imported one is attached to it. */
export type TitleEntry<Type extends RecordType> = RecordValue<Type> & {
  records: readonly LiveRecord<Type>[];
};

export interface Viewing extends RecordValue<'viewing'> {
  id: string;
  /** The imported viewings that add nothing to this one, and are not shown. */
  duplicateIds: string[];
}

export type ViewingFields = Pick<
  Viewing,
  'watchedOn' | 'stars' | 'note' | 'platformId'
>;

/** All the viewings of one title. */
export interface WatchedEntry {
  title: TitleReference;
  records: readonly LiveRecord<'viewing'>[];
  /** The latest first, and never empty. */
  viewings: readonly Viewing[];
  /** Leaves out an imported rating without a date, which is no proof of a rewatch. */
  viewingCount: number;
  /** Of the latest viewing. */
  addedAt: number;
  watchedOn: string | null;
  /** The latest rating given. */
  stars: number | null;
  /** Of the latest viewing that has one. */
  note: string | null;
}

export type WatchlistItem = TitleEntry<'watchlist'>;
export type SeriesProgress = TitleEntry<'progress'>;
export type ListItem = TitleEntry<'listItem'>;

export interface TitleList extends RecordValue<'list'> {
  id: string;
  /** In order. `title.id` is `null` in an unmatched item. */
  items: readonly ListItem[];
}

export interface TitleCollections {
  watched: ReadonlyMap<string, WatchedEntry>;
  watchlist: ReadonlyMap<string, WatchlistItem>;
  progress: ReadonlyMap<string, SeriesProgress>;
}

/** What the records add up to. Its maps are keyed by title id. */
export interface Library extends TitleCollections {
  dismissed: ReadonlyMap<string, TitleEntry<'dismissed'>>;
  /** Imported titles that the catalogue lacks, keyed by `getTitleKey`. */
  unmatched: TitleCollections;
  /** In order. */
  lists: readonly TitleList[];
}
