import fc from 'fast-check';

import { buildTitle } from '../../../test/builders';
import {
  finishSeason,
  getSeriesStatus,
  moveToEpisode,
  START_POSITION,
} from './seriesStatus';

const counted = buildTitle({
  kind: 'series',
  seasons: 2,
  episodeCounts: [3, 2],
});
const uncounted = buildTitle({ kind: 'series', seasons: 2 });
const RUN_OPTIONS = { seed: 19, numRuns: 200 };
const episodeCountsArbitrary = fc.array(fc.integer({ min: 1, max: 12 }), {
  minLength: 1,
  maxLength: 6,
});

function buildPosition(season, number, seasonLengths = {}) {
  return { episode: { season, number }, seasonLengths };
}

function tickNextEpisode(title, position) {
  return moveToEpisode(position, getSeriesStatus(title, position).nextEpisode);
}

test.each([
  [buildPosition(1, 0), { season: 1, number: 1 }],
  [buildPosition(1, 3), { season: 2, number: 1 }],
  [buildPosition(1, 9), { season: 2, number: 1 }],
  [buildPosition(1, 2, { 1: 2 }), { season: 1, number: 3 }],
  [buildPosition(2, 2), null],
])('with episode counts, %j is followed by %j', (position, expected) => {
  expect(getSeriesStatus(counted, position).nextEpisode).toEqual(expected);
});

test.each([
  [buildPosition(1, 30), { season: 1, number: 31 }],
  [buildPosition(1, 8, { 1: 8 }), { season: 2, number: 1 }],
  [buildPosition(2, 8, { 2: 8 }), null],
  [buildPosition(3, 0), null],
  [buildPosition(3, 1), { season: 3, number: 2 }],
])('without episode counts, %j is followed by %j', (position, expected) => {
  expect(getSeriesStatus(uncounted, position).nextEpisode).toEqual(expected);
});

test('a finished series resumes when the catalogue adds a season', () => {
  const renewed = { ...uncounted, seasons: 3 };

  const status = getSeriesStatus(renewed, buildPosition(2, 8, { 2: 8 }));

  expect(status.nextEpisode).toEqual({ season: 3, number: 1 });
});

test('finishing an untouched season of unknown length moves to the next one', () => {
  const [season] = getSeriesStatus(uncounted, START_POSITION).seasons;

  expect(finishSeason(START_POSITION, season)).toEqual(buildPosition(2, 0));
});

test('an episode past the end that the viewer gave reopens the season', () => {
  const position = moveToEpisode(buildPosition(1, 8, { 1: 8 }), {
    season: 1,
    number: 9,
  });

  expect(position).toEqual(buildPosition(1, 9));
});

test('a season numbered by year does not list thousands of seasons', () => {
  const { seasons } = getSeriesStatus(uncounted, buildPosition(2019, 1));

  expect(seasons).toHaveLength(100);
  expect(seasons.at(-1).number).toBe(2019);
});

test('ticking "Up next" counts each episode once and ends after the last', () => {
  fc.assert(
    fc.property(episodeCountsArbitrary, episodeCounts => {
      const title = buildTitle({ kind: 'series', episodeCounts });
      const totalCount = episodeCounts.reduce((sum, count) => sum + count);
      let position = START_POSITION;
      for (let tickCount = 1; tickCount <= totalCount; tickCount += 1) {
        position = tickNextEpisode(title, position);
        expect(getSeriesStatus(title, position)).toMatchObject({
          watchedCount: tickCount,
          totalCount,
        });
      }
      expect(getSeriesStatus(title, position).nextEpisode).toBeNull();
    }),
    RUN_OPTIONS,
  );
});

test('season ends that the viewer gives lead to the same status as episode counts', () => {
  fc.assert(
    fc.property(episodeCountsArbitrary, episodeCounts => {
      const title = buildTitle({
        kind: 'series',
        seasons: episodeCounts.length,
      });
      let position = START_POSITION;
      episodeCounts.forEach((count, index) => {
        position = moveToEpisode(position, {
          season: index + 1,
          number: count,
        });
        position = finishSeason(
          position,
          getSeriesStatus(title, position).seasons[index],
        );
      });
      expect(getSeriesStatus(title, position)).toEqual(
        getSeriesStatus(
          { ...title, episodeCounts },
          { ...position, seasonLengths: {} },
        ),
      );
    }),
    RUN_OPTIONS,
  );
});
