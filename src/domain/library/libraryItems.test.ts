import { buildAccess, buildOffer, buildTitle } from '../../../test/builders';
import {
  buildTestLibrary,
  buildWatchedChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import { buildJournalItems, buildWatchlistItems } from './libraryItems';

const TITLES = [
  buildTitle({
    id: 'heat',
    name: 'Heat',
    year: 1995,
    rating: 8.3,
    runtimeMin: 170,
    directors: ['Michael Mann'],
  }),
  buildTitle({
    id: 'elite',
    name: 'Élite',
    year: 2018,
    rating: null,
    runtimeMin: null,
    availability: [],
  }),
  buildTitle({
    id: 'jaws',
    name: 'Jaws',
    year: 1975,
    rating: 8.4,
    runtimeMin: 124,
    availability: [buildOffer({ leavingOn: '2026-11-30' })],
  }),
];
const [HEAT, ELITE, JAWS] = TITLES;
const UNCACHED = { id: 'uncached', name: '' };
const LIBRARY = buildTestLibrary([
  ...[UNCACHED, ...TITLES].map((title, index) =>
    buildWatchlistChange(title, -index),
  ),
  buildWatchedChange(UNCACHED, { stars: 3, note: 'With Nan' }),
  buildWatchedChange(HEAT, { watchedOn: '2025-11-02', stars: 5 }),
  buildWatchedChange(ELITE, { watchedOn: '2026-11-01' }),
  buildWatchedChange(JAWS, { watchedOn: '2026-11-20', stars: 4 }),
]);
const WATCHLIST = LIBRARY.watchlist;
const WATCHED = LIBRARY.watched;

function listItems(buildItems, list, query) {
  return buildItems([...list.values()], {
    text: '',
    isPlayableOnly: false,
    sort: 'recent',
    access: buildAccess(),
    findTitle: titleId => TITLES.find(({ id }) => id === titleId),
    ...query,
  }).map(item => item.key);
}

describe('watchlist', () => {
  const listWatchlist = query =>
    listItems(buildWatchlistItems, WATCHLIST, query);

  test.each([
    ['recent', ['uncached', 'heat', 'elite', 'jaws']],
    ['leaving', ['jaws', 'uncached', 'heat', 'elite']],
    ['rating', ['jaws', 'heat', 'uncached', 'elite']],
    ['runtime', ['jaws', 'heat', 'uncached', 'elite']],
    ['name', ['elite', 'heat', 'jaws', 'uncached']],
  ])('sorts by %s, with unknown values last', (sort, expected) => {
    expect(listWatchlist({ sort })).toEqual(expected);
  });

  test.each([
    ['ELITE', ['elite']],
    [' mann  heat ', ['heat']],
    ['1975', ['jaws']],
    ['heat jaws', []],
    ['*[', []],
  ])('filters by the text "%s"', (text, expected) => {
    expect(listWatchlist({ text })).toEqual(expected);
  });

  function listNames(names, query) {
    const changes = names.map(name => buildWatchlistChange({ id: name }));
    return listItems(
      buildWatchlistItems,
      buildTestLibrary(changes).watchlist,
      query,
    );
  }

  test.each([
    ['spiderman', 'Spider-Man'],
    ['spider man', 'Spider-Man'],
    ['fast and furious', 'Fast & Furious'],
  ])('finds "%s"', (text, name) => {
    expect(listNames(['Spider-Man', 'Fast & Furious'], { text })).toEqual([
      name,
    ]);
  });

  test('sorts a name without its article', () => {
    expect(listNames(['Casablanca', 'The Batman'], { sort: 'name' })).toEqual([
      'The Batman',
      'Casablanca',
    ]);
  });

  test('keeps only playable titles when asked', () => {
    expect(listWatchlist({ isPlayableOnly: true })).toEqual(['heat', 'jaws']);
  });
});

describe('journal', () => {
  const listJournal = query => listItems(buildJournalItems, WATCHED, query);

  test('groups by month, with undated entries last', () => {
    expect(listJournal()).toEqual([
      'November',
      'jaws',
      'elite',
      'November 2025',
      'heat',
      'No date',
      'uncached',
    ]);
  });

  test.each([
    ['stars', ['heat', 'jaws', 'uncached', 'elite']],
    ['year', ['elite', 'heat', 'jaws', 'uncached']],
  ])('sorts by %s without headings', (sort, expected) => {
    expect(listJournal({ sort })).toEqual(expected);
  });

  test('finds an entry by its note', () => {
    expect(listJournal({ text: 'nan' })).toEqual(['No date', 'uncached']);
  });
});
