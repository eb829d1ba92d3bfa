import { useMemo } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import type { TitleCollections } from '../../types/library';

/** Returns the matched and the unmatched entries of one collection. */
export function useLibraryEntries<Entry>(
  select: (collections: TitleCollections) => ReadonlyMap<string, Entry>,
): Entry[] {
  const matched = useLibrary(select);
  const unmatched = useLibrary(library => select(library.unmatched));
  return useMemo(
    () => [...matched.values(), ...unmatched.values()],
    [matched, unmatched],
  );
}
