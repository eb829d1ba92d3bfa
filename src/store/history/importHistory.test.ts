import { buildWatchedEntry, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildZip,
  DIARY_CSV,
  IMDB_RATINGS_CSV,
  IMDB_WATCHLIST_CSV,
  LETTERBOXD_FILES,
  NETFLIX_CSV,
  RATINGS_CSV,
  WATCHED_CSV,
} from '../../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../../test/history/historyTitles';
import { selectImportLog } from '../../database/importLog';
import { interpretTables } from '../../domain/history/historyFile';
import { buildImportPlan } from '../../domain/history/importPlan';
import type { LibraryChange, WatchedEntry } from '../../types/records';
import { applyImportPlan, undoLastImport } from './importWrites';
import { matchRows } from './matchRows';
import { pickHistoryFile } from './pickHistoryFile';

async function createImporter(library: LibraryChange[] = []) {
  const testSession = await createTestSession({
    titles: HISTORY_TITLES,
    library,
  });
  const { session, services } = testSession;
  const getLibrary = () => session.library.state.getState();

  async function planImport(content: string | Uint8Array, choices = {}) {
    services.documents.setPickedFile('watched.csv', content);
    const file = await pickHistoryFile(session);
    const result =
      file?.kind === 'tables' && interpretTables(file.tables, {}, TEST_TODAY);
    if (!result || result.kind !== 'history') {
      throw new Error('Expected the file to give a history');
    }
    return buildImportPlan({
      groups: await matchRows(session, result.history.rows, {
        matches: new Map(),
      }),
      choices,
      library: getLibrary(),
      baseline: (await selectImportLog(session.database)).baseline,
      timestamp: 1000,
    });
  }

  async function importFile(content: string | Uint8Array, choices = {}) {
    const plan = await planImport(content, choices);
    await applyImportPlan(session, 'letterboxd', plan);
    return plan;
  }

  function editEntry(titleId: string, fields: Partial<WatchedEntry> | null) {
    const value = fields && {
      ...getLibrary().watched.get(titleId)!,
      ...fields,
    };
    return session.library.applyChanges([{ list: 'watched', titleId, value }]);
  }

  return { ...testSession, getLibrary, planImport, importFile, editEntry };
}

function buildNetflixCsv(...names: string[]): string {
  return ['Title,Date', ...names.map(name => `${name},6/19/25`)].join('\n');
}

describe('Letterboxd and IMDb', () => {
  test('joins the files of a ZIP and ignores its other directories', async () => {
    const { importFile, getLibrary } = await createImporter();

    await importFile(buildZip(LETTERBOXD_FILES));

    expect([...getLibrary().watched]).toMatchObject([
      [
        'alien',
        { stars: 4, watchedOn: '2023-10-31', note: 'The cat lives.\nGood.' },
      ],
      ['amelie', { stars: 1, watchedOn: null }],
      ['crouching-tiger', { stars: null, watchedOn: '2022-01-02' }],
    ]);
    expect([...getLibrary().watchlist.keys()]).toEqual(['dune-2021']);
  });

  test('keeps the latest of two diary rows', async () => {
    const { importFile, getLibrary } = await createImporter();

    await importFile(DIARY_CSV);

    expect(getLibrary().watched.get('alien')).toMatchObject({
      watchedOn: '2023-10-31',
      stars: 5,
    });
  });

  test('matches a translated row by id and marks no series for an episode', async () => {
    const { importFile, getLibrary } = await createImporter();

    await importFile(IMDB_RATINGS_CSV);

    expect([...getLibrary().watched.keys()]).toEqual(['alien']);
  });

  test('puts a rated row of an IMDb watchlist in the journal', async () => {
    const { importFile, getLibrary } = await createImporter();

    await importFile(IMDB_WATCHLIST_CSV);

    expect([...getLibrary().watchlist.keys()]).toEqual(['dune-2021']);
    expect(getLibrary().watched.get('alien')?.stars).toBe(5);
  });

  test('sends only names, years and ids', async () => {
    const { planImport, services } = await createImporter();
    const matchTitles = jest.spyOn(services.catalogue, 'matchTitles');

    await planImport(buildZip(LETTERBOXD_FILES));

    const queries = matchTitles.mock.calls.flatMap(([batch]) => batch);
    expect(new Set(queries.flatMap(Object.keys))).toEqual(
      new Set(['name', 'year', 'imdbId']),
    );
  });
});

describe('Netflix', () => {
  test.each([
    'Season 2',
    'Saison 1',
    'Temporada 1',
    'Limited Series',
    'Part 1',
  ])(
    'takes an episode of "%s" as the series, not its namesake film',
    async season => {
      const { planImport } = await createImporter();

      const plan = await planImport(buildNetflixCsv(`Fargo: ${season}: Snow`));

      expect(plan.changes).toMatchObject([{ titleId: 'fargo-series' }]);
    },
  );

  test('makes one entry for a series and tries a name with a colon whole', async () => {
    const { planImport } = await createImporter();

    expect((await planImport(NETFLIX_CSV)).changes).toMatchObject([
      { titleId: 'breaking-bad', value: { watchedOn: '2025-06-19' } },
      { titleId: 'dune-part-two' },
    ]);
  });

  test('asks about a name that fits several titles', async () => {
    const { planImport } = await createImporter();

    expect((await planImport(NETFLIX_CSV)).undecided).toMatchObject([
      { candidates: [{ id: 'dune-1984' }, { id: 'dune-2021' }] },
    ]);
  });

  test('lists a series that was not found once', async () => {
    const { planImport } = await createImporter();

    expect((await planImport(NETFLIX_CSV)).notFound).toMatchObject([
      { query: { name: 'Harbour Lights' } },
    ]);
  });

  test('asks before taking a lone subtitle for an episode', async () => {
    const { planImport } = await createImporter();

    const plan = await planImport(buildNetflixCsv('Breaking Bad: The Movie'));

    expect(plan).toMatchObject({ changes: [], undecided: [{}] });
  });

  test('takes several subtitles under one name for episodes', async () => {
    const { planImport } = await createImporter();

    const plan = await planImport(
      buildNetflixCsv('Breaking Bad: Pilot', 'Breaking Bad: Grilled'),
    );

    expect(plan.changes).toMatchObject([{ titleId: 'breaking-bad' }]);
  });
});

describe('a second import', () => {
  test('adds only the new row and keeps edits and removals', async () => {
    const { importFile, editEntry } = await createImporter();
    await importFile(DIARY_CSV);
    await editEntry('alien', { stars: null, watchedOn: '2020-01-01' });
    await editEntry('crouching-tiger', null);

    const plan = await importFile(`${DIARY_CSV}2024-05-05,Jaws,1975,,4,,,`);

    expect(plan.changes).toMatchObject([{ titleId: 'jaws' }]);
  });

  test('brings a removed entry back when the viewer chooses it', async () => {
    const { importFile, editEntry } = await createImporter();
    const [entry] = (await importFile(DIARY_CSV)).matched;
    await editEntry('alien', null);

    const plan = await importFile(DIARY_CSV, {
      [entry!.groups[0]!.key]: 'alien',
    });

    expect(plan.changes).toMatchObject([{ titleId: 'alien' }]);
  });

  test('adds ratings to entries that have none', async () => {
    const { importFile, getLibrary } = await createImporter();
    await importFile(WATCHED_CSV);

    await importFile(RATINGS_CSV);

    expect(getLibrary().watched.get('alien')?.stars).toBe(4);
  });

  test('moves an unedited date forward for a rewatch', async () => {
    const { importFile, getLibrary } = await createImporter();
    await importFile(DIARY_CSV);

    await importFile(`${DIARY_CSV}2025-05-05,Alien,1979,,,Yes,,2025-05-04`);

    expect(getLibrary().watched.get('alien')?.watchedOn).toBe('2025-05-04');
  });

  test('remembers a choice', async () => {
    const { importFile, planImport } = await createImporter();
    const [group] = (await planImport(NETFLIX_CSV)).undecided;
    await importFile(NETFLIX_CSV, { [group!.key]: 'dune-1984' });

    expect(await planImport(NETFLIX_CSV)).toMatchObject({
      undecided: [],
      changes: [],
    });
  });

  test('adds the titles again after an undo', async () => {
    const { importFile, session } = await createImporter();
    await importFile(DIARY_CSV);
    await undoLastImport(session);

    expect((await importFile(DIARY_CSV)).changes).toHaveLength(2);
  });
});

describe('writes', () => {
  test('keeps a rating that was given in the app', async () => {
    const value = buildWatchedEntry({ stars: 2 });
    const { importFile, getLibrary } = await createImporter([
      { list: 'watched', titleId: 'alien', value },
    ]);

    await importFile(RATINGS_CSV);

    expect(getLibrary().watched.get('alien')).toEqual(value);
  });

  test('returns a title to the watchlist on undo', async () => {
    const value = { addedAt: 1, alertOn: true };
    const { importFile, getLibrary, session } = await createImporter([
      { list: 'watchlist', titleId: 'alien', value },
    ]);
    const original = getLibrary();
    await importFile(DIARY_CSV);

    await undoLastImport(session);

    expect(getLibrary()).toEqual(original);
  });

  test('keeps an entry that was edited before the undo', async () => {
    const { importFile, editEntry, getLibrary, session } =
      await createImporter();
    await importFile(DIARY_CSV);
    await editEntry('alien', { note: 'Mine' });

    await undoLastImport(session);

    expect([...getLibrary().watched.keys()]).toEqual(['alien']);
  });

  test('leaves the library as it was when the log cannot be written', async () => {
    const { planImport, getLibrary, session } = await createImporter();
    const plan = await planImport(DIARY_CSV);
    await session.database.runStatement('DROP TABLE import_log');

    await expect(
      applyImportPlan(session, 'letterboxd', plan),
    ).rejects.toThrow();

    expect(getLibrary().watched.size).toBe(0);
  });
});
