import Papa from 'papaparse';

import type { Library, TitleCollections } from '../../types/library';
import type { RecordValue, TitleReference } from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import { formatKind } from '../../utils/formatTitle';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = [
  'List',
  'Name',
  'Year',
  'Kind',
  'Stars',
  'Watched',
  'Added',
  'Note',
  'IMDb ID',
  'Season',
  'Episode',
];

const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** Where the list separator is a semicolon, a spreadsheet may start a cell inside quotes. */
const INNER_FORMULA_PATTERN = /([;\t\r\n]["\s]*)([=@]|[+-](?=[\w(]))/g;
/** A spreadsheet would turn "9-1-1", "50/50" or "007" into another value. */
const NUMERIC_PATTERN = /^(0\d+|\d+([-/.,:%]\d*)+)$/;

/** A leading apostrophe makes a spreadsheet treat the cell as text. */
function escapeText(text: string): string {
  const escaped = text.replace(INNER_FORMULA_PATTERN, "$1'$2");
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text)
    ? `'${escaped}`
    : escaped;
}

type RowValue = Partial<RecordValue<'viewing'> & RecordValue<'progress'>> & {
  title: TitleReference;
  addedAt: number;
};

function buildRow(listName: string, { title, ...value }: RowValue) {
  return [
    escapeText(listName),
    escapeText(title.name || title.id || ''),
    title.year,
    formatKind(title.kind),
    value.stars,
    value.watchedOn,
    toCalendarDate(new Date(value.addedAt)),
    escapeText(value.note ?? ''),
    escapeText(title.imdbId ?? ''),
    value.episode?.season,
    value.episode?.number,
  ];
}

/** Writes one row for each viewing, and for each title in a list. */
export function serializeLibraryCsv(library: Library): string {
  const listEntries = <Entry>(
    select: (collections: TitleCollections) => ReadonlyMap<string, Entry>,
  ) => [...select(library).values(), ...select(library.unmatched).values()];
  const sections: [string, readonly RowValue[]][] = [
    [
      'Watched',
      listEntries(({ watched }) => watched).flatMap(({ viewings }) => viewings),
    ],
    ['Watching', listEntries(({ progress }) => progress)],
    ['Watchlist', listEntries(({ watchlist }) => watchlist)],
    ['Not interested', [...library.dismissed.values()]],
    ...library.lists.map(({ name, items }): [string, readonly RowValue[]] => [
      `List: ${name}`,
      items,
    ]),
  ];
  const data = sections.flatMap(([listName, values]) =>
    values.map(value => buildRow(listName, value)),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data });
}
