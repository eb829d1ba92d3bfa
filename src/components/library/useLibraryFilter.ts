import { useState } from 'react';

import type { LibraryFilter } from '../../domain/libraryItems';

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
  return {
    ...filter,
    updateFilter: fields => setFilter(current => ({ ...current, ...fields })),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
