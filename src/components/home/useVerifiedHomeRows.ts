import { useMemo } from 'react';

import { isTitleLiked } from '../../domain/recommendations/verification';
import { useLibrary } from '../../hooks/useLibrary';
import { useVerifyTitle } from '../../hooks/useVerifyTitle';
import type { HomeRows } from '../../types/catalogue';

const FEATURED_TITLE_COUNT = 5;

/** Returns `homeRows` without the titles that fail verification, empty rows and rows about a title that is no longer liked. */
export function useVerifiedHomeRows(homeRows: HomeRows): HomeRows {
  const verifyTitle = useVerifyTitle();
  const watched = useLibrary(library => library.watched);
  return useMemo(
    () => ({
      featured: homeRows.featured
        .filter(verifyTitle)
        .slice(0, FEATURED_TITLE_COUNT),
      rows: homeRows.rows
        .filter(
          ({ seedTitle }) => !seedTitle || isTitleLiked(seedTitle.id, watched),
        )
        // An unchanged row keeps its identity, so that its rail does not re-render.
        .map(row =>
          row.items.every(verifyTitle)
            ? row
            : { ...row, items: row.items.filter(verifyTitle) },
        )
        .filter(row => row.items.length > 0),
    }),
    [homeRows, verifyTitle, watched],
  );
}
