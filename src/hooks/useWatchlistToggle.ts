import type { Title } from '../types/catalogue';
import { useLibrary } from './useLibrary';
import { useLibraryActions } from './useLibraryActions';

interface WatchlistToggle {
  isSaved: boolean;
  toggleSaved: () => Promise<boolean>;
}

export function useWatchlistToggle(title: Title): WatchlistToggle {
  const isSaved = useLibrary(library => library.watchlist.has(title.id));
  const { addToWatchlist, removeFromWatchlist } = useLibraryActions();
  return {
    isSaved,
    toggleSaved: () =>
      isSaved ? removeFromWatchlist(title.id) : addToWatchlist(title),
  };
}
