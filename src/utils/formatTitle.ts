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
