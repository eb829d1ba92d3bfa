import type { Title, TitleKind } from '../types/catalogue';
import { capitalizeText, formatCount } from './text';

export const META_SEPARATOR = ' · ';

export const KIND_LABELS: Record<TitleKind, string> = {
  movie: 'Film',
  series: 'Series',
  documentary: 'Documentary',
  comedy: 'Stand-up',
  theatre: 'Theatre',
  concert: 'Concert',
};

const KIND_NOUNS: Record<TitleKind, [singular: string, plural: string]> = {
  movie: ['film', 'films'],
  series: ['series', 'series'],
  documentary: ['documentary', 'documentaries'],
  comedy: ['stand-up show', 'stand-up shows'],
  theatre: ['stage show', 'stage shows'],
  concert: ['concert', 'concerts'],
};

/** Returns "86 films" or, without a `kind`, "86 titles". */
export function formatKindCount(count: number, kind?: TitleKind): string {
  return kind
    ? formatCount(count, ...KIND_NOUNS[kind])
    : formatCount(count, 'title');
}

/** Returns the certificate, else `minAge` as "9+", else `null`. */
export function formatAgeRating({ ageRating, minAge }: Title): string | null {
  if (ageRating || minAge === undefined || minAge === null) {
    return ageRating;
  }
  return minAge === 0 ? 'All ages' : `${minAge}+`;
}

export function formatViewerAge(viewerAge: number): string {
  return `Age ${viewerAge}`;
}

/** `kind` is that of a title reference, which may be `episode` or unknown. */
export function formatKind(kind: string | null): string {
  return KIND_LABELS[kind as TitleKind] ?? capitalizeText(kind ?? '');
}

/** Returns "2h 35m", "2h" or "45m". */
export function formatRuntime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Returns the season count if there is one, else the runtime, else `null`. */
export function formatLength({
  seasons,
  runtimeMin,
}: Pick<Title, 'seasons' | 'runtimeMin'>): string | null {
  if (seasons) {
    return formatCount(seasons, 'season');
  }
  return runtimeMin ? formatRuntime(runtimeMin) : null;
}

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

export function formatGenre(genreId: string): string {
  return capitalizeText(genreId);
}

/** Joins the parts that are present with a middle dot. */
export function joinMeta(
  parts: readonly (string | number | null | undefined)[],
): string {
  return parts.filter(Boolean).join(META_SEPARATOR);
}

/** Returns the first character in upper case, or "" for blank `text`. */
export function getInitial(text: string): string {
  const [firstCharacter = ''] = text.trim();
  return firstCharacter.toUpperCase();
}

/** Returns the screen-reader label of a title's card or row. */
export function describeTitle(title: Title, platformName?: string): string {
  return [
    title.name,
    title.year,
    KIND_LABELS[title.kind],
    title.rating !== null && `rated ${formatRating(title.rating)}`,
    formatLength(title),
    platformName && `on ${platformName}`,
  ]
    .filter(Boolean)
    .join(', ');
}
