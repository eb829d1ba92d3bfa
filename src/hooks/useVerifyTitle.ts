import { useCallback } from 'react';

import { verifyTitle } from '../domain/recommendations/verification';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import type { Title } from '../types/catalogue';
import { useLibrary } from './useLibrary';

/** Returns `verifyTitle` bound to the viewer's current platforms and lists. */
export function useVerifyTitle(
  skippedTitleIds?: readonly string[],
): (title: Title) => boolean {
  const access = useViewerAccess();
  const watched = useLibrary(library => library.watched);
  const progress = useLibrary(library => library.progress);
  const dismissed = useLibrary(library => library.dismissed);
  return useCallback(
    title =>
      verifyTitle(title, {
        access,
        watched,
        progress,
        dismissed,
        skippedTitleIds,
      }),
    [access, watched, progress, dismissed, skippedTitleIds],
  );
}
