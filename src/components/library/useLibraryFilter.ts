import { useCallback, useState } from 'react';

import type { LibraryFilter } from '../../domain/library/libraryItems';
import { useAndroidBack } from '../../hooks/useAndroidBack';

interface FilterState extends LibraryFilter {
  isSearchOpen: boolean;
}

export interface LibraryFilterControl extends FilterState {
  updateFilter: (fields: Partial<FilterState>) => void;
  clearFilter: () => void;
}

const EMPTY_FILTER: FilterState = {
  text: '',
  isPlayableOnly: false,
  isSearchOpen: false,
};

export function useLibraryFilter(): LibraryFilterControl {
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const updateFilter = useCallback(
    (fields: Partial<FilterState>) =>
      setFilter(current => ({ ...current, ...fields })),
    [],
  );

  useAndroidBack(filter.isSearchOpen, () =>
    updateFilter({ text: '', isSearchOpen: false }),
  );

  return {
    ...filter,
    updateFilter,
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
