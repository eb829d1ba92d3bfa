import { buildTitle, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildProgressChange,
  buildWatchedChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import { START_POSITION } from '../../domain/series/seriesStatus';
import { createLibraryActions } from './libraryActions';
import { createListActions } from './listActions';

const [alien, heat, jaws] = ['Alien', 'Heat', 'Jaws'].map(name =>
  buildTitle({ name }),
);

async function createViewer(library = []) {
  const { session, services } = await createTestSession({ library });
  const getLibrary = () => session.library.state.getState();
  return {
    ...createLibraryActions(session),
    ...createListActions(session),
    session,
    services,
    getLibrary,
    getEntry: () => getLibrary().watched.get(alien.id),
  };
}

describe('viewings', () => {
  const firstViewing = buildWatchedChange(alien, {
    watchedOn: '2020-01-01',
    stars: 3,
    note: 'First',
  });

  test('a rewatch is a second viewing, whose stars become the rating', async () => {
    const { addViewing, getEntry } = await createViewer([firstViewing]);

    await addViewing(alien, { watchedOn: TEST_TODAY, stars: 4.5 });

    expect(getEntry()).toMatchObject({
      stars: 4.5,
      viewings: [{ stars: 4.5 }, { stars: 3, note: 'First' }],
    });
  });

  test('an unrated rewatch keeps the earlier rating', async () => {
    const { addViewing, getEntry } = await createViewer([firstViewing]);

    await addViewing(alien, { watchedOn: TEST_TODAY });

    expect(getEntry().stars).toBe(3);
  });

  test('one viewing is removed on its own', async () => {
    const { addViewing, removeViewing, getEntry } = await createViewer([
      firstViewing,
    ]);
    await addViewing(alien, { watchedOn: TEST_TODAY, stars: 5 });

    await removeViewing(getEntry().viewings[0]);

    expect(getEntry().viewings).toMatchObject([{ note: 'First' }]);
  });

  test('a double tap logs one viewing', async () => {
    const { addViewing, getEntry } = await createViewer();

    await Promise.all([addViewing(alien, {}), addViewing(alien, {})]);

    expect(getEntry().viewings).toHaveLength(1);
  });

  test('editing an old note leaves the title on the watchlist, with its alert', async () => {
    const { editViewing, getEntry, getLibrary } = await createViewer([
      firstViewing,
      buildWatchlistChange(alien, 1, true),
    ]);

    await editViewing(getEntry().viewings[0], { note: 'Changed' });

    expect(getLibrary().watchlist.get(alien.id).alertOn).toBe(true);
  });

  test('removing a viewing also removes the imported rows that repeat it', async () => {
    const { removeViewing, getEntry } = await createViewer([
      firstViewing,
      buildWatchedChange(alien, {
        id: 'row',
        watchedOn: '2020-01-01',
        source: 'netflix',
      }),
    ]);

    await removeViewing(getEntry().viewings[0]);

    expect(getEntry()).toBeUndefined();
  });
});

test('progress holds the last episode and its date', async () => {
  const { setProgress, getLibrary } = await createViewer([
    buildProgressChange(alien),
  ]);

  await setProgress(
    alien,
    { episode: { season: 2, number: 5 }, seasonLengths: {} },
    'Saved',
  );

  expect(getLibrary().progress.get(alien.id)).toMatchObject({
    episode: { season: 2, number: 5 },
    watchedOn: TEST_TODAY,
  });
});

test('starting a series takes it off the watchlist and keeps its alert', async () => {
  const { setProgress, getLibrary } = await createViewer([
    buildWatchlistChange(alien, 1, true),
  ]);

  await setProgress(alien, START_POSITION, 'Saved');

  expect(getLibrary().watchlist.size).toBe(0);
  expect(getLibrary().progress.get(alien.id).alertOn).toBe(true);
});

test('the alert of a series in progress does not put it on the watchlist', async () => {
  const { setAlert, getLibrary } = await createViewer([
    buildProgressChange(alien),
  ]);

  await setAlert(alien, true);

  expect(getLibrary().watchlist.size).toBe(0);
  expect(getLibrary().progress.get(alien.id).alertOn).toBe(true);
});

describe('lists', () => {
  async function createViewerWithList() {
    const viewer = await createViewer();
    await viewer.createList(' Sundays ', alien);
    const { id: listId } = viewer.getLibrary().lists[0];
    await viewer.addToList(listId, heat);
    await viewer.addToList(listId, jaws);
    const getTitleIds = () =>
      viewer.getLibrary().lists[0].items.map(({ title }) => title.id);
    return { ...viewer, listId, getTitleIds };
  }

  test('a title is in a list once', async () => {
    const { addToList, listId, getTitleIds } = await createViewerWithList();

    await addToList(listId, alien);

    expect(getTitleIds()).toEqual(['alien', 'heat', 'jaws']);
  });

  test.each([
    ['jaws', 0, ['jaws', 'alien', 'heat']],
    ['alien', 1, ['heat', 'alien', 'jaws']],
    ['alien', 2, ['heat', 'jaws', 'alien']],
  ])('moves %s to index %d', async (titleId, index, expected) => {
    const { moveListItem, listId, getTitleIds } = await createViewerWithList();

    await moveListItem(listId, titleId, index);

    expect(getTitleIds()).toEqual(expected);
  });

  test('removes one title', async () => {
    const { removeFromList, listId, getTitleIds } =
      await createViewerWithList();

    await removeFromList(listId, heat.id);

    expect(getTitleIds()).toEqual(['alien', 'jaws']);
  });

  test('renames and moves a list', async () => {
    const { createList, renameList, moveList, listId, getLibrary } =
      await createViewerWithList();
    await createList('Second');

    await renameList(listId, 'Mondays');
    await moveList(listId, 1);

    expect(getLibrary().lists.map(({ name }) => name)).toEqual([
      'Second',
      'Mondays',
    ]);
  });

  test('deleting a list leaves none of its titles in the records', async () => {
    const { deleteList, listId, session } = await createViewerWithList();

    await deleteList(listId);

    expect(
      [...session.library.getRecords().values()].filter(({ value }) => value),
    ).toEqual([]);
  });
});
