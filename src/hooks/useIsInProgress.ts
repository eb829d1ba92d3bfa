import { isInProgress } from '../domain/series/watchingList';
import type { Title } from '../types/catalogue';
import { useLibrary } from './useLibrary';

/** True while the viewer is partway through the series `title`. */
export function useIsInProgress(title: Title): boolean {
  return useLibrary(({ progress, watched }) => {
    const entry = progress.get(title.id);
    return (
      entry !== undefined && isInProgress(entry, title, watched.has(title.id))
    );
  });
}
