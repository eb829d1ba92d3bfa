import type { Title } from '../../types/catalogue';
import type { TitleReference } from '../../types/records';

export function toTitleReference({
  id,
  name,
  year,
  kind,
  imdbId,
}: Title): TitleReference {
  return { id, name, year, kind, imdbId };
}

/** Returns the title id or, for an unmatched title, a key that no title id can equal. */
export function getTitleKey({
  id,
  name,
  year,
  kind,
  imdbId,
}: TitleReference): string {
  return id ?? `?${imdbId ?? `${kind ?? ''}/${year ?? ''}/${name}`}`;
}

export function isUnmatchedKey(titleKey: string): boolean {
  return titleKey.startsWith('?');
}
