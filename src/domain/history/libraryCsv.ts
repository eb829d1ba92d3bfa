import Papa from 'papaparse';

import type { Title } from '../../types/catalogue';
import type { Library, WatchedEntry } from '../../types/records';
import { toCalendarDate } from '../../utils/calendarDate';
import { KIND_LABELS } from '../../utils/formatTitle';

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
];
const LIST_LABELS = {
  watched: 'Watched',
  watchlist: 'Watchlist',
  dismissed: 'Not interested',
} as const satisfies Record<keyof Library, string>;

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

export function serializeLibraryCsv(
  library: Library,
  findTitle: (titleId: string) => Title | undefined,
): string {
  function buildRow(
    list: keyof Library,
    titleId: string,
    entry: Partial<WatchedEntry> & { addedAt: number },
  ) {
    const title = findTitle(titleId);
    return [
      LIST_LABELS[list],
      escapeText(title?.name ?? titleId),
      title?.year,
      title && KIND_LABELS[title.kind],
      entry.stars,
      entry.watchedOn,
      toCalendarDate(new Date(entry.addedAt)),
      escapeText(entry.note ?? ''),
      escapeText(title?.imdbId ?? ''),
    ];
  }

  const data = (['watched', 'watchlist', 'dismissed'] as const).flatMap(list =>
    [...library[list]].map(([titleId, entry]) =>
      buildRow(list, titleId, entry),
    ),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data });
}
