import type { Title } from '../../types/catalogue';
import type {
  HistoryRow,
  TitleLookup,
  TitleMatch,
  TitleQuery,
} from '../../types/history';
import { groupBy } from '../../utils/groupBy';
import { normalizeText } from '../../utils/text';
import { isEpisodic } from '../catalogue/titleLength';

/** The rows that name one title, such as a film's rating and diary rows or a series' episodes. */
export interface RowGroup {
  /** The same in every export that names the title in the same way. */
  key: string;
  /** What the rows say about their title. */
  query: TitleQuery;
  candidates: Title[];
  /** Set only when there is no doubt. */
  matchedTitle: Title | null;
  rows: HistoryRow[];
}

type Resolution = Omit<RowGroup, 'key' | 'rows'>;

export function getQueryKey({ name, year, imdbId, kind }: TitleQuery): string {
  return imdbId ?? `${kind ?? ''}/${year ?? ''}/${name}`;
}

/** These are all that the server learns from a file. */
export function listQueries(rows: readonly HistoryRow[]): TitleQuery[] {
  return rows
    .filter(row => !row.isEpisodeRating)
    .flatMap(row => row.lookups.map(({ query }) => query));
}

/**
 * Applies the viewing date, which stays on the phone, to the server's `match`.
 * A stated year outranks it, because a premiere can precede the catalogue's year.
 */
export function resolveLookup(
  { query, isGuess, platformId }: TitleLookup,
  match: TitleMatch,
  watchedOn: string | null,
): Resolution {
  const latestYear =
    watchedOn && !query.year && !query.imdbId
      ? parseInt(watchedOn, 10)
      : Infinity;
  const candidates = match.candidates.filter(
    title =>
      title.year <= latestYear &&
      (query.kind !== 'series' || query.imdbId || isEpisodic(title)),
  );
  const isOffered = candidates.some(
    title =>
      normalizeText(title.name) === normalizeText(query.name) &&
      isEpisodic(title) === (query.kind === 'series') &&
      title.availability.some(offer => offer.platformId === platformId),
  );
  const isCertain =
    (match.isConfident || isOffered) && !isGuess && candidates.length === 1;
  return { query, candidates, matchedTitle: isCertain ? candidates[0]! : null };
}

function resolveRow(
  { lookups, watchedOn, isEpisodeRating }: HistoryRow,
  matches: ReadonlyMap<string, TitleMatch>,
): Resolution {
  // The episodes of a series that was not found stay together. A guess keeps the row's own name.
  const { query } = lookups.findLast(({ isGuess }) => !isGuess) ?? lookups[0]!;
  if (isEpisodeRating) {
    return { query, candidates: [], matchedTitle: null };
  }
  const resolutions = lookups.map(lookup =>
    resolveLookup(lookup, matches.get(getQueryKey(lookup.query))!, watchedOn),
  );
  const candidates = resolutions
    .filter(
      resolution =>
        query.kind !== 'series' || resolution.query.kind === 'series',
    )
    .flatMap(resolution => resolution.candidates);
  return (
    resolutions.find(({ matchedTitle }) => matchedTitle) ?? {
      query,
      candidates: [
        ...new Map(candidates.map(title => [title.id, title])).values(),
      ],
      matchedTitle: null,
    }
  );
}

/** Rows of different dates can disagree about a title, which makes it a question. */
function combineResolutions(resolutions: Resolution[]): Resolution {
  const [first] = resolutions as [Resolution];
  const isUnanimous = resolutions.every(
    ({ matchedTitle }) => matchedTitle?.id === first.matchedTitle?.id,
  );
  const { candidates } = resolutions.reduce((widest, resolution) =>
    resolution.candidates.length > widest.candidates.length
      ? resolution
      : widest,
  );
  return {
    query: first.query,
    candidates,
    matchedTitle: isUnanimous ? first.matchedTitle : null,
  };
}

/** A service lists a title under one year, so a second year for the same match is a namesake. */
function unmatchNamesakes(groups: RowGroup[]): RowGroup[] {
  const groupsByTitleId = groupBy(
    groups.filter(({ query, matchedTitle }) => matchedTitle && query.year),
    ({ matchedTitle }) => matchedTitle!.id,
  );
  return groups.map(group => {
    const { query, matchedTitle } = group;
    const isNamesake =
      matchedTitle &&
      query.year !== matchedTitle.year &&
      !(query.imdbId && query.imdbId === matchedTitle.imdbId) &&
      groupsByTitleId.get(matchedTitle.id)?.some(other => other !== group);
    return isNamesake && query.year ? { ...group, matchedTitle: null } : group;
  });
}

/** `matches` holds the match of every query of `rows`, by `getQueryKey`. */
export function groupRows(
  rows: readonly HistoryRow[],
  matches: ReadonlyMap<string, TitleMatch>,
): RowGroup[] {
  const resolvedRows = groupBy(
    rows.map(row => ({ row, ...resolveRow(row, matches) })),
    ({ query }) => getQueryKey(query),
  );
  return unmatchNamesakes(
    [...resolvedRows].map(([key, resolutions]) => ({
      key,
      ...combineResolutions(resolutions),
      rows: resolutions.map(({ row }) => row),
    })),
  );
}
