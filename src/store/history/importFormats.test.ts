import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildZip,
  IMDB_RATINGS_CSV,
  IMDB_WATCHLIST_CSV,
  LETTERBOXD_FILES,
  NETFLIX_ACTIVITY_CSV,
  NETFLIX_CSV,
  TRAKT_FILES,
  TV_TIME_FILES,
  UNMATCHED_REVIEW_CSV,
} from '../../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../../test/history/historyTitles';
import { importFile } from '../../../test/history/importFile';
import { relinkTitles } from '../library/relinkTitles';

async function importIntoEmptyLibrary(
  content,
  options?,
  titles = HISTORY_TITLES,
) {
  const { session } = await createTestSession({ titles });
  const plan = await importFile(session, content, options);
  return { plan, ...session.library.state.getState() };
}

function buildNetflixCsv(...names) {
  return ['Title,Date', ...names.map(name => `${name},6/19/25`)].join('\n');
}

function listNames(lists) {
  return lists.map(({ name, items }) => [
    name,
    items.map(({ title }) => title.name),
  ]);
}

describe('Letterboxd', () => {
  const archive = buildZip(LETTERBOXD_FILES);

  test('gives two diary rows two viewings, each with its stars, review and tags', async () => {
    const { watched } = await importIntoEmptyLibrary(archive);

    expect(watched.get('alien').viewings.slice(0, 2)).toMatchObject([
      {
        watchedOn: '2023-10-31',
        stars: 5,
        note: 'The cat lives.\nGood.\n\nTags: space, cats',
      },
      { watchedOn: '2021-12-15', stars: 3, note: null },
    ]);
  });

  test('takes the current rating from ratings.csv without counting a rewatch', async () => {
    const { watched } = await importIntoEmptyLibrary(archive);

    expect(watched.get('alien')).toMatchObject({ stars: 3.5, viewingCount: 2 });
  });

  test('shows a film that is in watched.csv and the diary once', async () => {
    const { watched } = await importIntoEmptyLibrary(archive);

    expect(watched.get('crouching-tiger').viewings).toHaveLength(1);
  });

  test('keeps a title that is both watched and on the watchlist in both', async () => {
    const { watched, watchlist } = await importIntoEmptyLibrary(archive);

    expect([watched.has('alien'), watchlist.has('alien')]).toEqual([
      true,
      true,
    ]);
  });

  test('makes lists of the lists and the likes, and ignores deleted rows', async () => {
    const { lists, watched } = await importIntoEmptyLibrary(archive);

    expect(listNames(lists)).toEqual([
      ['Liked on Letterboxd', ['Jaws']],
      ['Rainy Sundays', ['Gallivant', 'Alien']],
    ]);
    expect(watched.has('jaws')).toBe(false);
  });

  test('counts every row of the files once', async () => {
    const { plan } = await importIntoEmptyLibrary(archive);

    expect(plan.rowCounts).toEqual({
      matched: 13,
      undecided: 0,
      unmatched: 2,
      skipped: 0,
    });
  });

  test('keeps the stars, date and review of a row that the catalogue lacks', async () => {
    const { unmatched } = await importIntoEmptyLibrary(UNMATCHED_REVIEW_CSV);

    expect([...unmatched.watched.values()]).toMatchObject([
      {
        title: { name: 'Gallivant', year: 1996 },
        stars: 4.5,
        watchedOn: '2024-02-03',
        note: 'Salt air.',
      },
    ]);
  });

  test('asks about a row without a year', async () => {
    const { plan } = await importIntoEmptyLibrary(
      'Date,Name,Year,Letterboxd URI\n2024-01-01,Jaws,,',
    );

    expect(plan.rowCounts.undecided).toBe(1);
  });

  test('keeps a short apart from the film of the same name and the next year', async () => {
    const film = buildTitle({ name: 'Reservoir Dogs', year: 1992 });
    const { session, services } = await createTestSession({ titles: [film] });
    jest
      .spyOn(services.catalogue, 'matchTitles')
      .mockImplementation(async queries =>
        queries.map(() => ({ isConfident: true, candidates: [film] })),
      );

    await importFile(
      session,
      'Date,Name,Year,Letterboxd URI,Rating\n2024-01-01,Reservoir Dogs,1992,,5\n2024-02-01,Reservoir Dogs,1991,,2',
    );
    await relinkTitles(session);

    const { watched, unmatched } = session.library.state.getState();
    expect(watched.get(film.id).stars).toBe(5);
    expect([...unmatched.watched.values()]).toMatchObject([{ stars: 2 }]);
  });
});

describe('IMDb', () => {
  test('matches a translated row by its id', async () => {
    const { watched } = await importIntoEmptyLibrary(IMDB_RATINGS_CSV);

    expect([...watched]).toMatchObject([['alien', { stars: 3.5 }]]);
  });

  test('keeps episodes as episodes', async () => {
    const { unmatched, progress } =
      await importIntoEmptyLibrary(IMDB_RATINGS_CSV);

    expect([...unmatched.watched.values()]).toMatchObject([
      {
        title: { name: 'Breaking Bad: Ozymandias', kind: 'episode' },
        stars: 5,
      },
      {
        title: { name: 'Breaking Bad: Face Off', kind: 'episode' },
        stars: 4.5,
      },
    ]);
    expect(progress.size).toBe(0);
  });

  test('puts a rated row of a watchlist in the journal', async () => {
    const { watchlist, watched } =
      await importIntoEmptyLibrary(IMDB_WATCHLIST_CSV);

    expect([...watchlist.keys()]).toEqual(['dune-2021']);
    expect(watched.get('alien').stars).toBe(5);
  });
});

describe('Netflix', () => {
  test.each([
    ['Season 2: Snow', 2, 1],
    ['Saison 1: Snow', 1, 1],
    ['Temporada 3: Episodio 4', 3, 4],
    ['Limited Series: Snow', 1, 1],
    ['Part II: Chapter 1: Snow', 2, 1],
    ['Chapter Five: Snow', 1, 1],
    ['Chapter 5: Snow', 1, 1],
    ['Episode 2', 1, 2],
  ])(
    'takes "Fargo: %s" as progress in the series, with no question',
    async (suffix, season, number) => {
      const { progress, watched } = await importIntoEmptyLibrary(
        buildNetflixCsv(`Fargo: ${suffix}`),
      );

      expect([...progress]).toMatchObject([
        ['fargo-series', { episode: { season, number } }],
      ]);
      expect(watched.has('fargo-film')).toBe(false);
    },
  );

  test.each([
    [{ seasons: 2 }, true],
    [{ seasons: 3 }, false],
    [{ seasons: 2, episodeCounts: [6, 6] }, false],
  ])(
    'with %j, season 2 marks the series watched: %s',
    async (fields, isWatched) => {
      const series = buildTitle({
        name: 'Planet Earth II',
        kind: 'series',
        ...fields,
      });

      const { watched } = await importIntoEmptyLibrary(
        buildNetflixCsv('Planet Earth II: Season 2: Islands'),
        {},
        [series],
      );

      expect(watched.has(series.id)).toBe(isWatched);
    },
  );

  test('tries a name with a colon whole', async () => {
    const { watched } = await importIntoEmptyLibrary(NETFLIX_CSV);

    expect([...watched.keys()]).toEqual(['dune-part-two']);
  });

  test('asks about a name that fits several titles, and keeps it without an answer', async () => {
    const { plan, unmatched } = await importIntoEmptyLibrary(NETFLIX_CSV);

    expect(
      plan.groups.filter(({ status }) => status === 'undecided'),
    ).toMatchObject([
      { group: { candidates: [{ id: 'dune-1984' }, { id: 'dune-2021' }] } },
    ]);
    expect([...unmatched.watched.values()]).toMatchObject([
      { title: { name: 'Dune' } },
      { title: { name: 'Harbour Lights' } },
    ]);
  });

  test('never matches a title from after the viewing', async () => {
    const { watched, plan } = await importIntoEmptyLibrary(
      'Title,Date\nPlan B,6/19/16',
      {},
      [buildTitle({ name: 'Plan B', year: 2021 })],
    );

    expect([watched.size, plan.rowCounts.unmatched]).toEqual([0, 1]);
  });

  test('keeps the episodes of a series that was not found as one progress', async () => {
    const { unmatched } = await importIntoEmptyLibrary(NETFLIX_CSV);

    expect([...unmatched.progress.values()]).toMatchObject([
      { title: { name: 'Harbour Lights' }, episode: { season: 1, number: 2 } },
    ]);
  });

  test.each(['Breaking Bad: The Movie', 'Breaking Bad'])(
    'asks before taking the row "%s" for the series, under its own text',
    async name => {
      const { plan } = await importIntoEmptyLibrary(buildNetflixCsv(name));

      expect(plan.groups).toMatchObject([
        { status: 'undecided', group: { query: { name } } },
      ]);
    },
  );

  test('takes three subtitles under one name for episodes', async () => {
    const { progress } = await importIntoEmptyLibrary(
      buildNetflixCsv(
        'Breaking Bad: Pilot',
        'Breaking Bad: Grilled',
        'Breaking Bad: Down',
      ),
    );

    expect(progress.get('breaking-bad').episode).toEqual({
      season: 1,
      number: 3,
    });
  });

  test('reads one profile of ViewingActivity.csv, and joins a film’s sittings', async () => {
    const { watched, progress, plan } = await importIntoEmptyLibrary(
      NETFLIX_ACTIVITY_CSV,
      {
        answers: { profile: 'Maya' },
      },
    );

    expect([...watched]).toMatchObject([
      ['jaws', { viewings: [{ platformId: 'netflix' }] }],
    ]);
    expect(progress.get('breaking-bad').episode).toEqual({
      season: 2,
      number: 4,
    });
    expect(plan.rowCounts).toMatchObject({ matched: 3, skipped: 3 });
  });
});

test('a Trakt export gives viewings, ratings, progress, the watchlist and lists', async () => {
  const library = await importIntoEmptyLibrary(buildZip(TRAKT_FILES));

  expect(library.watched.get('alien')).toMatchObject({
    stars: 4.5,
    viewingCount: 2,
  });
  expect(library.progress.get('breaking-bad').episode).toEqual({
    season: 2,
    number: 3,
  });
  expect([...library.unmatched.watched.values()]).toMatchObject([{ stars: 4 }]);
  expect([...library.watchlist.keys()]).toEqual(['jaws']);
  expect(listNames(library.lists)).toEqual([['Sea films', ['Jaws']]]);
});

test('a TV Time export gives films, progress without specials, and the watchlist', async () => {
  const library = await importIntoEmptyLibrary(buildZip(TV_TIME_FILES));

  expect([...library.watched.keys()]).toEqual(['dune-2021']);
  expect(library.progress.get('breaking-bad').episode).toEqual({
    season: 3,
    number: 7,
  });
  expect([...library.watchlist.keys()]).toEqual(['fargo-series', 'jaws']);
});
