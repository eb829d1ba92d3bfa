import {
  selectConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import { selectDigests } from '../../database/digests';
import { serializeBackup } from '../../domain/history/backup';
import { serializeLibraryCsv } from '../../domain/history/libraryCsv';
import type { Library } from '../../types/records';
import { getProfile, getToday } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { getPreferences } from './preferences';

function listTitleIds({ watched, watchlist, dismissed }: Library): string[] {
  return [...watched.keys(), ...watchlist.keys(), ...dismissed.keys()];
}

/** Works offline: an entry whose title is not cached is written without its name. */
export async function exportBackup(session: ViewerSession): Promise<void> {
  const { database, services, titleRepository } = session;
  const library = session.library.state.getState();
  const today = getToday(session);
  await titleRepository.loadTitles(listTitleIds(library));
  const summaries = await selectConversationSummaries(database);
  const conversations = await Promise.all(
    summaries.map(({ id }) => selectConversation(database, id)),
  );

  function listEntries(list: ReadonlyMap<string, object>) {
    return [...list].map(([titleId, value]) => {
      const title = titleRepository.findTitle(titleId);
      return { titleId, name: title?.name, year: title?.year, ...value };
    });
  }

  await services.documents.shareDocument({
    name: `nightreel-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup({
      exportedOn: today,
      preferences: getPreferences(session),
      watched: listEntries(library.watched),
      watchlist: listEntries(library.watchlist),
      dismissed: listEntries(library.dismissed),
      conversations,
      digests: await selectDigests(database, { endDate: today }),
    }),
  });
}

/** Rejects when names must be fetched and the server is unreachable. */
export async function exportCsv(session: ViewerSession): Promise<void> {
  const library = session.library.state.getState();
  await session.titleRepository.refreshTitles(
    listTitleIds(library),
    getProfile(session).region,
  );
  await session.services.documents.shareDocument({
    name: `nightreel-library-${getToday(session)}.csv`,
    mimeType: 'text/csv',
    text: serializeLibraryCsv(library, session.titleRepository.findTitle),
  });
}
