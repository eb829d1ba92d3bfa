import { randomUUID } from 'expo-crypto';

import { buildDeletions } from '../../domain/library/libraryChanges';
import {
  buildListAddition,
  buildListDeletion,
  buildListItemMove,
  buildListMove,
  buildListUpdate,
  buildNewList,
  findListItem,
  getNextPosition,
} from '../../domain/library/listChanges';
import { toTitleReference } from '../../domain/library/titleReference';
import type { Title } from '../../types/catalogue';
import type { Library, TitleList } from '../../types/library';
import type { LibraryChange } from '../../types/records';
import type { ViewerSession } from '../session/viewerSession';
import { createLibraryWriter, type LibraryWrite } from './libraryWriter';

/** Each action is a `WriteLibrary`. An `index` is the one that the item has after the move. */
export interface ListActions {
  /** Appends a list, with `firstTitle` in it. */
  createList(name: string, firstTitle?: Title): Promise<boolean>;
  renameList(listId: string, name: string): Promise<boolean>;
  moveList(listId: string, index: number): Promise<boolean>;
  deleteList(listId: string): Promise<boolean>;
  addToList(listId: string, title: Title): Promise<boolean>;
  removeFromList(listId: string, titleKey: string): Promise<boolean>;
  moveListItem(
    listId: string,
    titleKey: string,
    index: number,
  ): Promise<boolean>;
}

export function createListActions(session: ViewerSession): ListActions {
  const write = createLibraryWriter(session);

  /** Writes nothing if another device has deleted the list. */
  function writeList(
    listId: string,
    { subject = '', ...details }: Partial<LibraryWrite> & { message: string },
    buildChanges: (
      list: TitleList,
      library: Library,
      timestamp: number,
    ) => LibraryChange[],
  ): Promise<boolean> {
    return write({
      ...details,
      subject: `${listId}/${subject}`,
      buildChanges(library, timestamp) {
        const list = library.lists.find(({ id }) => id === listId);
        return list ? buildChanges(list, library, timestamp) : [];
      },
    });
  }

  return {
    createList: (name, firstTitle) =>
      write({
        message: firstTitle ? `Added to ${name.trim()}` : 'List created',
        subject: name,
        title: firstTitle,
        buildChanges({ lists }, addedAt) {
          const list = {
            id: randomUUID(),
            name: name.trim(),
            addedAt,
            position: getNextPosition(lists),
            note: null,
          };
          return buildNewList(
            list,
            firstTitle ? [toTitleReference(firstTitle)] : [],
          );
        },
      }),
    renameList: (listId, name) =>
      writeList(listId, { message: 'List renamed', subject: name }, list =>
        buildListUpdate({ ...list, name: name.trim() }),
      ),
    moveList: (listId, index) =>
      writeList(
        listId,
        { message: 'List moved', subject: `${index}` },
        (list, { lists }) => buildListMove(lists, list, index),
      ),
    deleteList: listId =>
      writeList(listId, { message: 'List deleted' }, buildListDeletion),
    addToList: (listId, title) =>
      writeList(
        listId,
        { message: 'Added to your list', subject: title.id, title },
        (list, _library, addedAt) =>
          buildListAddition(list, toTitleReference(title), addedAt),
      ),
    removeFromList: (listId, titleKey) =>
      writeList(
        listId,
        { message: 'Removed from your list', subject: titleKey },
        list => buildDeletions(findListItem(list, titleKey)),
      ),
    moveListItem: (listId, titleKey, index) =>
      writeList(
        listId,
        { message: 'Title moved', subject: `${titleKey}/${index}` },
        list => buildListItemMove(list, titleKey, index),
      ),
  };
}
