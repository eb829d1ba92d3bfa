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
import { selectImportLog } from '../../database/importLog';
import { getReferencedTitleIds } from '../../domain/assistant/conversationList';
import { listRestoredChanges, type Backup } from '../../domain/history/backup';
import { getProfile, getToday, isOnboardingComplete } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import {
  commitChanges,
  reloadRestoredTables,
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
  for (const { date, picks, anniversary, story, requestKey } of absent) {
    const entry = { date, picks, anniversary, story };
    await upsertDigests(transaction, [entry], requestKey);
  }
  await updateDigestDeliveries(transaction, absent);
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

/** Adds what the phone lacks. It needs no connection, because a title's id never changes. */
export async function restoreBackup(
  session: ViewerSession,
  backup: Backup,
  { includesPreferences }: { includesPreferences: boolean },
): Promise<void> {
  const changes = listRestoredChanges(backup, session.library.state.getState());
  const isOnboarded = isOnboardingComplete(session);
  await commitChanges(session, changes, async (transaction, undoChanges) => {
    const { baseline } = await selectImportLog(transaction);
    return {
      baseline,
      lastImport: {
        source: 'backup',
        importedOn: getToday(session),
        changes,
        undoChanges,
        previousBaseline: baseline,
        restored: {
          conversations: await insertConversations(transaction, backup),
          digestDates: await insertDigests(transaction, backup),
          preferences:
            includesPreferences && isOnboarded
              ? { previous: getPreferences(session), next: backup.preferences }
              : null,
        },
      },
    };
  });
  try {
    if (includesPreferences) {
      await savePreferences(session, backup.preferences);
    }
  } catch (error) {
    await undoLastImport(session);
    throw error;
  }
  await reloadRestoredTables(session);
  // Offline, the titles are fetched when a screen needs them.
  fetchReferencedTitles(session, backup).catch(error =>
    session.services.logger.logError('fetchReferencedTitles', error),
  );
}
