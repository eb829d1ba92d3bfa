import type { Title } from '../../types/catalogue';
import type { Library } from '../../types/library';
import type { LibraryChange } from '../../types/records';
import { getProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { offerUndo, type UndoEdit } from '../toast';

export interface LibraryWrite {
  /** The toast, which offers Undo. */
  message: string;
  /** With `message`, identifies a repeated tap. */
  subject: string;
  buildChanges(library: Library, timestamp: number): LibraryChange[];
  /** Cached, so that the lists can show it offline. */
  title?: Title;
}

/** Shows a toast with Undo or an error, and resolves to whether the write was saved. */
export type WriteLibrary = (write: LibraryWrite) => Promise<boolean>;

export function createLibraryWriter(session: ViewerSession): WriteLibrary {
  const { library, titleRepository, services } = session;
  // A double tap must save once, or its Undo would only undo the second tap.
  const pendingWrites = new Map<string, Promise<boolean>>();

  async function saveChanges({
    buildChanges,
    title,
  }: LibraryWrite): Promise<UndoEdit | null> {
    const undoChanges = await library.applyChanges(current =>
      buildChanges(current, services.clock.getNow().getTime()),
    );
    titleRepository
      .saveTitles(title ? [title] : [], getProfile(session).region)
      .catch(error => services.logger.logError('saveTitles', error));
    return undoChanges.length > 0
      ? () => library.applyChanges(undoChanges)
      : null;
  }

  return write => {
    const key = `${write.message}/${write.subject}`;
    const pendingWrite =
      pendingWrites.get(key) ??
      offerUndo(session, write.message, saveChanges(write)).finally(() =>
        pendingWrites.delete(key),
      );
    pendingWrites.set(key, pendingWrite);
    return pendingWrite;
  };
}
