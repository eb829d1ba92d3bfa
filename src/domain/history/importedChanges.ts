import type { Title } from '../../types/catalogue';
import type { HistoryRow, HistorySource } from '../../types/history';
import {
  MAX_NOTE_LENGTH,
  type LibraryChange,
  type TitleReference,
} from '../../types/records';
import { countDaysBetween } from '../../utils/calendarDate';
import { groupBy } from '../../utils/groupBy';
import { isEpisodic } from '../catalogue/titleLength';
import { getListItemId } from '../library/listChanges';
import { getTitleKey } from '../library/titleReference';
import { BLANK_VIEWING } from '../library/viewings';
import { computeProgress } from './importedProgress';
import { getQueryKey, type RowGroup } from './rowGroups';

/** Netflix logs each sitting, and a film may take several evenings. */
const MAX_SITTING_GAP_DAYS = 7;

export interface GroupContext {
  source: HistorySource;
  group: RowGroup;
  title: Title | null;
  reference: TitleReference;
  addedAt: number;
  /** The index of each row in the file, which orders a list. */
  rowIndexes: ReadonlyMap<HistoryRow, number>;
}

export function getRowReference({ query, rows }: RowGroup): TitleReference {
  const kind = query.kind === 'film' ? 'movie' : (query.kind ?? null);
  return {
    id: null,
    name: query.name || rows[0]!.text,
    year: query.year ?? null,
    kind: rows[0]!.isEpisodeRating ? 'episode' : kind,
    imdbId: query.imdbId ?? null,
  };
}

export function getImportedListId(source: HistorySource, name: string): string {
  return `${source}/${name}`;
}

function joinSittings(rows: readonly HistoryRow[]): HistoryRow[] {
  const sortedRows = [...rows].sort((first, second) =>
    (first.watchedOn ?? '') < (second.watchedOn ?? '') ? -1 : 1,
  );
  return sortedRows.filter(({ watchedOn }, index) => {
    const previousDate = sortedRows[index - 1]?.watchedOn;
    return (
      !watchedOn ||
      !previousDate ||
      countDaysBetween(previousDate, watchedOn) > MAX_SITTING_GAP_DAYS
    );
  });
}

/** Depends only on the row, so that every import of it, on any device, gives one record. */
function getViewingId(source: HistorySource, row: HistoryRow): string {
  const rowKey = getQueryKey(row.lookups[0]!.query);
  return [source, rowKey, row.watchedOn ?? '', row.entryId].join('/');
}

/** A diary row and its review, or a watched row and its rating, share an id. */
function buildViewings(
  rows: readonly HistoryRow[],
  { source, reference, addedAt }: GroupContext,
): LibraryChange[] {
  const viewingRows = source === 'netflix' ? joinSittings(rows) : rows;
  return [...groupBy(viewingRows, row => getViewingId(source, row))].map(
    ([id, sameRows]) => {
      const ratedRow = sameRows.find(({ stars }) => stars !== null);
      const notes = sameRows.flatMap(({ note }) => note ?? []);
      const distinctNotes = [...new Set(notes)].filter(
        note => !notes.some(other => other !== note && other.includes(note)),
      );
      return {
        type: 'viewing',
        id,
        value: {
          title: reference,
          addedAt,
          ...BLANK_VIEWING,
          watchedOn: sameRows[0]!.watchedOn,
          stars: ratedRow?.stars ?? null,
          ratedOn: ratedRow?.ratedOn ?? null,
          note: distinctNotes.join('\n\n').slice(0, MAX_NOTE_LENGTH) || null,
          platformId: source === 'netflix' ? 'netflix' : null,
          source,
        },
      };
    },
  );
}

/** A series whose last season is there counts as watched, and any other as in progress. */
function buildSeriesChanges(
  rows: readonly HistoryRow[],
  context: GroupContext,
): LibraryChange[] {
  const { source, group, title, reference, addedAt } = context;
  const { isComplete, watchedOn, ...position } = computeProgress(rows, title);
  const progress: LibraryChange = {
    type: 'progress',
    id: getTitleKey(reference),
    value: {
      title: reference,
      addedAt,
      ...position,
      watchedOn,
      alertOn: false,
    },
  };
  const viewings = buildViewings([{ ...rows[0]!, watchedOn }], context).map(
    viewing => ({ ...viewing, id: `${source}/${group.key}/complete` }),
  );
  return isComplete ? [progress, ...viewings] : [progress];
}

/** Returns the records that the rows of one group stand for, whatever the library holds. */
export function buildGroupChanges(context: GroupContext): LibraryChange[] {
  const { source, group, title, reference, addedAt, rowIndexes } = context;
  const titleKey = getTitleKey(reference);
  const isSeries = title ? isEpisodic(title) : group.query.kind === 'series';
  const watchedRows = group.rows.filter(({ target }) => target === 'watched');
  const episodeRows = watchedRows.filter(({ episode }) => isSeries && episode);
  const listChanges = group.rows.flatMap((row): LibraryChange[] => {
    const { target, note } = row;
    if (target === 'watched') {
      return [];
    }
    if (target === 'watchlist') {
      const value = { title: reference, addedAt, alertOn: false };
      return [{ type: 'watchlist', id: titleKey, value }];
    }
    const listId = getImportedListId(source, target.name);
    const position = rowIndexes.get(row)!;
    const value = { title: reference, addedAt, listId, position, note };
    return [{ type: 'listItem', id: getListItemId(listId, titleKey), value }];
  });
  return [
    ...buildViewings(
      watchedRows.filter(({ episode }) => !(isSeries && episode)),
      context,
    ),
    ...(episodeRows.length > 0 ? buildSeriesChanges(episodeRows, context) : []),
    ...listChanges,
  ];
}
