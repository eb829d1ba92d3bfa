import { randomUUID } from 'expo-crypto';

import { getCollections } from '../../domain/library/library';
import {
  buildAlertChanges,
  buildAttachment,
  buildDeletions,
  buildNewViewingChanges,
  buildProgressChanges,
  buildTitleChanges,
  buildViewingEdit,
  buildViewingMove,
  buildViewingRemoval,
} from '../../domain/library/libraryChanges';
import { toTitleReference } from '../../domain/library/titleReference';
import type { SeriesPosition } from '../../domain/series/seriesStatus';
import type { Title } from '../../types/catalogue';
import type {
  Library,
  TitleCollections,
  Viewing,
  ViewingFields,
} from '../../types/library';
import type { LibraryChange, TitleReference } from '../../types/records';
import { getToday } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { createLibraryWriter } from './libraryWriter';

/** Each action is a `WriteLibrary`. A `titleKey` is a title id, or the key of an unmatched title. */
export interface LibraryActions {
  addToWatchlist(title: Title): Promise<boolean>;
  removeFromWatchlist(titleKey: string): Promise<boolean>;
  /** Also adds `title` to the watchlist unless it is there or has progress. */
  setAlert(title: Title, alertOn: boolean): Promise<boolean>;
  /** Logs a first viewing or a rewatch, which takes `title` off the watchlist. */
  addViewing(title: Title, fields: Partial<ViewingFields>): Promise<boolean>;
  /** `fields` holds only what the viewer changed. */
  editViewing(
    viewing: Viewing,
    fields: Partial<ViewingFields>,
  ): Promise<boolean>;
  removeViewing(viewing: Viewing): Promise<boolean>;
  /** Removes every viewing of the title. */
  removeWatchedEntry(titleKey: string): Promise<boolean>;
  /** Moves a viewing that an import matched wrongly. */
  moveViewing(viewing: Viewing, title: Title): Promise<boolean>;
  attachTitle(titleKey: string, title: Title): Promise<boolean>;
  /** Records `position.episode` as the last one watched, today. */
  setProgress(
    title: Title,
    position: SeriesPosition,
    message: string,
  ): Promise<boolean>;
  removeProgress(titleKey: string): Promise<boolean>;
  dismissTitle(title: Title): Promise<boolean>;
  restoreTitle(titleId: string): Promise<boolean>;
}

export function createLibraryActions(session: ViewerSession): LibraryActions {
  const write = createLibraryWriter(session);

  function writeTitle(
    message: string,
    title: Title,
    buildChanges: (
      library: Library,
      value: { title: TitleReference; addedAt: number },
    ) => LibraryChange[],
  ): Promise<boolean> {
    return write({
      message,
      subject: title.id,
      title,
      buildChanges: (library, addedAt) =>
        buildChanges(library, { title: toTitleReference(title), addedAt }),
    });
  }

  function removeEntry(
    message: string,
    collection: keyof TitleCollections,
    titleKey: string,
  ): Promise<boolean> {
    return write({
      message,
      subject: titleKey,
      buildChanges: library =>
        buildDeletions(
          getCollections(library, titleKey)[collection].get(titleKey),
        ),
    });
  }

  return {
    addToWatchlist: title =>
      writeTitle('Added to your watchlist', title, ({ watchlist }, value) => {
        const item = watchlist.get(title.id);
        return buildTitleChanges('watchlist', item, {
          ...value,
          alertOn: item?.alertOn ?? false,
        });
      }),
    removeFromWatchlist: titleKey =>
      removeEntry('Removed from your watchlist', 'watchlist', titleKey),
    setAlert: (title, alertOn) =>
      writeTitle(alertOn ? 'Alert on' : 'Alert off', title, (library, value) =>
        buildAlertChanges(library, { ...value, alertOn }),
      ),
    addViewing: (title, fields) =>
      writeTitle(
        session.library.state.getState().watchlist.has(title.id)
          ? 'Moved to Watched'
          : 'Saved to your journal',
        title,
        (library, value) =>
          buildNewViewingChanges(library, randomUUID(), {
            ...value,
            ...fields,
          }),
      ),
    editViewing: (viewing, fields) =>
      write({
        message: 'Saved to your journal',
        subject: viewing.id,
        buildChanges: (library, timestamp) =>
          buildViewingEdit(library, viewing, fields, timestamp),
      }),
    removeViewing: viewing =>
      write({
        message: 'Removed from your journal',
        subject: viewing.id,
        buildChanges: () => buildViewingRemoval(viewing),
      }),
    removeWatchedEntry: titleKey =>
      removeEntry('Removed from your journal', 'watched', titleKey),
    moveViewing: (viewing, title) =>
      writeTitle(`Moved to ${title.name}`, title, (library, value) =>
        buildViewingMove(library, viewing, value.title),
      ),
    attachTitle: (titleKey, title) =>
      writeTitle(`Matched to ${title.name}`, title, (library, value) =>
        buildAttachment(library, titleKey, value.title),
      ),
    setProgress: (title, { episode, seasonLengths }, message) =>
      writeTitle(message, title, (library, value) =>
        buildProgressChanges(library, {
          ...value,
          episode,
          seasonLengths,
          watchedOn: getToday(session),
        }),
      ),
    removeProgress: titleKey =>
      removeEntry('Removed from Watching', 'progress', titleKey),
    dismissTitle: title =>
      writeTitle('We won’t suggest it again', title, ({ dismissed }, value) =>
        buildTitleChanges('dismissed', dismissed.get(title.id), value),
      ),
    restoreTitle: titleId =>
      write({
        message: 'Back in your suggestions',
        subject: titleId,
        buildChanges: ({ dismissed }) => buildDeletions(dismissed.get(titleId)),
      }),
  };
}
