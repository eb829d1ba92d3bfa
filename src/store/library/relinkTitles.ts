import { selectAbsentTitleIds } from '../../database/titles';
import {
  findCertainMatch,
  toTitleQuery,
} from '../../domain/history/rematching';
import {
  findRecordTitle,
  relinkRecord,
  type RecordMap,
} from '../../domain/library/records';
import { toTitleReference } from '../../domain/library/titleReference';
import type { Title } from '../../types/catalogue';
import type { LibraryRecord, TitleReference } from '../../types/records';
import { fetchMatches } from '../history/matchRows';
import { getProfile } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';

function listTitleReferences(records: RecordMap): TitleReference[] {
  return [...records.values()].flatMap(record => findRecordTitle(record) ?? []);
}

/** Fetches the titles that the phone has never had, and those that a record needs a name from. */
async function fetchMissingTitles(
  session: ViewerSession,
): Promise<Set<string>> {
  const { database, library, titleRepository } = session;
  const references = listTitleReferences(library.getRecords());
  const absentIds = await selectAbsentTitleIds(
    database,
    references.flatMap(({ id }) => id ?? []),
  );
  const unnamedIds = references.flatMap(({ id, name }) =>
    id && !name ? id : [],
  );
  await titleRepository.refreshTitles(
    [...new Set([...absentIds, ...unnamedIds])],
    getProfile(session).region,
  );
  return new Set(absentIds.filter(id => !titleRepository.findTitle(id)));
}

/**
 * Gives unnamed records their title's name, and matches again those that are
 * unmatched or whose id the catalogue lacks. Rejects when the server is unreachable.
 */
export async function relinkTitles(session: ViewerSession): Promise<void> {
  const { library, services, titleRepository } = session;
  const { region } = getProfile(session);
  const unlistedIds = await fetchMissingTitles(session);
  const queries = listTitleReferences(library.getRecords())
    .filter(({ id }) => id === null || unlistedIds.has(id))
    .flatMap(reference => toTitleQuery(reference) ?? []);
  const matches = await fetchMatches(services.catalogue, region, queries);

  const linkedTitles = new Map<string, Title>();
  function findLinkedTitle(record: LibraryRecord): Title | null | undefined {
    const reference = findRecordTitle(record);
    if (!reference?.id || unlistedIds.has(reference.id)) {
      return findCertainMatch(record, matches);
    }
    return reference.name ? null : titleRepository.findTitle(reference.id);
  }

  await library.replaceRecords(records =>
    records.map(record => {
      const title = findLinkedTitle(record);
      if (!title) {
        return record;
      }
      linkedTitles.set(title.id, title);
      return relinkRecord(record, toTitleReference(title));
    }),
  );
  await titleRepository.saveTitles([...linkedTitles.values()], region);
}
