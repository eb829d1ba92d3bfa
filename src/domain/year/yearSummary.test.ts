import fc from 'fast-check';

import { buildTitle, TEST_TODAY } from '../../../test/builders';
import {
  buildProgressChange,
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { computeYearSummary, listWatchedYears } from './yearSummary';

const alien = buildTitle({ runtimeMin: 120, directors: ['Ridley Scott'] });
const gladiator = buildTitle({
  name: 'Gladiator',
  runtimeMin: 180,
  genres: ['action', 'horror'],
  directors: ['Ridley Scott'],
});
const dark = buildTitle({
  name: 'Dark',
  kind: 'series',
  runtimeMin: 60,
  seasons: 1,
  episodeCounts: [10],
});
const TITLES = [alien, gladiator, dark];

function buildViewings(...viewings) {
  return viewings.map(([title, watchedOn, fields], index) =>
    buildWatchedChange(title, { id: `${index}`, watchedOn, ...fields }),
  );
}

function summarize(changes, year = 2026) {
  return computeYearSummary(
    buildTestLibrary(changes),
    id => TITLES.find(title => title.id === id),
    year,
  );
}

test('counts only the viewings dated in the year', () => {
  const summary = summarize(
    buildViewings(
      [alien, '2026-01-01'],
      [gladiator, '2025-12-31'],
      [gladiator, null],
    ),
  );

  expect(summary).toMatchObject({ titles: [{ name: 'Alien' }], hourCount: 2 });
});

test('counts a viewing without a date in all time, and in no month', () => {
  const { titles, monthCounts } = summarize(buildViewings([alien, null]), null);

  expect(titles).toHaveLength(1);
  expect(monthCounts).toEqual(Array(12).fill(0));
});

test('counts a rewatch in its own year, and not the first viewing', () => {
  const viewings = buildViewings([alien, '2025-03-01'], [alien, '2026-03-01']);

  expect(
    [2025, 2026].map(year => summarize(viewings, year).rewatchCount),
  ).toEqual([0, 1]);
});

test('uses the rating given in that year', () => {
  const viewings = buildViewings(
    [alien, '2025-03-01', { stars: 2.5 }],
    [alien, '2026-03-01', { stars: 5 }],
  );

  expect(summarize(viewings, 2025)).toMatchObject({
    averageStars: 2.5,
    ratingCounts: [0, 0, 0, 0, 1, 0, 0, 0, 0, 0],
  });
});

test('counts a platform only where the viewing names it, whatever the title’s offers', () => {
  const viewings = buildViewings(
    [alien, '2026-03-01', { platformId: 'mubi' }],
    [gladiator, '2026-03-01'],
  );

  expect(summarize(viewings).platforms).toEqual([{ key: 'mubi', count: 1 }]);
});

test('ranks directors and genres by titles, with the director’s highest rated', () => {
  const { directors, genres } = summarize(
    buildViewings(
      [alien, '2026-03-01', { stars: 3 }],
      [alien, '2026-04-01'],
      [gladiator, '2026-01-01', { stars: 5 }],
    ),
  );

  expect(directors).toEqual([
    { key: 'Ridley Scott', count: 2, title: gladiator },
  ]);
  expect(genres).toEqual([
    { key: 'horror', count: 2 },
    { key: 'action', count: 1 },
  ]);
});

test('counts a series in progress, with only its ticked hours', () => {
  const summary = summarize([
    buildProgressChange(dark, { season: 1, number: 3 }, '2026-05-01'),
  ]);

  expect(summary).toMatchObject({ titles: [{ name: 'Dark' }], hourCount: 3 });
});

test('counts an imported title that the catalogue lacks', () => {
  const viewings = buildViewings([
    { id: null, name: 'Gallivant' },
    '2026-03-01',
    { stars: 4 },
  ]);

  expect(summarize(viewings)).toMatchObject({
    titles: [{ name: 'Gallivant' }],
    averageStars: 4,
  });
});

test('the years add up to all time', () => {
  const viewing = fc.tuple(
    fc.constantFrom(alien, gladiator),
    fc.constantFrom('2019-12-31', '2020-01-01', '2020-02-29', '2026-11-26'),
  );
  fc.assert(
    fc.property(fc.array(viewing), viewings => {
      const changes = buildViewings(...viewings);
      const summaries = listWatchedYears(
        buildTestLibrary(changes),
        TEST_TODAY,
      ).map(year => summarize(changes, year));
      const allTime = summarize(changes, null);

      for (const field of ['hourCount', 'rewatchCount']) {
        expect(
          summaries.reduce((sum, summary) => sum + summary[field], 0),
        ).toBe(allTime[field]);
      }
      expect(
        summaries
          .flatMap(({ monthCounts }) => monthCounts)
          .reduce((sum, count) => sum + count, 0),
      ).toBe(viewings.length);
    }),
    { seed: 1 },
  );
});
