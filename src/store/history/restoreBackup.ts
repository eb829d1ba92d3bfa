import {
  insertConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import type { SqlExecutor } from '../../database/database';
import {
  selectDigests,
  updateDigestDeliveries,
  upsertDigests,
} from '../../database/digests';
import { upsertLastImport } from '../../database/importLog';
import { getReferencedTitleIds } from '../../domain/assistant/conversationList';
import type { Backup } from '../../domain/history/backup';
import { getRecordKey, mergeRecord } from '../../domain/library/records';
import { mergeRecords } from '../../domain/sync/merge';
import type { LibraryRecord } from '../../types/records';
import { getProfile, isOnboardingComplete } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import {
  buildLastImport,
  reloadImportedTables,
  undoLastImport,
} from './importWrites';
import { getPreferences, savePreferences } from './preferences';

/** Returns the conversations that were absent. */
async function insertConversations(
  transaction: SqlExecutor,
  { conversations }: Backup,
): Promise<{ id: string; messageCount: number }[]> {
  const summaries = await selectConversationSummaries(transaction);
  const storedIds = new Set(summaries.map(({ id }) => id));
  const absent = conversations.filter(({ id }) => !storedIds.has(id));
  for (const conversation of absent) {
    await insertConversation(transaction, conversation);
  }
  return absent.map(({ id, messages }) => ({
    id,
    messageCount: messages.length,
  }));
}

/** Returns the dates of the digests that were absent. */
async function insertDigests(
  transaction: SqlExecutor,
  { digests }: Backup,
): Promise<string[]> {
  const stored = await selectDigests(transaction);
  const storedDates = new Set(stored.map(({ date }) => date));
  const absent = digests.filter(({ date }) => !storedDates.has(date));
  for (const { requestKey, delivery, ...entry } of absent) {
    await upsertDigests(transaction, [entry], requestKey);
    await updateDigestDeliveries(transaction, [{ date: entry.date, delivery }]);
  }
  return absent.map(({ date }) => date);
}

/** The lists of chats and digests show posters only from the cache. */
async function fetchReferencedTitles(
  session: ViewerSession,
  { conversations, digests }: Backup,
): Promise<void> {
  const titleIds = [
    ...conversations.flatMap(getReferencedTitleIds),
    ...digests.flatMap(({ anniversary }) => anniversary?.titleId ?? []),
  ];
  await session.titleRepository.refreshTitles(
    titleIds,
    getProfile(session).region,
  );
}

/** Returns the records of `backup` that are newer than the phone's, tombstones included. */
export function listRestoredRecords(
  { library }: ViewerSession,
  backup: Backup,
): LibraryRecord[] {
  return backup.records.filter(record => {
    const current = library.getRecords().get(getRecordKey(record));
    return mergeRecord(current, record) !== current;
  });
}

/** Merges `backup` as a sync would, so that later edits and deletions win. It needs no connection. */
export async function restoreBackup(
  session: ViewerSession,
  backup: Backup,
  { includesPreferences }: { includesPreferences: boolean },
): Promise<void> {
  const preferences =
    includesPreferences && isOnboardingComplete(session)
      ? { previous: getPreferences(session), next: backup.preferences }
      : null;
  await session.library.replaceRecords(
    records => mergeRecords([records, backup.records]),
    async (transaction, updated) =>
      upsertLastImport(transaction, {
        ...buildLastImport(session, 'backup', updated),
        restored: {
          conversations: await insertConversations(transaction, backup),
          digestDates: await insertDigests(transaction, backup),
          preferences,
        },
      }),
  );
  try {
    if (includesPreferences) {
      await savePreferences(session, backup.preferences);
    }
  } catch (error) {
    await undoLastImport(session);
    throw error;
  }
  await reloadImportedTables(session);
  // Offline, the titles are fetched when a screen needs them.
  fetchReferencedTitles(session, backup).catch(error =>
    session.services.logger.logError('fetchReferencedTitles', error),
  );
}
