import type { Title } from '../../types/catalogue';

/** Returns the feed's `trailerUrl`, else a video search for the title's name and year. */
export function getTrailerUrl({ trailerUrl, name, year }: Title): string {
  const query = encodeURIComponent(`${name} ${year} trailer`);
  return trailerUrl ?? `https://www.youtube.com/results?search_query=${query}`;
}
