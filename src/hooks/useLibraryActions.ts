import { useMemo } from 'react';

import { buildWatchedChanges, type WatchedFields } from '../domain/library';
import { getProfile } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
import type { ViewerSession } from '../store/session/viewerSession';
import { reportSaveFailure, showToast } from '../store/toast';
import type { Title } from '../types/catalogue';
import type { LibraryChange } from '../types/records';

/** Each action shows a toast with Undo or an error, and resolves to whether it was saved. */
interface LibraryActions {
  addToWatchlist(title: Title): Promise<boolean>;
  removeFromWatchlist(titleId: string): Promise<boolean>;
  /** Also adds `title` to the watchlist if it is absent. */
  setAlert(title: Title, alertOn: boolean): Promise<boolean>;
  saveWatchedEntry(title: Title, fields: WatchedFields): Promise<boolean>;
  removeWatchedEntry(titleId: string): Promise<boolean>;
  dismissTitle(title: Title): Promise<boolean>;
  restoreTitle(titleId: string): Promise<boolean>;
}

function createLibraryActions(session: ViewerSession): LibraryActions {
  const { library, titleRepository, services } = session;
  // A double tap must save once, or its Undo would only undo the second tap.
  const pendingSaves = new Map<string, Promise<boolean>>();

  function getTimestamp(): number {
    return services.clock.getNow().getTime();
  }

  function saveChanges(
    message: string,
    changes: LibraryChange[],
    titles: Title[] = [],
  ): Promise<boolean> {
    async function writeChanges(): Promise<void> {
      await titleRepository.saveTitles(titles, getProfile(session).region);
      const undoChanges = await library.applyChanges(changes);
      showToast({
        message,
        action: {
          label: 'Undo',
          onPress: () =>
            reportSaveFailure(session, library.applyChanges(undoChanges)),
        },
      });
    }
    const key = `${message}/${changes[0]?.titleId}`;
    const save =
      pendingSaves.get(key) ??
      reportSaveFailure(session, writeChanges()).finally(() =>
        pendingSaves.delete(key),
      );
    pendingSaves.set(key, save);
    return save;
  }

  function saveWatchlistItem(
    message: string,
    title: Title,
    alertOn?: boolean,
  ): Promise<boolean> {
    const item = library.state.getState().watchlist.get(title.id);
    const value = {
      addedAt: item?.addedAt ?? getTimestamp(),
      alertOn: alertOn ?? item?.alertOn ?? false,
    };
    return saveChanges(
      message,
      [{ list: 'watchlist', titleId: title.id, value }],
      [title],
    );
  }

  function removeRecord(
    message: string,
    list: LibraryChange['list'],
    titleId: string,
  ): Promise<boolean> {
    return library.state.getState()[list].has(titleId)
      ? saveChanges(message, [{ list, titleId, value: null }])
      : Promise.resolve(true);
  }

  return {
    addToWatchlist: title =>
      saveWatchlistItem('Added to your watchlist', title),
    removeFromWatchlist: titleId =>
      removeRecord('Removed from your watchlist', 'watchlist', titleId),
    setAlert: (title, alertOn) =>
      saveWatchlistItem(alertOn ? 'Alert on' : 'Alert off', title, alertOn),
    saveWatchedEntry(title, fields) {
      const lists = library.state.getState();
      return saveChanges(
        lists.watchlist.has(title.id)
          ? 'Moved to Watched'
          : 'Saved to your journal',
        buildWatchedChanges(lists, title.id, fields, getTimestamp()),
        [title],
      );
    },
    removeWatchedEntry: titleId =>
      removeRecord('Removed from your journal', 'watched', titleId),
    dismissTitle(title) {
      const value = { addedAt: getTimestamp() };
      return saveChanges(
        'We won’t suggest it again',
        [{ list: 'dismissed', titleId: title.id, value }],
        [title],
      );
    },
    restoreTitle: titleId =>
      removeRecord('Back in your suggestions', 'dismissed', titleId),
  };
}

export function useLibraryActions(): LibraryActions {
  const session = useSession();
  return useMemo(() => createLibraryActions(session), [session]);
}
