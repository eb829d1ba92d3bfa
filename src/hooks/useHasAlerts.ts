import { useLibrary } from './useLibrary';

/** True when any watchlist title has `alertOn` set. */
export function useHasAlerts(): boolean {
  return useLibrary(({ watchlist }) =>
    [...watchlist.values()].some(item => item.alertOn),
  );
}
