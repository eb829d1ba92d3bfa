import { buildAccess } from '../../../test/builders';
import {
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { addDays } from '../../utils/calendarDate';
import { EMPTY_LIBRARY } from '../library/library';
import { buildRecommendationRequest, getSeason } from './viewerContext';

function buildContext(entries) {
  const { watched } = buildTestLibrary(
    entries.map((fields, index) =>
      buildWatchedChange({ id: `t${index}` }, fields),
    ),
  );
  return buildRecommendationRequest(buildAccess(), {
    ...EMPTY_LIBRARY,
    watched,
  }).context;
}

test.each([
  ['2027-01-10', 'GB', 'winter'],
  ['2027-01-10', 'AU', 'summer'],
  ['2026-12-01', 'US', 'winter'],
  ['2026-11-30', 'US', 'autumn'],
  ['2027-03-01', 'AU', 'autumn'],
])('%s in %s is %s', (date, region, expectedSeason) => {
  expect(getSeason(date, region)).toBe(expectedSeason);
});

test('counts four and five stars as liked', () => {
  const context = buildContext([
    { stars: 3 },
    { stars: 4 },
    { stars: null },
    { stars: 5 },
  ]);

  expect(context.likedTitleIds).toEqual(['t1', 't3']);
});

test('sends at most 30 liked titles', () => {
  expect(buildContext(Array(31).fill({ stars: 5 })).likedTitleIds).toHaveLength(
    30,
  );
});

test('sends the 500 most recently watched titles, latest first', () => {
  const entries = Array.from({ length: 501 }, (_, index) => ({
    watchedOn: addDays('2024-01-01', index),
  }));

  expect(buildContext(entries).watchedTitleIds).toEqual(
    Array.from({ length: 500 }, (_, index) => `t${500 - index}`),
  );
});

test('orders an entry without a date last', () => {
  const context = buildContext([{ addedAt: 9 }, { watchedOn: '2001-01-01' }]);

  expect(context.watchedTitleIds).toEqual(['t1', 't0']);
});
