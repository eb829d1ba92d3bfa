import {
  deleteConversation,
  selectConversation,
} from '../../database/conversations';
import type { SqlExecutor } from '../../database/database';
import { deleteDigests } from '../../database/digests';
import {
  deleteLastImport,
  selectLastImport,
  upsertLastImport,
} from '../../database/importLog';
import {
  buildImportPlan,
  type ImportPlan,
  type ImportPlanInput,
} from '../../domain/history/importPlan';
import {
  buildUndoChanges,
  countTitles,
  listWrites,
  revertRecords,
  type LastImport,
} from '../../domain/history/lastImport';
import type { LibraryRecord } from '../../types/records';
import { getProfile, getToday } from '../profile/viewer';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import { findActiveCloudId } from '../sync/syncSettings';
import { hasPreferences, savePreferences } from './preferences';

/** What the review has established about a file. */
export type ReviewedImport = Pick<
  ImportPlanInput,
  'history' | 'groups' | 'choices'
>;

export function planImport(
  session: ViewerSession,
  review: ReviewedImport,
): ImportPlan {
  return buildImportPlan({
    ...review,
    library: session.library.state.getState(),
    records: session.library.getRecords(),
    timestamp: session.services.clock.getNow().getTime(),
  });
}

/** Call it while `updated` is being stored, when the library still has the previous records. */
export function buildLastImport(
  session: ViewerSession,
  source: LastImport['source'],
  updated: readonly LibraryRecord[],
): LastImport {
  return {
    source,
    importedOn: getToday(session),
    titleCount: countTitles(updated),
    cloudId: findActiveCloudId(session.settings),
    writes: listWrites(updated, session.library.getRecords()),
  };
}

/** An undo after connecting would delete other devices' copies, so a change of cloud ends it. */
export async function loadUndoableImport(
  session: ViewerSession,
): Promise<LastImport | null> {
  const lastImport = await selectLastImport(session.database);
  return lastImport?.cloudId === findActiveCloudId(session.settings)
    ? lastImport
    : null;
}

export async function reloadImportedTables({
  queryClient,
}: ViewerSession): Promise<void> {
  await invalidateSource(queryClient, 'importLog');
  await invalidateSource(queryClient, 'conversations');
  await invalidateSource(queryClient, 'digests');
}

/** Resolves to the number of titles that changed. Without a change, the earlier import keeps its undo. */
export async function applyImport(
  session: ViewerSession,
  review: ReviewedImport,
): Promise<number> {
  const { groups, changes } = planImport(session, review);
  await session.library.applyChanges(changes, async (transaction, updated) => {
    if (updated.length > 0) {
      await upsertLastImport(
        transaction,
        buildLastImport(session, review.history.source, updated),
      );
    }
  });
  await invalidateSource(session.queryClient, 'importLog');
  // This is the largest write, and only a cache: if it fails, the lists fetch their titles.
  session.titleRepository
    .saveTitles(
      groups.flatMap(({ title }) => title ?? []),
      getProfile(session).region,
    )
    .catch(error => session.services.logger.logError('saveTitles', error));
  return countTitles(groups.flatMap(({ visibleChanges }) => visibleChanges));
}

/** Keeps the entries, chats and preferences that the viewer has changed since. */
export async function undoLastImport(session: ViewerSession): Promise<void> {
  const lastImport = await loadUndoableImport(session);
  if (!lastImport) {
    return;
  }
  const { library } = session;
  const { restored, cloudId } = lastImport;

  async function deleteRestoredRows(transaction: SqlExecutor): Promise<void> {
    for (const { id, messageCount } of restored?.conversations ?? []) {
      const conversation = await selectConversation(transaction, id);
      if (conversation?.messages.length === messageCount) {
        await deleteConversation(transaction, id);
      }
    }
    await deleteDigests(transaction, restored?.digestDates ?? []);
    await deleteLastImport(transaction);
  }

  if (
    restored?.preferences &&
    hasPreferences(session, restored.preferences.next)
  ) {
    await savePreferences(session, restored.preferences.previous);
  }
  await (cloudId === null
    ? library.replaceRecords(
        () => revertRecords(lastImport, library.getRecords()),
        deleteRestoredRows,
      )
    : library.applyChanges(
        () => buildUndoChanges(lastImport, library.getRecords()),
        deleteRestoredRows,
      ));
  await reloadImportedTables(session);
}
