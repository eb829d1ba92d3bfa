import { useOpenTitle } from '../../hooks/useOpenTitle';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import type { WatchedEntry } from '../../types/library';

/** Returns a function that opens the entry's title page or, if it is unmatched, its latest viewing. */
export function useOpenWatchedEntry(): (entry: WatchedEntry) => void {
  const openTitle = useOpenTitle();
  const { openViewing } = useRatingSheet();
  return ({ title, viewings }) =>
    title.id === null ? openViewing(viewings[0]!) : openTitle(title.id);
}
