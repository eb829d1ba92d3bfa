import type { Title, ViewerAccess } from '../../types/catalogue';
import type { Library } from '../../types/library';
import { hasPlayableOffer } from '../catalogue/offers';
import { isInProgress } from '../series/watchingList';

export interface Filmography {
  /** Those that the viewer has not seen come first. */
  playableTitles: Title[];
  otherTitles: Title[];
  /** Leaves out a series in progress. */
  seenCount: number;
  /** `null` when none is rated. */
  averageStars: number | null;
}

/** Splits a person's `titles` by the viewer's platforms, and otherwise keeps their order. */
export function buildFilmography(
  titles: readonly Title[],
  { watched, progress }: Pick<Library, 'watched' | 'progress'>,
  access: ViewerAccess,
): Filmography {
  function isSeen(title: Title): boolean {
    const entry = progress.get(title.id);
    return (
      watched.has(title.id) && !(entry && isInProgress(entry, title, true))
    );
  }

  const ratings = titles.flatMap(({ id }) => watched.get(id)?.stars ?? []);
  return {
    playableTitles: titles
      .filter(title => hasPlayableOffer(title, access))
      .sort((first, second) => Number(isSeen(first)) - Number(isSeen(second))),
    otherTitles: titles.filter(title => !hasPlayableOffer(title, access)),
    seenCount: titles.filter(isSeen).length,
    averageStars:
      ratings.length > 0
        ? ratings.reduce((sum, stars) => sum + stars) / ratings.length
        : null,
  };
}
