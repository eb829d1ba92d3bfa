import { queryOptions } from '@tanstack/react-query';

import {
  deleteConversation,
  selectConversation,
} from '../../database/conversations';
import type { SqlExecutor } from '../../database/database';
import { deleteDigests } from '../../database/digests';
import {
  deleteImportLog,
  selectImportLog,
  upsertImportLog,
} from '../../database/importLog';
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
import { ignoreFailure } from '../../utils/ignoreFailure';
import type { AppRuntime } from '../appRuntime';
import { reloadConversations } from '../ask/conversationQueries';
import { digestKeys } from '../notifications/digestKeys';
import { getProfile, getToday } from '../viewer';
import { hasPreferences, savePreferences } from './preferences';

export function getImportLogQuery({ database }: AppRuntime) {
  return queryOptions({
    queryKey: ['import-log'],
    queryFn: () => selectImportLog(database),
    structuralSharing: false,
  });
}

/**
 * Applies `changes`, then stores the log that `writeTables` returns in one
 * transaction with its other writes. If that fails, `changes` are undone.
 */
export async function commitChanges(
  runtime: AppRuntime,
  changes: readonly LibraryChange[],
  writeTables: (
    transaction: SqlExecutor,
    undoChanges: LibraryChange[],
  ) => Promise<ImportLog>,
): Promise<void> {
  const { database, library, queryClient } = runtime;
  const undoChanges = await library.applyChanges(changes);
  try {
    const log = await database.runTransaction(async transaction => {
      const nextLog = await writeTables(transaction, undoChanges);
      await upsertImportLog(transaction, nextLog);
      return nextLog;
    });
    queryClient.setQueryData(getImportLogQuery(runtime).queryKey, log);
  } catch (error) {
    await library.applyChanges(undoChanges);
    throw error;
  }
}

export async function reloadRestoredTables(runtime: AppRuntime): Promise<void> {
  await reloadConversations(runtime);
  await runtime.queryClient.invalidateQueries({ queryKey: digestKeys.all });
}

/** A plan without changes keeps the earlier import's undo. */
export async function applyImportPlan(
  runtime: AppRuntime,
  source: HistorySource,
  plan: ImportPlan,
): Promise<void> {
  const { matched, changes } = plan;
  await commitChanges(runtime, changes, async (transaction, undoChanges) => {
    const log = await selectImportLog(transaction);
    const lastImport: LastImport = {
      source,
      importedOn: getToday(runtime),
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
  void ignoreFailure(
    runtime.titleCache.saveTitles(titles, getProfile(runtime).region),
  );
}

/** Keeps the entries, chats and preferences that the viewer has changed since. */
export async function undoLastImport(runtime: AppRuntime): Promise<void> {
  const { lastImport } = await selectImportLog(runtime.database);
  if (!lastImport) {
    return;
  }
  const { previousBaseline, restored } = lastImport;
  if (
    restored?.preferences &&
    hasPreferences(runtime, restored.preferences.next)
  ) {
    await savePreferences(runtime, restored.preferences.previous);
  }
  const changes = listUndoChanges(lastImport, runtime.library.state.getState());
  await commitChanges(runtime, changes, async transaction => {
    for (const { id, messageCount } of restored?.conversations ?? []) {
      const conversation = await selectConversation(transaction, id);
      if (conversation?.messages.length === messageCount) {
        await deleteConversation(transaction, id);
      }
    }
    await deleteDigests(transaction, restored?.digestDates ?? []);
    return { baseline: previousBaseline, lastImport: null };
  });
  await reloadRestoredTables(runtime);
}

export async function eraseImportLog(runtime: AppRuntime): Promise<void> {
  await deleteImportLog(runtime.database);
  await runtime.queryClient.invalidateQueries({
    queryKey: getImportLogQuery(runtime).queryKey,
  });
}

export function clearUnmatchedRows(runtime: AppRuntime): Promise<void> {
  return commitChanges(runtime, [], async transaction => {
    const log = await selectImportLog(transaction);
    return { ...log, baseline: { ...log.baseline, unmatchedQueries: {} } };
  });
}
