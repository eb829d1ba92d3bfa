import type { Title } from '../types/catalogue';
import { useLibrary } from './useLibrary';
import { useRatingSheet } from './useRatingSheet';

/** Returns a function that opens the rating sheet on the latest viewing of `title`, or on a first one. */
export function useRateTitle(title: Title): () => void {
  const viewing = useLibrary(
    ({ watched }) => watched.get(title.id)?.viewings[0],
  );
  const { logViewing, openViewing } = useRatingSheet();
  return () => (viewing ? openViewing(viewing) : logViewing(title));
}
