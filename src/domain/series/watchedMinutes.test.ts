import { buildTitle } from '../../../test/builders';
import {
  buildProgressChange,
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { computeWatchedMinutes } from './watchedMinutes';

const film = buildTitle({ runtimeMin: 100 });
const series = buildTitle({
  name: 'Dark',
  kind: 'series',
  seasons: 2,
  episodeCounts: [4, 6],
  runtimeMin: 55,
  totalRuntimeMin: 500,
});
const uncounted = buildTitle({
  name: 'Lost',
  kind: 'series',
  seasons: 3,
  runtimeMin: 40,
});

function computeMinutes(changes, year) {
  const findTitle = titleId =>
    [film, series, uncounted].find(({ id }) => id === titleId);
  return computeWatchedMinutes(buildTestLibrary(changes), findTitle, year);
}

test('a series in progress counts its ticked episodes', () => {
  expect(
    computeMinutes([buildProgressChange(series, { season: 2, number: 1 })]),
  ).toBe(250);
});

test('a rating partway through adds no unwatched episodes', () => {
  const changes = [
    buildProgressChange(series, { season: 1, number: 2 }),
    buildWatchedChange(series, { stars: 4 }),
  ];

  expect(computeMinutes(changes)).toBe(100);
});

test('a series that was only marked watched counts in full', () => {
  expect(computeMinutes([buildWatchedChange(series)])).toBe(500);
});

test('a skipped season of unknown length adds nothing', () => {
  const change = buildProgressChange(
    uncounted,
    { season: 3, number: 2 },
    null,
    { seasonLengths: { 2: 8 } },
  );

  expect(computeMinutes([change])).toBe(400);
});

test.each([
  [undefined, 250],
  [2025, 100],
  [2026, 150],
])('the year %s has %i minutes', (year, expected) => {
  const changes = [
    buildWatchedChange(film, { id: 'first', watchedOn: '2025-12-31' }),
    buildWatchedChange(film, { id: 'second', watchedOn: '2026-01-01' }),
    buildProgressChange(series, { season: 1, number: 1 }, '2026-03-01'),
  ];

  expect(computeMinutes(changes, year)).toBe(expected);
});
