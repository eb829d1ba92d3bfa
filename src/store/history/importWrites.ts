import {
  deleteConversation,
  selectConversation,
} from '../../database/conversations';
import type { SqlExecutor } from '../../database/database';
import { deleteDigests } from '../../database/digests';
import { selectImportLog, upsertImportLog } from '../../database/importLog';
import {
  listUndoChanges,
  type ImportLog,
  type LastImport,
} from '../../domain/history/importLog';
import {
  updateBaseline,
  type ImportPlan,
} from '../../domain/history/importPlan';
import type { HistorySource } from '../../types/history';
import type { LibraryChange } from '../../types/records';
import { getProfile, getToday } from '../profile/viewer';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import { hasPreferences, savePreferences } from './preferences';

/**
 * Applies `changes`, then stores the log that `writeTables` returns in one
 * transaction with its other writes. If that fails, `changes` are undone.
 */
export async function commitChanges(
  session: ViewerSession,
  changes: readonly LibraryChange[],
  writeTables: (
    transaction: SqlExecutor,
    undoChanges: LibraryChange[],
  ) => Promise<ImportLog>,
): Promise<void> {
  const { database, library, queryClient } = session;
  const undoChanges = await library.applyChanges(changes);
  try {
    await database.runTransaction(async transaction =>
      upsertImportLog(transaction, await writeTables(transaction, undoChanges)),
    );
  } catch (error) {
    await library.applyChanges(undoChanges);
    throw error;
  }
  await invalidateSource(queryClient, 'importLog');
}

export async function reloadRestoredTables(
  session: ViewerSession,
): Promise<void> {
  await invalidateSource(session.queryClient, 'conversations');
  await invalidateSource(session.queryClient, 'digests');
}

/** A plan without changes keeps the earlier import's undo. */
export async function applyImportPlan(
  session: ViewerSession,
  source: HistorySource,
  plan: ImportPlan,
): Promise<void> {
  const { matched, changes } = plan;
  await commitChanges(session, changes, async (transaction, undoChanges) => {
    const log = await selectImportLog(transaction);
    const lastImport: LastImport = {
      source,
      importedOn: getToday(session),
      changes,
      undoChanges,
      previousBaseline: log.baseline,
    };
    return {
      baseline: updateBaseline(log.baseline, plan),
      lastImport: changes.length > 0 ? lastImport : log.lastImport,
    };
  });
  // This is the largest write, and only a cache: if it fails, the lists fetch their titles.
  const titles = matched.map(({ title }) => title);
  session.titleRepository
    .saveTitles(titles, getProfile(session).region)
    .catch(error => session.services.logger.logError('saveTitles', error));
}

/** Keeps the entries, chats and preferences that the viewer has changed since. */
export async function undoLastImport(session: ViewerSession): Promise<void> {
  const { lastImport } = await selectImportLog(session.database);
  if (!lastImport) {
    return;
  }
  const { previousBaseline, restored } = lastImport;
  if (
    restored?.preferences &&
    hasPreferences(session, restored.preferences.next)
  ) {
    await savePreferences(session, restored.preferences.previous);
  }
  const changes = listUndoChanges(lastImport, session.library.state.getState());
  await commitChanges(session, changes, async transaction => {
    for (const { id, messageCount } of restored?.conversations ?? []) {
      const conversation = await selectConversation(transaction, id);
      if (conversation?.messages.length === messageCount) {
        await deleteConversation(transaction, id);
      }
    }
    await deleteDigests(transaction, restored?.digestDates ?? []);
    return { baseline: previousBaseline, lastImport: null };
  });
  await reloadRestoredTables(session);
}

export function clearUnmatchedRows(session: ViewerSession): Promise<void> {
  return commitChanges(session, [], async transaction => {
    const log = await selectImportLog(transaction);
    return { ...log, baseline: { ...log.baseline, unmatchedQueries: {} } };
  });
}
