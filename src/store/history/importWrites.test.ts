import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildZip,
  DIARY_CSV,
  IMDB_RATINGS_CSV,
  LETTERBOXD_FILES,
  NETFLIX_CSV,
  RATINGS_CSV,
  UNMATCHED_REVIEW_CSV,
  WATCHED_CSV,
} from '../../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../../test/history/historyTitles';
import { importFile, reviewFile } from '../../../test/history/importFile';
import {
  buildWatchedChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import {
  createConnectedDevice,
  createDevice,
  syncInOrder,
  TEST_CONNECTION,
} from '../../../test/sync/testDevice';
import { createLibraryActions } from '../library/libraryActions';
import { relinkTitles } from '../library/relinkTitles';
import { loadUndoableImport, undoLastImport } from './importWrites';

async function createImporter(library = []) {
  const testSession = await createTestSession({
    titles: HISTORY_TITLES,
    library,
  });
  const { session } = testSession;
  const getLibrary = () => session.library.state.getState();
  return {
    ...testSession,
    getLibrary,
    actions: createLibraryActions(session),
    getViewing: titleId => getLibrary().watched.get(titleId).viewings[0],
  };
}

function listVisibleTitleIds(plan) {
  return plan.groups
    .filter(({ visibleChanges }) => visibleChanges.length > 0)
    .map(({ reference }) => reference.id);
}

test('sends only names, years, kinds and ids', async () => {
  const { session, services } = await createImporter();
  const matchTitles = jest.spyOn(services.catalogue, 'matchTitles');

  await reviewFile(session, buildZip(LETTERBOXD_FILES));

  const queries = matchTitles.mock.calls.flatMap(([batch]) => batch);
  expect(new Set(queries.flatMap(Object.keys))).toEqual(
    new Set(['name', 'year', 'imdbId', 'kind']),
  );
});

describe('a second import', () => {
  test('adds only the new row, and keeps edits and removals', async () => {
    const { session, actions, getLibrary, getViewing } = await createImporter();
    await importFile(session, DIARY_CSV);
    await actions.editViewing(getViewing('alien'), { stars: 1 });
    await actions.removeWatchedEntry('crouching-tiger');

    const plan = await importFile(
      session,
      `${DIARY_CSV}2024-05-05,Jaws,1975,,4,,,`,
    );

    expect(listVisibleTitleIds(plan)).toEqual(['jaws']);
    expect([...getLibrary().watched]).toMatchObject([
      ['alien', { stars: 1 }],
      ['jaws', { stars: 4 }],
    ]);
  });

  test('brings a removed entry back when the viewer chooses it', async () => {
    const { session, actions, getLibrary } = await createImporter();
    await importFile(session, DIARY_CSV);
    await actions.removeWatchedEntry('alien');

    await importFile(session, DIARY_CSV, { choices: { Alien: 'alien' } });

    expect(getLibrary().watched.get('alien').viewingCount).toBe(2);
  });

  test.each([
    [WATCHED_CSV, RATINGS_CSV],
    [RATINGS_CSV, WATCHED_CSV],
  ])(
    'joins a watched row and its rating in order %#',
    async (first, second) => {
      const { session, getLibrary } = await createImporter();
      await importFile(session, first);

      await importFile(session, second);

      expect(getLibrary().watched.get('alien').viewings).toMatchObject([
        { stars: 3.5 },
      ]);
    },
  );

  test('takes a rating that changed in the file, beside a note typed in the app', async () => {
    const { session, actions, getViewing } = await createImporter();
    await importFile(session, RATINGS_CSV);
    await actions.editViewing(getViewing('alien'), { note: 'Mine' });

    await importFile(session, RATINGS_CSV.replace('3.5', '5'));

    expect(getViewing('alien')).toMatchObject({ stars: 5, note: 'Mine' });
  });

  test('keeps a 2023 rating current after one from 2015', async () => {
    const { session, getLibrary } = await createImporter();
    await importFile(session, DIARY_CSV);

    await importFile(
      session,
      IMDB_RATINGS_CSV.replace('2024-05-01', '2015-05-01'),
    );

    expect(getLibrary().watched.get('alien').stars).toBe(5);
  });

  test('never moves a series back', async () => {
    const { session, getLibrary } = await createImporter();
    await importFile(session, NETFLIX_CSV);

    await importFile(
      session,
      'Title,Date\nBreaking Bad: Season 1: Pilot,6/22/25',
    );

    expect(getLibrary().progress.get('breaking-bad').episode.season).toBe(2);
  });

  test.each(['dune-1984', null])('remembers the choice %s', async titleId => {
    const { session } = await createImporter();
    await importFile(session, NETFLIX_CSV, { choices: { Dune: titleId } });

    const { plan } = await reviewFile(session, NETFLIX_CSV);

    expect([plan.rowCounts.undecided, listVisibleTitleIds(plan)]).toEqual([
      0,
      [],
    ]);
  });

  test('adds the titles again after an undo', async () => {
    const { session } = await createImporter();
    await importFile(session, DIARY_CSV);
    await undoLastImport(session);

    expect(
      listVisibleTitleIds(await importFile(session, DIARY_CSV)),
    ).toHaveLength(2);
  });
});

describe('an unmatched row', () => {
  const gallivant = buildTitle({ name: 'Gallivant', year: 1996 });

  test('is attached with its stars and review when the viewer finds its title', async () => {
    const { session, actions, getLibrary } = await createImporter();
    await importFile(session, UNMATCHED_REVIEW_CSV);

    await actions.attachTitle(
      [...getLibrary().unmatched.watched.keys()][0],
      HISTORY_TITLES[0],
    );

    expect(getLibrary().watched.get('alien')).toMatchObject({
      stars: 4.5,
      note: 'Salt air.',
    });
    expect(getLibrary().unmatched.watched.size).toBe(0);
  });

  test('is matched once the catalogue gains its title', async () => {
    const { session, services, getLibrary } = await createImporter();
    await importFile(session, UNMATCHED_REVIEW_CSV);
    services.catalogueData.titles = [gallivant];

    await relinkTitles(session);

    expect(getLibrary().watched.get(gallivant.id).stars).toBe(4.5);
  });

  test('is not matched automatically without a year', async () => {
    const { session, getLibrary } = await createImporter();
    await importFile(
      session,
      UNMATCHED_REVIEW_CSV.replace('Gallivant,1996', 'Jaws,'),
    );

    await relinkTitles(session);

    expect(getLibrary().watched.size).toBe(0);
  });

  test('is never matched to a title that the viewer rejected', async () => {
    const { session, services, getLibrary } = await createImporter();
    services.catalogueData.titles = [gallivant];
    await importFile(session, UNMATCHED_REVIEW_CSV, {
      choices: { Gallivant: null },
    });

    await relinkTitles(session);

    expect(getLibrary().watched.size).toBe(0);
  });

  test('stays removed from the watchlist after it was matched', async () => {
    const { session, services, actions, getLibrary } = await createImporter();
    const file = [
      'Date,Name,Year,Letterboxd URI\n2024-01-01,Gallivant,1996,',
      { name: 'watchlist.csv' },
    ];
    await importFile(session, ...file);
    services.catalogueData.titles = [gallivant];
    await relinkTitles(session);
    await actions.removeFromWatchlist(gallivant.id);

    await importFile(session, ...file);

    expect(getLibrary().watchlist.size).toBe(0);
  });
});

test('a record whose id the catalogue lacks is matched again by name and year', async () => {
  const { session, getLibrary } = await createImporter([
    buildWatchedChange({ id: 'jaws-old-id', name: 'Jaws', year: 1975 }),
  ]);

  await relinkTitles(session);

  expect([...getLibrary().watched.keys()]).toEqual(['jaws']);
});

describe('undo', () => {
  test('leaves the records as they were', async () => {
    const { session } = await createImporter([
      buildWatchlistChange({ id: 'alien' }),
    ]);
    const expected = new Map(session.library.getRecords());
    await importFile(session, buildZip(LETTERBOXD_FILES));

    await undoLastImport(session);

    expect(session.library.getRecords()).toEqual(expected);
  });

  test('keeps a viewing that was edited since', async () => {
    const { session, actions, getLibrary, getViewing } = await createImporter();
    await importFile(session, DIARY_CSV);
    await actions.editViewing(getViewing('alien'), { note: 'Mine' });

    await undoLastImport(session);

    expect([...getLibrary().watched]).toMatchObject([
      ['alien', { note: 'Mine' }],
    ]);
  });

  test('reaches the other devices', async () => {
    const cloud = createMemoryCloud();
    const importer = await createConnectedDevice(cloud, {
      titles: HISTORY_TITLES,
    });
    const other = await createConnectedDevice(cloud);
    await importFile(importer.session, DIARY_CSV);
    await syncInOrder(importer, other);

    await undoLastImport(importer.session);
    await syncInOrder(importer, other);

    expect(other.getTitleIds()).toEqual([]);
  });

  test('ends when a cloud is connected', async () => {
    const device = await createDevice(createMemoryCloud(), {
      titles: HISTORY_TITLES,
    });
    await importFile(device.session, DIARY_CSV);

    await device.engine.connectCloud(TEST_CONNECTION);

    expect(await loadUndoableImport(device.session)).toBeNull();
  });

  test('ends with an erase on another device', async () => {
    const cloud = createMemoryCloud();
    const importer = await createConnectedDevice(cloud, {
      titles: HISTORY_TITLES,
    });
    const other = await createConnectedDevice(cloud);
    await importFile(importer.session, DIARY_CSV);

    await other.eraseAllData();
    await syncInOrder(importer);

    expect(await loadUndoableImport(importer.session)).toBeNull();
  });
});

test('leaves the library as it was when the log cannot be written', async () => {
  const { session, getLibrary } = await createImporter();
  await session.database.runStatement('DROP TABLE import_log');

  await expect(importFile(session, DIARY_CSV)).rejects.toThrow();

  expect(getLibrary().watched.size).toBe(0);
});
