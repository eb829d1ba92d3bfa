import type { Viewing, WatchedEntry } from '../../types/library';
import type { TitleReference } from '../../types/records';
import { formatShortDate } from '../../utils/calendarDate';
import { formatCount } from '../../utils/text';

export function formatViewingDate(
  { watchedOn, ratedOn, source }: Viewing,
  today: string,
): string {
  if (watchedOn) {
    return formatShortDate(watchedOn, today);
  }
  return source && ratedOn
    ? `Rated ${formatShortDate(ratedOn, today)}`
    : 'Date unknown';
}

export function formatStars(stars: number | null): string {
  return stars === null ? 'not rated' : formatCount(stars, 'star');
}

/** A format 1 record has no name until its title has loaded. */
export function formatReferenceName({ name }: TitleReference): string {
  return name || 'Not loaded yet';
}

/** Returns the screen-reader label of a title in the journal. */
export function describeWatchedEntry(
  { title, stars, watchedOn, viewingCount, note }: WatchedEntry,
  today: string,
): string {
  return [
    formatReferenceName(title),
    title.year,
    formatStars(stars),
    watchedOn && `watched ${formatShortDate(watchedOn, today)}`,
    viewingCount > 1 && formatCount(viewingCount, 'viewing'),
    note,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns “Gallivant (1996)”, as a file wrote it. */
export function formatQuotedName({
  name,
  year,
}: Pick<TitleReference, 'name' | 'year'>): string {
  return year ? `“${name} (${year})”` : `“${name}”`;
}
