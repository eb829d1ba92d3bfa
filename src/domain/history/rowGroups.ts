import type { Title } from '../../types/catalogue';
import type {
  HistoryRow,
  TitleLookup,
  TitleMatch,
  TitleQuery,
} from '../../types/history';
import { isEpisodic } from '../catalogue/titleLength';

/** The rows that name one title, such as a film's rating and diary rows or a series' episodes. */
export interface RowGroup {
  /** The same in every export that names the title in the same way. */
  key: string;
  query: TitleQuery;
  candidates: Title[];
  /** Set only when there is no doubt. */
  matchedTitle: Title | null;
  rows: HistoryRow[];
}

type Resolution = Omit<RowGroup, 'rows'>;

export function getQueryKey({ name, year, imdbId }: TitleQuery): string {
  return imdbId ?? `${year ?? ''}/${name}`;
}

/** Returns each distinct query once. These are all that the server learns from a file. */
export function listQueries(rows: readonly HistoryRow[]): TitleQuery[] {
  const queries = rows.flatMap(row => row.lookups.map(({ query }) => query));
  return [
    ...new Map(queries.map(query => [getQueryKey(query), query])).values(),
  ];
}

function resolveLookup(
  { query, isSeriesOnly, isGuess }: TitleLookup,
  matches: ReadonlyMap<string, TitleMatch>,
): Resolution {
  const queryKey = getQueryKey(query);
  const match = matches.get(queryKey)!;
  const candidates = isSeriesOnly
    ? match.candidates.filter(isEpisodic)
    : match.candidates;
  const isCertain = match.isConfident && !isGuess && candidates.length === 1;
  return {
    key: isSeriesOnly ? `series/${queryKey}` : queryKey,
    query,
    candidates,
    matchedTitle: isCertain ? candidates[0]! : null,
  };
}

function resolveRow(
  { lookups }: HistoryRow,
  matches: ReadonlyMap<string, TitleMatch>,
): Resolution {
  const resolutions = lookups.map(lookup => resolveLookup(lookup, matches));
  return (
    resolutions.find(({ candidates }) => candidates.length > 0) ??
    // The episodes of a series that was not found are listed once, under the series.
    resolutions[lookups.findLastIndex(({ isGuess }) => !isGuess)]!
  );
}

/** `matches` holds the match of every query of `rows`, by `getQueryKey`. */
export function groupRows(
  rows: readonly HistoryRow[],
  matches: ReadonlyMap<string, TitleMatch>,
): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const resolution = resolveRow(row, matches);
    const group = groups.get(resolution.key) ?? { ...resolution, rows: [] };
    group.matchedTitle ??= resolution.matchedTitle;
    group.rows.push(row);
    groups.set(group.key, group);
  }
  return [...groups.values()];
}
