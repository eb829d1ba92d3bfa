import {
  selectConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import { selectDigests } from '../../database/digests';
import { serializeBackup } from '../../domain/history/backup';
import { serializeLibraryCsv } from '../../domain/history/libraryCsv';
import type { Library } from '../../types/records';
import type { AppRuntime } from '../appRuntime';
import { getProfile, getToday } from '../viewer';
import { getPreferences } from './preferences';

function listTitleIds({ watched, watchlist, dismissed }: Library): string[] {
  return [...watched.keys(), ...watchlist.keys(), ...dismissed.keys()];
}

/** Works offline: an entry whose title is not cached is written without its name. */
export async function exportBackup(runtime: AppRuntime): Promise<void> {
  const { database, services, titleCache } = runtime;
  const library = runtime.library.state.getState();
  const today = getToday(runtime);
  await titleCache.loadTitles(listTitleIds(library));
  const summaries = await selectConversationSummaries(database);
  const conversations = await Promise.all(
    summaries.map(({ id }) => selectConversation(database, id)),
  );

  function listEntries(list: ReadonlyMap<string, object>) {
    return [...list].map(([titleId, value]) => {
      const title = titleCache.findTitle(titleId);
      return { titleId, name: title?.name, year: title?.year, ...value };
    });
  }

  await services.documents.shareDocument({
    name: `nightreel-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup({
      exportedOn: today,
      preferences: getPreferences(runtime),
      watched: listEntries(library.watched),
      watchlist: listEntries(library.watchlist),
      dismissed: listEntries(library.dismissed),
      conversations,
      digests: await selectDigests(database, { endDate: today }),
    }),
  });
}

/** Rejects when names must be fetched and the server is unreachable. */
export async function exportCsv(runtime: AppRuntime): Promise<void> {
  const library = runtime.library.state.getState();
  await runtime.titleCache.refreshTitles(
    listTitleIds(library),
    getProfile(runtime).region,
  );
  await runtime.services.documents.shareDocument({
    name: `nightreel-library-${getToday(runtime)}.csv`,
    mimeType: 'text/csv',
    text: serializeLibraryCsv(library, runtime.titleCache.findTitle),
  });
}
