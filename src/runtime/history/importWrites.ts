import { queryOptions } from '@tanstack/react-query';

import { deleteConversation } from '../../database/conversations';
import type { SqlExecutor } from '../../database/database';
import { deleteDigests } from '../../database/digests';
import { selectImportLog, upsertImportLog } from '../../database/importLog';
import {
  listUndoChanges,
  type ImportLog,
  type LastImport,
} from '../../domain/history/importLog';
import type { ImportPlan } from '../../domain/history/importPlan';
import type { HistorySource } from '../../types/history';
import type { LibraryChange } from '../../types/records';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { AppRuntime } from '../appRuntime';
import { reloadConversations } from '../ask/conversationQueries';
import { digestKeys } from '../notifications/digestKeys';
import { getProfile, getToday } from '../viewer';
import { savePreferences } from './preferences';

/** Keeps each write's serialisation within a frame or two. */
const TITLE_WRITE_BATCH_SIZE = 500;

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
  { matched, changes, baseline }: ImportPlan,
): Promise<void> {
  const { region } = getProfile(runtime);
  const titles = matched.map(({ title }) => title);
  for (const batch of splitIntoBatches(titles, TITLE_WRITE_BATCH_SIZE)) {
    await runtime.titleCache.saveTitles(batch, region);
  }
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
      baseline,
      lastImport: changes.length > 0 ? lastImport : log.lastImport,
    };
  });
}

export async function undoLastImport(runtime: AppRuntime): Promise<void> {
  const { lastImport } = await selectImportLog(runtime.database);
  if (!lastImport) {
    return;
  }
  const { previousBaseline, restored } = lastImport;
  if (restored?.previousPreferences) {
    await savePreferences(runtime, restored.previousPreferences);
  }
  const changes = listUndoChanges(lastImport, runtime.library.state.getState());
  await commitChanges(runtime, changes, async transaction => {
    for (const id of restored?.conversationIds ?? []) {
      await deleteConversation(transaction, id);
    }
    await deleteDigests(transaction, restored?.digestDates ?? []);
    return { baseline: previousBaseline, lastImport: null };
  });
  await reloadRestoredTables(runtime);
}

export function clearUnmatchedRows(runtime: AppRuntime): Promise<void> {
  return commitChanges(runtime, [], async transaction => {
    const log = await selectImportLog(transaction);
    return { ...log, baseline: { ...log.baseline, unmatchedQueries: {} } };
  });
}
