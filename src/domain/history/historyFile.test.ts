import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { TEST_TODAY } from '../../../test/builders';
import {
  buildZip,
  DIARY_CSV,
  IMDB_RATINGS_CSV,
  IMDB_WATCHLIST_CSV,
  LETTERBOXD_FILES,
  NETFLIX_ACTIVITY_CSV,
  NETFLIX_CSV,
  RATINGS_CSV,
  TRAKT_FILES,
  TV_TIME_FILES,
  UNMATCHED_REVIEW_CSV,
  WATCHED_CSV,
} from '../../../test/history/historyFiles';
import { toCalendarDate } from '../../utils/calendarDate';
import {
  interpretRows,
  readHistoryFile,
  type FileAnswers,
} from './historyFile';
import { HistoryFileError } from './historyFileError';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './limits';

type Content = string | Uint8Array;

function interpretFile(
  content: Content,
  name = 'export.csv',
  answers: FileAnswers = {},
) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const file = readHistoryFile({ name, bytes });
  if (file.kind !== 'rows') {
    throw new Error('Expected rows, got a backup');
  }
  return interpretRows(file, answers, TEST_TODAY);
}

function readHistory(...parameters: Parameters<typeof interpretFile>) {
  const result = interpretFile(...parameters);
  if (result.kind !== 'history') {
    throw new Error(`Expected a history, got a ${result.kind}`);
  }
  return result.history;
}

function buildNetflixCsv(dates: string[]): string {
  return ['Title,Date', ...dates.map(date => `Alien,"${date}"`)].join('\n');
}

describe('formats', () => {
  test.each([
    [RATINGS_CSV, 'letterboxd'],
    [DIARY_CSV, 'letterboxd'],
    [IMDB_RATINGS_CSV, 'imdb'],
    [IMDB_WATCHLIST_CSV, 'imdb'],
    [NETFLIX_CSV, 'netflix'],
    [TRAKT_FILES['watched-history-1.json'], 'trakt'],
    [TV_TIME_FILES['tracking-prod-records.csv'], 'tv-time'],
  ])('recognises file %# from its header', (content, source) => {
    expect(readHistory(content).source).toBe(source);
  });

  test('reads an older IMDb file without Original Title', () => {
    const { rows } = readHistory(
      'Const,Your Rating,Date Rated,Title,URL,Title Type,Year\ntt0078748,8,2018-01-01,Alien,,movie,1979',
    );

    expect(rows[0]!.lookups[0]!.query).toEqual({
      name: 'Alien',
      year: 1979,
      imdbId: 'tt0078748',
      kind: 'film',
    });
  });

  test.each([
    ['watched.csv', 'watched'],
    ['Watchlist (1).csv', 'watchlist'],
  ])('takes the list of %s from its name', (name, list) => {
    expect(readHistory(WATCHED_CSV, name).rows[0]!.target).toBe(list);
  });

  test('asks which list a renamed file is', () => {
    expect(interpretFile(WATCHED_CSV, 'films.csv').kind).toBe('list-question');
  });

  test('asks which profile of a Netflix account is the viewer’s', () => {
    expect(interpretFile(NETFLIX_ACTIVITY_CSV)).toEqual({
      kind: 'profile-question',
      profiles: ['Maya', 'Kids'],
    });
  });

  test('finds ViewingActivity.csv in Netflix’s ZIP, and skips what is not a viewing', () => {
    const archive = buildZip({
      'CONTENT_INTERACTION/Ratings.csv': 'Profile Name,Title Name\nMaya,Jaws',
      'CONTENT_INTERACTION/ViewingActivity.csv': NETFLIX_ACTIVITY_CSV,
    });

    const { skippedRows } = readHistory(archive, 'netflix.zip', {
      profile: 'Maya',
    });

    expect(skippedRows.map(({ reason }) => reason)).toEqual([
      'trailer',
      'short-view',
      'other-profile',
    ]);
  });

  test('reads a ZIP that was zipped again inside a directory', () => {
    const archive = buildZip({
      'export/watched.csv': WATCHED_CSV,
      '__MACOSX/export/watched.csv': '\0',
    });

    expect(readHistory(archive).rows).toHaveLength(4);
  });
});

describe('values', () => {
  test.each([RATINGS_CSV, IMDB_RATINGS_CSV])(
    'takes no viewing date from the date of a rating in file %#',
    content => {
      expect(readHistory(content).rows[0]!.watchedOn).toBeNull();
    },
  );

  test('keeps half stars, and reads a blank or "n/a" as unrated', () => {
    const { rows } = readHistory(
      `${RATINGS_CSV}2024-01-01,Jaws,1975,,\n2024-01-01,Heat,1995,,n/a`,
    );

    expect(rows.map(row => row.stars)).toEqual([3.5, 0.5, null, null]);
    expect(rows.flatMap(row => row.unreadValues)).toEqual([]);
  });

  test('halves an IMDb rating', () => {
    expect(readHistory(IMDB_RATINGS_CSV).rows[0]!.stars).toBe(3.5);
  });

  test.each([
    ['Jaws,1975,,7,,,', '7'],
    ['Jaws,soon,,3,,,', 'soon'],
    ['Jaws,1975,,3,,,2023-02-30', '2023-02-30'],
    ['Jaws,1975,,3,,,2030-01-01', '2030-01-01'],
  ])('keeps the row %s and names the value %s', (row, value) => {
    const { rows } = readHistory(`${DIARY_CSV}2024-01-01,${row}`);

    expect(rows.at(-1)).toMatchObject({ text: 'Jaws', unreadValues: [value] });
  });

  test.each([
    ['Jaws,the shark,1975,,3,,,2023-01-01', 'extra-columns'],
    [',1975,,3,,,', 'unnamed'],
  ])('lists the row %s as %s', (row, reason) => {
    const { skippedRows } = readHistory(`${DIARY_CSV}2024-01-01,${row}`);

    expect(skippedRows).toEqual([expect.objectContaining({ reason })]);
  });
});

describe('dates', () => {
  test.each([
    ['6/19/25', '2025-06-19'],
    ['18/06/20', '2020-06-18'],
    ['24.01.23', '2023-01-24'],
    ['2021-12-15', '2021-12-15'],
    ['2021/12/15 00:00:00', '2021-12-15'],
    ['15-Dec-21', '2021-12-15'],
    ['December 15, 2021', '2021-12-15'],
    ['44545', '2021-12-15'],
  ])('reads %s as %s', (text, expectedDate) => {
    const { rows } = readHistory(buildNetflixCsv([text]));

    expect(rows[0]!.watchedOn).toBe(expectedDate);
  });

  test('gives a UTC time the phone’s date', () => {
    const { rows } = readHistory(
      'Profile Name,Start Time,Duration,Title\nMaya,2025-06-19 23:30:00,01:00:00,Jaws',
    );

    expect(rows[0]!.watchedOn).toBe(
      toCalendarDate(new Date('2025-06-19T23:30:00Z')),
    );
  });

  test('infers the order from the whole file', () => {
    const { rows } = readHistory(buildNetflixCsv(['3/4/21', '25/4/21']));

    expect(rows[0]!.watchedOn).toBe('2021-04-03');
  });

  test('asks when every date fits both orders', () => {
    expect(interpretFile(buildNetflixCsv(['5/5/21', '3/4/21']))).toEqual({
      kind: 'date-question',
      text: '3/4/21',
      readings: [
        { order: 'day-first', date: '2021-04-03' },
        { order: 'month-first', date: '2021-03-04' },
      ],
    });
  });
});

describe.each([
  ['diary', DIARY_CSV],
  ['IMDb ratings', IMDB_RATINGS_CSV],
  ['Netflix', NETFLIX_CSV],
])('a re-saved %s file', (_label, content) => {
  const replaceDelimiter = (delimiter: string) =>
    content.replace(/"[^"]*"|,/g, part => (part === ',' ? delimiter : part));

  test.each([
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a sep line', `sep=;\n${replaceDelimiter(';')}`],
    ['a BOM', `\ufeff${content}`],
    ['decomposed accents', content.normalize('NFD')],
    ['CRLF', content.replace(/\n/g, '\r\n')],
    ['empty rows', content.replace(/\n/g, '\n\n,,\n')],
    ['a title above the header', `My films, 2024\n\n${content}`],
  ])('gives the same history with %s', (_change, variant) => {
    expect(readHistory(variant)).toEqual(readHistory(content));
  });
});

test('reads a decimal comma in a rating', () => {
  const { rows } = readHistory(
    'Date;Name;Year;Letterboxd URI;Rating\n21.03.2024;Alien;1979;;3,5',
  );

  expect(rows[0]!.stars).toBe(3.5);
});

test.each([
  ['Windows-1252', Buffer.from(WATCHED_CSV, 'latin1')],
  ['UTF-16LE', Buffer.from(`\ufeff${WATCHED_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${WATCHED_CSV}`, 'utf16le').swap16()],
])('reads %s as it reads UTF-8', (_encoding, bytes) => {
  expect(readHistory(new Uint8Array(bytes), 'watched.csv')).toEqual(
    readHistory(WATCHED_CSV, 'watched.csv'),
  );
});

test('reads English prose with one curly apostrophe as UTF-8', () => {
  const review =
    'It’s the kind of thing that they do not make any more and the ending is something that I will be thinking about';

  const { rows } = readHistory(
    UNMATCHED_REVIEW_CSV.replace('Salt air.', review),
  );

  expect(rows[0]!.note).toBe(review);
});

describe('rejected files', () => {
  const archive = buildZip(LETTERBOXD_FILES);

  test.each<[string, Content]>([
    ['unknown-format', 'Title,Author,Date,Pages\nEmma,Austen,2020-01-01,474'],
    ['unknown-format', '{"name": "package"}'],
    ['unknown-format', new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
    ['damaged-json', '[{"watched_at":'],
    ['empty', ''],
    ['empty', 'Title,Date\n'],
    ['damaged-csv', 'Title,Date\n"Alien,6/19/25\nJaws,6/20/25'],
    ['damaged-zip', archive.slice(0, 300)],
    ['unknown-zip', buildZip({ 'notes.txt': 'Buy popcorn' })],
    ['workbook', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
    ['damaged-backup', '{"format":"nightreel-backup","formatVersion":1,"wat'],
    ['damaged-backup', '{"format":"nightreel-backup","formatVersion":1}'],
    ['newer-backup', '{"format":"nightreel-backup","formatVersion":3}'],
  ])('names the cause %s in case %#', (problem, content) => {
    expect(() => interpretFile(content)).toThrow(problem);
  });

  test('refuses more rows than the limit', () => {
    const content = `Title,Date\n${'a,\n'.repeat(MAX_ROW_COUNT + 1)}`;

    expect(() => interpretFile(content)).toThrow('too-many-rows');
  });

  test('refuses a ZIP that expands past the limit', () => {
    const content = zipSync(
      { 'watched.csv': new Uint8Array(MAX_FILE_BYTE_COUNT + 1) },
      { level: 1 },
    );

    expect(() => interpretFile(content)).toThrow('too-large-expanded');
  });

  test('never reads other rows from a ZIP with a changed byte', () => {
    const original = buildZip({ 'diary.csv': DIARY_CSV });
    const expected = interpretFile(original);
    const indexArbitrary = fc.nat(original.length - 1);

    fc.assert(
      fc.property(indexArbitrary, fc.nat(255), (index, value) => {
        const changed = original.slice();
        changed[index] = value;
        let result: unknown;
        try {
          result = interpretFile(changed);
        } catch (error) {
          result = error instanceof HistoryFileError ? expected : error;
        }
        expect(result).toEqual(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
