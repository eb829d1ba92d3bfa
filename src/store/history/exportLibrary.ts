import {
  selectConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import { selectDigests } from '../../database/digests';
import { serializeBackup } from '../../domain/history/backup';
import { serializeLibraryCsv } from '../../domain/history/libraryCsv';
import { getToday } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { getPreferences } from './preferences';

export async function exportBackup(session: ViewerSession): Promise<void> {
  const { database, library, services } = session;
  const today = getToday(session);
  const summaries = await selectConversationSummaries(database);
  const conversations = await Promise.all(
    summaries.map(({ id }) => selectConversation(database, id)),
  );
  await services.documents.shareDocument({
    name: `nightreel-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup({
      exportedOn: today,
      preferences: getPreferences(session),
      records: [...library.getRecords().values()],
      conversations,
      digests: await selectDigests(database, { endDate: today }),
    }),
  });
}

export function exportCsv(session: ViewerSession): Promise<void> {
  return session.services.documents.shareDocument({
    name: `nightreel-library-${getToday(session)}.csv`,
    mimeType: 'text/csv',
    text: serializeLibraryCsv(session.library.state.getState()),
  });
}
